import { DiscardDialog } from '@prumo/ui/feedback/DiscardDialog';
import { useToast } from '@prumo/ui/feedback/Toast';
import { Button } from '@prumo/ui/fields/Button';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { Icon } from '@prumo/ui/theme/Icon';
import { SPACE } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { usePreventRemoveContext } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAdminNavigation } from '../../hooks/useAdminNavigation';
import { useIsWide } from '../../hooks/useIsWide';
import { useSignIn } from '../../hooks/useSignIn';
import { asFailure } from '../../services/serverClient';
import { type Area, areaOf, AREAS, MENU } from './areas';
import { MenuItem } from './MenuItem';
import { openArea } from './pageHistory';

export function SideMenu({ state, navigation }: DrawerContentComponentProps) {
  const { login, signOut } = useSignIn();
  const toast = useToast();
  const pages = useAdminNavigation();
  const wide = useIsWide();
  const offScreen = useDrawerStatus() === 'closed' && !wide;
  const { preventedRoutes } = usePreventRemoveContext();
  const unsaved = Object.values(preventedRoutes).some(({ preventRemove }) => preventRemove);
  const [asking, setAsking] = useState(false);
  const opened = areaOf(state.routes[0]?.state?.routes.at(-1) ?? AREAS.home.page);

  function open(area: Area) {
    pages.dispatch(openArea(area));
    // An open menu is a step in the browser's history. Closed at once, it would take the page's too.
    requestAnimationFrame(() => navigation.closeDrawer());
  }

  function leave() {
    setAsking(false);
    signOut().catch((error) => toast(asFailure(error).message, 'error'));
  }

  const item = (area: Area) => (
    <MenuItem
      key={area.label}
      label={area.label}
      icon={area.icon}
      current={area === opened}
      onPress={() => open(area)}
    />
  );

  return (
    <Stack role="navigation" aria-label="Menu" inert={offScreen} gap="none" grow>
      <Row style={styles.editor}>
        <Icon name="account-circle-outline" size={32} color="onBrand" />
        <AppText variant="title" color="onBrand" numberOfLines={1}>
          {login}
        </AppText>
      </Row>
      <ScrollView contentContainerStyle={styles.groups}>
        {MENU.map(({ title = '', areas }) => (
          <Stack key={title} gap="none">
            {title ? (
              <AppText variant="overline" color="onBrand" style={styles.groupTitle}>
                {title}
              </AppText>
            ) : null}
            {areas.map(item)}
          </Stack>
        ))}
      </ScrollView>
      <Stack gap="sm" style={[styles.foot, { borderColor: useColors().onBrand }]}>
        {item(AREAS.password)}
        <Button
          destructive
          icon="logout"
          label="Sair"
          onPress={unsaved ? () => setAsking(true) : leave}
        />
      </Stack>
      {asking && <DiscardDialog onDiscard={leave} onKeep={() => setAsking(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  editor: { height: 64, paddingHorizontal: SPACE.xl },
  groups: { gap: SPACE.md, paddingHorizontal: SPACE.md },
  groupTitle: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  foot: { padding: SPACE.md, borderTopWidth: StyleSheet.hairlineWidth },
});
