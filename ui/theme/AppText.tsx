import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from './colors';
import { FONT } from './tokens';
import { useColors } from './useColors';

// A system can triple its text. Past these sizes, a word such as "Configurações" breaks in two.
const MAX_SCALES: Partial<Record<keyof typeof variants, number>> = {
  figure: 1.5,
  pageTitle: 1.5,
  heading: 1.7,
};
const MAX_BODY_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALES[variant] ?? MAX_BODY_SCALE}
      {...props}
      style={[variants[variant], centered && styles.centered, { color: colors[color] }, style]}
    />
  );
}

const variants = StyleSheet.create({
  figure: { fontFamily: FONT.bold, fontSize: 48, lineHeight: 60 },
  pageTitle: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 24 },
  reading: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  captionBold: { fontFamily: FONT.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
