import { AppText } from '@prumo/ui/theme/AppText';
import { Icon } from '@prumo/ui/theme/Icon';
import { RADIUS, SPACE } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';

const TABS = [
  { name: 'Home', label: 'Início', icon: 'home' },
  { name: 'Nrs', label: 'NRs', icon: 'book-open-page-variant' },
  { name: 'Audits', label: 'Auditorias', icon: 'clipboard-check' },
  { name: 'Study', label: 'Estudo', icon: 'school' },
  { name: 'More', label: 'Mais', icon: 'view-grid' },
] as const;

// iOS has no trait for a tab, so VoiceOver would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  // On Android it would ride on the keyboard, over the results of a search.
  if (useKeyboardShown() && Platform.OS === 'android') return null;

  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.dialog, paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, label, icon }) => {
        const selected = state.routes[state.index]?.name === name;
        const ink = selected ? 'primary' : 'muted';
        return (
          <Pressable
            key={name}
            role={TAB_ROLE}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {({ pressed }) => (
              <>
                <View
                  style={[
                    styles.pill,
                    {
                      backgroundColor:
                        selected || pressed ? colors.primaryContainer : colors.dialog,
                    },
                  ]}
                >
                  <Icon name={selected ? icon : `${icon}-outline`} color={ink} />
                </View>
                <AppText
                  variant="captionBold"
                  color={ink}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {label}
                </AppText>
              </>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: SPACE.sm },
  pill: { paddingVertical: SPACE.xs, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.hero },
});
