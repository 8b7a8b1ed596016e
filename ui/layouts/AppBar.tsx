import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../theme/AppText';
import { Logo } from '../theme/Logo';
import { SPACE, TOUCH_TARGET } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Row } from './Stack';

interface AppBarProps {
  title: string;
  /** A back or menu button. Without one, the logo stands there. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function AppBar({ title, leading, actions }: AppBarProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: useColors().brand, paddingTop: top }}>
      <Row gap="xs" style={styles.bar}>
        <View style={styles.leading}>{leading || <Logo size={32} color="onBrand" />}</View>
        <AppText
          variant="heading"
          color="onBrand"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 64, paddingHorizontal: SPACE.xs },
  leading: { width: TOUCH_TARGET, alignItems: 'center' },
  title: { flex: 1 },
});
