import { useColors } from '@prumo/ui/theme/useColors';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { AlertsButton } from '../components/navigation/nrs/AlertsButton';
import { ScreenBar } from '../components/navigation/ScreenBar';
import { useBackgroundWork } from '../hooks/useBackgroundWork';
import { auditScreens } from './audits/auditScreens';
import { moreScreens } from './more/moreScreens';
import { nrScreens } from './nrs/nrScreens';
import { RootStack } from './RootStack';
import { studyScreens } from './study/studyScreens';
import { Tabs } from './Tabs';
import { talkScreens } from './talks/talkScreens';

const header = ({ options, back, navigation }: NativeStackHeaderProps) => (
  <ScreenBar
    title={options.title ?? 'Prumo'}
    actions={options.headerRight?.({})}
    onBack={back && navigation.goBack}
  />
);

export function Navigation() {
  useBackgroundWork();
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <RootStack.Navigator screenOptions={{ header }}>
        <RootStack.Screen
          name="Tabs"
          component={Tabs}
          options={{ headerRight: () => <AlertsButton /> }}
        />
        {auditScreens}
        {talkScreens}
        {nrScreens}
        {studyScreens}
        {moreScreens}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
