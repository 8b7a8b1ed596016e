import { formatDay } from '@prumo/domain/rules/dates';
import { type Finding, formatGrade } from '@prumo/domain/rules/report';
import { Card } from '@prumo/ui/cards/Card';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { Row } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { PhotoStrip } from '../../lists/audits/PhotoStrip';

interface FindingCardProps {
  finding: Finding;
}

export function FindingCard({ finding }: FindingCardProps) {
  const { label, infractionGrade, reference, text, note, photoUris, action, responsible, dueDate } =
    finding;
  return (
    <Card>
      <Row wrap gap="sm">
        <StatusChip tone="error" icon="alert-circle-outline" label={label} />
        <StatusChip tone="warning" label={formatGrade(infractionGrade)} />
        <StatusChip tone="muted" icon="book-open-outline" label={reference} />
      </Row>
      <AppText variant="reading">{text}</AppText>
      {note ? <DetailLine icon="text" color="text" text={note} /> : null}
      <PhotoStrip paths={photoUris} />
      {action ? <DetailLine icon="wrench-outline" text={`Ação: ${action}`} /> : null}
      {responsible ? (
        <DetailLine icon="account-hard-hat-outline" text={`Responsável: ${responsible}`} />
      ) : null}
      {dueDate ? (
        <DetailLine icon="calendar-clock-outline" text={`Prazo: ${formatDay(dueDate)}`} />
      ) : null}
    </Card>
  );
}
