import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { useBottomInset } from './useBottomInset';
import { CONTENT_COLUMN } from './useScrollFrame';

/** Goes after a page, and keeps its main action under the thumb while the page scrolls. */
export function BottomBar({ children }: PropsWithChildren) {
  const paddingBottom = SPACE.md + useBottomInset();
  const { dialog, shadow } = useColors();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: dialog, boxShadow: `0 -1px 4px ${shadow}` },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN,
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
});
