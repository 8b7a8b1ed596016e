import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { AppText } from '../theme/AppText';
import { Logo } from '../theme/Logo';
import { TOUCH_TARGET } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Row } from './Stack';

interface AppBarProps {
  title: string;
  /** A back or menu button. Without one, the logo stands there. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function AppBar({ title, leading, actions }: AppBarProps) {
  return (
    <Appbar.Header style={{ backgroundColor: useColors().brand }}>
      <Row gap="xs" grow>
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
    </Appbar.Header>
  );
}

const styles = StyleSheet.create({
  leading: { width: TOUCH_TARGET, alignItems: 'center' },
  title: { flex: 1 },
});
