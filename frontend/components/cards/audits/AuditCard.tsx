import type { Audit } from '@prumo/domain/models/audit';
import { formatNonConformities, formatScore, tally } from '@prumo/domain/rules/audit';
import { formatDay } from '@prumo/domain/rules/dates';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { AppText } from '@prumo/ui/theme/AppText';
import { StyleSheet, View } from 'react-native';

interface AuditCardProps {
  audit: Audit;
  onPress: () => void;
}

export function AuditCard({ audit, onPress }: AuditCardProps) {
  const { answered, no } = tally(audit.answers);
  const card = { title: audit.site, caption: `${audit.nrId} · ${formatDay(audit.date)}`, onPress };

  if (audit.status === 'draft') {
    return (
      <RowCard {...card} icon="clipboard-edit-outline" tone="warning">
        <StatusChip
          tone="warning"
          icon="pencil-outline"
          label={`Rascunho · ${answered}/${audit.answers.length}`}
        />
      </RowCard>
    );
  }
  const score = (
    <View style={styles.score}>
      <AppText variant="heading" color="primary">
        {formatScore(audit.score)}
      </AppText>
      <AppText
        variant="captionBold"
        color={no > 0 ? 'error' : 'muted'}
        accessibilityHint={formatNonConformities(no)}
      >
        {`${no} NC`}
      </AppText>
    </View>
  );
  return (
    <RowCard {...card} icon="clipboard-text-outline" trailing={score}>
      <StatusChip icon="check" label="Concluída" />
    </RowCard>
  );
}

const styles = StyleSheet.create({ score: { alignItems: 'flex-end' } });
