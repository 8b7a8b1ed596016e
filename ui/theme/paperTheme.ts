import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Colors } from './colors';
import { FONT } from './tokens';

// Bold comes from its own face: Android ignores fontWeight on a font loaded at run time.
const fonts = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).map(([variant, font]) => {
    const fontFamily = /^(body|default)/.test(variant) ? FONT.regular : FONT.bold;
    return [variant, { ...font, fontFamily, fontWeight: '400' }];
  }),
) as MD3Theme['fonts'];

/** Our colours and font, under the names that Paper's components read. */
export function paperTheme(colors: Colors, dark: boolean): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onFill,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.onPrimaryContainer,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      surfaceVariant: colors.mutedContainer,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.dialog,
        level3: colors.dialog,
        level4: colors.pressed,
        level5: colors.pressed,
      },
    },
  };
}
