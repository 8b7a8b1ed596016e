import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/useColors';

interface MeterProps {
  label: string;
  /** From 0 to 100. */
  percent: number;
  tone?: Tone;
}

export function Meter({ label, percent, tone = 'primary' }: MeterProps) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: 4 } });
