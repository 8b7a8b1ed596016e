import { IconButton } from '@prumo/ui/fields/IconButton';
import { AppBar } from '@prumo/ui/layouts/AppBar';
import { useColors } from '@prumo/ui/theme/useColors';
import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  type LinkingOptions,
  NavigationContainer,
  type NavigatorScreenParams,
} from '@react-navigation/native';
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

const MENU_WIDTH = 280;

type DrawerRoutes = { Pages: NavigatorScreenParams<Routes> };

const Drawer = createDrawerNavigator<DrawerRoutes>();

const LINKING: LinkingOptions<DrawerRoutes> = {
  prefixes: [],
  config: { path: 'admin', screens: { Pages: { initialRouteName: 'Home', screens: PATHS } } },
};

function Pages() {
  const contentStyle = { backgroundColor: useColors().page };
  return (
    <PageStack.Navigator screenOptions={{ headerShown: false, contentStyle }}>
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
    <NavigationContainer linking={LINKING} documentTitle={{ enabled: false }}>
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
              title="Painel do Prumo"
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
