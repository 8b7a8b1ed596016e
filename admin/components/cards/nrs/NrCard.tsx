import type { NrEntry } from '@prumo/domain/models/nr';
import { formatDay } from '@prumo/domain/rules/dates';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { Row } from '@prumo/ui/layouts/Stack';

interface NrCardProps {
  nr: NrEntry;
  onPress: () => void;
}

export function NrCard({ nr, onPress }: NrCardProps) {
  return (
    <RowCard
      icon="book-open-page-variant-outline"
      title={`${nr.id} · ${nr.title}`}
      caption={`${nr.portaria} · atualizada em ${formatDay(nr.updatedAt)}`}
      onPress={onPress}
    >
      <Row wrap gap="sm">
        {nr.official ? (
          <StatusChip tone="success" icon="check" label="Texto oficial" />
        ) : (
          <StatusChip tone="warning" icon="text-short" label="Sem o texto oficial" />
        )}
        {nr.revoked && <StatusChip tone="muted" icon="cancel" label="Revogada" />}
        {nr.nextTextOn ? (
          <StatusChip icon="calendar-clock" label={`Novo texto em ${formatDay(nr.nextTextOn)}`} />
        ) : null}
      </Row>
    </RowCard>
  );
}
