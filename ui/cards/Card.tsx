import { Pressable, type PressableProps, StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS, SPACE } from '../theme/tokens';
import { useColors } from '../theme/useColors';

interface CardProps extends ViewProps, Pick<PressableProps, 'disabled'> {
  onPress?: () => void;
  fill?: ColorName;
  pressedFill?: ColorName;
  /** Marks the card as current, chosen or in trouble. */
  border?: ColorName;
}

export function Card({
  fill = 'card',
  pressedFill = 'pressed',
  border,
  style,
  ...props
}: CardProps) {
  const colors = useColors();
  const look = (pressed: boolean) => [
    styles.card,
    { backgroundColor: colors[pressed ? pressedFill : fill] },
    border ? { borderColor: colors[border] } : { boxShadow: `0 1px 2px ${colors.shadow}` },
    style,
  ];
  if (!props.onPress) return <View {...props} style={look(false)} />;
  return <Pressable role="button" {...props} style={({ pressed }) => look(pressed)} />;
}

const styles = StyleSheet.create({
  // The border is always there, so that marking a card moves nothing.
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
    padding: SPACE.md,
    gap: SPACE.sm,
  },
});
