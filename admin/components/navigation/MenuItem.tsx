import { AppText } from '@prumo/ui/theme/AppText';
import { Icon, type IconName } from '@prumo/ui/theme/Icon';
import { RADIUS, SPACE } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import { Pressable, StyleSheet } from 'react-native';

interface MenuItemProps {
  label: string;
  icon: IconName;
  current: boolean;
  onPress: () => void;
}

export function MenuItem({ label, icon, current, onPress }: MenuItemProps) {
  const colors = useColors();
  const ink = current ? 'onPrimaryContainer' : 'onBrand';
  return (
    <Pressable
      role="button"
      aria-current={current && 'page'}
      onPress={onPress}
      style={({ pressed, hovered }) => [
        styles.item,
        (pressed || hovered) && { backgroundColor: colors.brandPressed },
        current && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon name={icon} color={ink} />
      <AppText variant="label" color={ink}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
  },
});
