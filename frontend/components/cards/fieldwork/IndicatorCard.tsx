import type { Indicator } from '@prumo/domain/models/fieldwork';
import { formatNumber } from '@prumo/domain/rules/text';
import { Card } from '@prumo/ui/cards/Card';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { AppText } from '@prumo/ui/theme/AppText';

interface IndicatorCardProps {
  indicator: Indicator;
}

export function IndicatorCard({ indicator }: IndicatorCardProps) {
  const { label, value, unit, period, source } = indicator;
  return (
    <Card>
      <AppText variant="title">{label}</AppText>
      <AppText variant="pageTitle" color="primary">
        {formatNumber(value)}
        {unit ? <AppText variant="title" color="primary">{` ${unit}`}</AppText> : null}
      </AppText>
      <StatusChip icon="calendar-outline" label={period} />
      <AppText variant="caption" color="muted">{`Fonte: ${source}`}</AppText>
    </Card>
  );
}
