import { Card } from '@prumo/ui/cards/Card';
import { Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { Logo } from '@prumo/ui/theme/Logo';
import { RADIUS, SPACE } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';

const CORNER = 40;
const OVERLAP = 60;

/** A blue welcome beside the form's card or, on a narrow screen, a cap behind its top. */
export function LoginFrame({ children }: PropsWithChildren) {
  const wide = useIsWide();
  const { brand, onBrand } = useColors();
  return (
    <ScrollView contentContainerStyle={[styles.page, wide && styles.sideBySide]}>
      <Stack
        gap="lg"
        style={[styles.welcome, wide ? styles.panel : styles.cap, { backgroundColor: brand }]}
      >
        <View style={[styles.tile, { backgroundColor: onBrand }]}>
          <Logo size={wide ? 180 : 56} color="brand" />
        </View>
        <AppText variant={wide ? 'figure' : 'pageTitle'} color="onBrand" centered>
          Painel do Prumo
        </AppText>
        <AppText variant="reading" color="onBrand" centered>
          Publique as NRs, os checklists e as palestras que chegam a quem está em campo.
        </AppText>
      </Stack>
      <View style={[styles.formSide, wide ? styles.beside : styles.pulledUp]}>
        <Card fill="page" border="divider" style={styles.card}>
          {children}
        </Card>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  welcome: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: CORNER,
    borderBottomRightRadius: CORNER,
  },
  panel: { flex: 1.2, borderTopRightRadius: CORNER },
  cap: { paddingBottom: OVERLAP + SPACE.xl, borderBottomLeftRadius: CORNER },
  tile: { padding: SPACE.xl, borderRadius: 32 },
  formSide: { alignItems: 'center', padding: SPACE.lg },
  beside: { flex: 1, justifyContent: 'center' },
  pulledUp: { marginTop: -OVERLAP - SPACE.lg },
  card: {
    width: '100%',
    maxWidth: 400,
    gap: SPACE.lg,
    padding: 32,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
