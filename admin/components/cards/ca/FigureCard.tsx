import { formatNumber } from '@prumo/domain/rules/text';
import { Card } from '@prumo/ui/cards/Card';
import { AppText } from '@prumo/ui/theme/AppText';
import type { Tone } from '@prumo/ui/theme/colors';
import { StyleSheet } from 'react-native';

interface FigureCardProps {
  label: string;
  value: number;
  tone?: Tone;
}

export function FigureCard({ label, value, tone = 'primary' }: FigureCardProps) {
  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <AppText variant="pageTitle" color={tone}>
        {formatNumber(value)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 140, alignSelf: 'stretch', justifyContent: 'space-between' },
});
