import { Children, type PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Spinner } from '../feedback/Spinner';
import { Row } from '../layouts/Stack';
import { AppText } from '../theme/AppText';
import { Icon, type IconName } from '../theme/Icon';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme/tokens';
import { useColors } from '../theme/useColors';

export interface ButtonProps {
  label: string;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  icon?: IconName;
  variant?: 'filled' | 'outlined' | 'text';
  destructive?: boolean;
  /** Shows a spinner and takes no second press. */
  busy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Paper's button cuts its label to one line; this one wraps, so large text loses no words. */
export function Button({
  label,
  spokenLabel = label,
  icon,
  variant = 'filled',
  destructive,
  busy,
  disabled,
  onPress,
}: ButtonProps) {
  const colors = useColors();
  const tone = destructive ? 'error' : 'primary';
  const ink = variant === 'filled' ? 'onFill' : tone;
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant === 'filled' && { backgroundColor: colors[tone] },
        variant === 'outlined' && { borderColor: colors.outline },
        variant === 'text' && styles.narrow,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <Spinner size="small" color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <AppText variant="label" color={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

/** Buttons side by side, which stack when their labels no longer fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <Row wrap gap="sm">
      {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  narrow: { paddingHorizontal: SPACE.xs },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
  share: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
