import { useToast } from '@prumo/ui/feedback/Toast';
import { Button } from '@prumo/ui/fields/Button';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { Icon } from '@prumo/ui/theme/Icon';
import { SPACE } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { ScrollView, StyleSheet } from 'react-native';
import { useSignIn } from '../../hooks/useSignIn';
import { asFailure } from '../../services/serverClient';
import { type Area, AREAS, MENU, openArea } from './areas';
import { MenuItem } from './MenuItem';

export function SideMenu({ state, navigation }: DrawerContentComponentProps) {
  const { login, signOut } = useSignIn();
  const toast = useToast();
  const opened = (state.routes[0]?.state?.routes[1] ?? AREAS.home.page) as Area['page'];

  const item = (area: Area) => (
    <MenuItem
      key={area.label}
      label={area.label}
      icon={area.icon}
      current={
        area.page.name === opened.name && area.page.params?.resource === opened.params?.resource
      }
      onPress={() => navigation.dispatch(openArea(area))}
    />
  );

  return (
    <Stack role="navigation" aria-label="Menu" gap="none" grow>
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
          onPress={() => signOut().catch((error) => toast(asFailure(error).message, 'error'))}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  editor: { height: 64, paddingHorizontal: SPACE.xl },
  groups: { gap: SPACE.md, paddingHorizontal: SPACE.md },
  groupTitle: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  foot: { padding: SPACE.md, borderTopWidth: StyleSheet.hairlineWidth },
});
