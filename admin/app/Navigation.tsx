import { IconButton } from '@prumo/ui/fields/IconButton';
import { AppBar } from '@prumo/ui/layouts/AppBar';
import { useColors } from '@prumo/ui/theme/useColors';
import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  type LinkingOptions,
  NavigationContainer,
  type NavigatorScreenParams,
  useNavigationState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { areaOf, type OpenPage } from '../components/navigation/areas';
import { pagesAtAddress, startOfOpenArea } from '../components/navigation/pageHistory';
import { SideMenu } from '../components/navigation/SideMenu';
import { PATHS, type Routes } from '../hooks/useAdminNavigation';
import { useIsWide } from '../hooks/useIsWide';
import { PasswordPage } from './account/PasswordPage';
import { caPages } from './ca/caPages';
import { checklistPages } from './checklists/checklistPages';
import { csvPages } from './csv/csvPages';
import { HomePage } from './home/HomePage';
import { nrPages } from './nrs/nrPages';
import { PageStack } from './PageStack';
import { resourcePages } from './resources/resourcePages';
import { talkPages } from './talks/talkPages';

const TITLE = 'Painel do Prumo';
const MENU_WIDTH = 280;

type DrawerRoutes = { Pages: NavigatorScreenParams<Routes> };

const Drawer = createDrawerNavigator<DrawerRoutes>();

const LINKING: LinkingOptions<DrawerRoutes> = {
  prefixes: [],
  config: { path: 'admin', screens: { Pages: { initialRouteName: 'Home', screens: PATHS } } },
  getStateFromPath: pagesAtAddress,
};

const tabTitle = (_options: unknown, page?: OpenPage) =>
  [page && areaOf(page)?.label, TITLE].filter(Boolean).join(' · ');

interface WhileInOpenAreaProps {
  pageKey: string;
  children: ReactNode;
}

/** An area left behind is only a step to go back to, so it neither draws nor asks the server. */
function WhileInOpenArea({ pageKey, children }: WhileInOpenAreaProps) {
  const leftBehind = useNavigationState(({ routes }) =>
    routes.slice(0, startOfOpenArea(routes)).some(({ key }) => key === pageKey),
  );
  return leftBehind ? null : children;
}

function Pages() {
  const contentStyle = { backgroundColor: useColors().page };
  return (
    <PageStack.Navigator
      screenOptions={{ headerShown: false, contentStyle }}
      screenLayout={({ route, children }) => (
        <WhileInOpenArea pageKey={route.key}>{children}</WhileInOpenArea>
      )}
    >
      <PageStack.Screen name="Home" component={HomePage} />
      <PageStack.Screen name="Password" component={PasswordPage} />
      {talkPages}
      {nrPages}
      {checklistPages}
      {resourcePages}
      {csvPages}
      {caPages}
    </PageStack.Navigator>
  );
}

export function Navigation() {
  const wide = useIsWide();
  const { brand, brandPressed, scrim } = useColors();
  return (
    <NavigationContainer linking={LINKING} documentTitle={{ formatter: tabTitle }}>
      <Drawer.Navigator
        drawerContent={(props) => <SideMenu {...props} />}
        screenOptions={({ navigation }) => ({
          drawerType: wide ? 'permanent' : 'front',
          drawerStyle: {
            width: MENU_WIDTH,
            backgroundColor: brand,
            borderRightColor: brandPressed,
          },
          overlayColor: scrim,
          overlayAccessibilityLabel: 'Fechar o menu',
          header: () => (
            <AppBar
              title={TITLE}
              leading={
                !wide && (
                  <IconButton
                    icon="menu"
                    label="Abrir o menu"
                    color="onBrand"
                    onPress={navigation.openDrawer}
                  />
                )
              }
            />
          ),
        })}
      >
        <Drawer.Screen name="Pages" component={Pages} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
