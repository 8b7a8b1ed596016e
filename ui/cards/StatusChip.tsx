import { StyleSheet } from 'react-native';
import { Row } from '../layouts/Stack';
import { AppText } from '../theme/AppText';
import type { Tone } from '../theme/colors';
import { Icon, type IconName } from '../theme/Icon';
import { RADIUS, SPACE } from '../theme/tokens';
import { useColors } from '../theme/useColors';

export interface StatusChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function StatusChip({ label, icon, tone = 'primary' }: StatusChipProps) {
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: useColors()[`${tone}Container`] }]}>
      {icon && <Icon name={icon} size={16} color={tone} />}
      <AppText variant="captionBold" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: RADIUS.chip,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
  label: { flexShrink: 1 },
});
