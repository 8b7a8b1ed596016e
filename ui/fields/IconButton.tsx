import { Pressable, StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import type { ColorName } from '../theme/colors';
import { Icon, type IconName } from '../theme/Icon';
import { FONT, RADIUS, SPACE, TOUCH_TARGET } from '../theme/tokens';
import { useColors } from '../theme/useColors';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  tonal?: boolean;
  /** A count drawn on the corner, unless it is zero. */
  badge?: number;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  color = 'primary',
  tonal,
  badge = 0,
  disabled,
  onPress,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        tonal && { backgroundColor: colors.primaryContainer },
        (pressed || disabled) && styles.faded,
      ]}
    >
      <Icon name={icon} color={color} />
      {badge > 0 && (
        <Badge size={20} allowFontScaling={false} style={styles.badge}>
          {badge > 99 ? '99+' : badge}
        </Badge>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  faded: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.xs,
    fontFamily: FONT.bold,
    fontSize: 12,
  },
});
