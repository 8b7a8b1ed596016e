import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../fields/IconButton';
import { Row } from '../layouts/Stack';
import { AppText } from '../theme/AppText';
import { RADIUS, SPACE } from '../theme/tokens';
import { useColors } from '../theme/useColors';

const PADDING = 20;

interface DialogProps {
  title: string;
  children: ReactNode;
  /** Buttons that stay in view while the content scrolls. */
  actions?: ReactNode;
  onClose: () => void;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, children, actions, onClose }: DialogProps) {
  const { scrim, page, divider } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const look = {
    backgroundColor: page,
    borderColor: divider,
    marginVertical: Math.max(top, bottom) + SPACE.lg,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: scrim }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View onAccessibilityEscape={onClose} style={[styles.dialog, look]}>
          <Row style={styles.header}>
            <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Fechar" color="muted" onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {actions && <View style={styles.content}>{actions}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '90%',
    maxWidth: 500,
    flexShrink: 1,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  header: { padding: SPACE.sm, paddingLeft: PADDING },
  title: { flex: 1 },
  content: { gap: SPACE.md, paddingHorizontal: PADDING, paddingBottom: PADDING },
});
