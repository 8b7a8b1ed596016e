import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { type ComponentProps, type PropsWithChildren, useMemo } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from '../feedback/Toast';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import type { IconName } from './Icon';
import { paperTheme } from './paperTheme';
import { ColorsContext } from './useColors';

const FONT_FILES = { Nunito_400Regular, Nunito_700Bold, ...MaterialCommunityIcons.font };

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} size={size} color={color} />
  ),
};

/** Follows the system's light or dark mode, and draws nothing until the fonts are ready. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const dark = useColorScheme() === 'dark';
  const colors = dark ? DARK_COLORS : LIGHT_COLORS;
  const theme = useMemo(() => paperTheme(colors, dark), [colors, dark]);
  if (!fontsLoaded && !fontError) return null;

  return (
    <SafeAreaProvider>
      <ColorsContext value={colors}>
        <ToastProvider>
          <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <View style={[styles.root, { backgroundColor: colors.page }]}>{children}</View>
          </PaperProvider>
        </ToastProvider>
      </ColorsContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
