import { AboveTabBar } from '@prumo/ui/layouts/useBottomInset';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/navigation/TabBar';
import { useInterruptedPhotos } from '../hooks/audits/useInterruptedPhotos';
import { useNrAnnouncements } from '../hooks/nrs/useNrAnnouncements';
import type { TabRoutes } from '../hooks/useAppNavigation';
import { AuditsScreen } from './audits/AuditsScreen';
import { HomeScreen } from './home/HomeScreen';
import { MoreScreen } from './more/MoreScreen';
import { NrsScreen } from './nrs/NrsScreen';
import { StudyScreen } from './study/StudyScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  useNrAnnouncements();
  useInterruptedPhotos();
  return (
    <AboveTabBar value>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Nrs" component={NrsScreen} />
        <Tab.Screen name="Audits" component={AuditsScreen} />
        <Tab.Screen name="Study" component={StudyScreen} />
        <Tab.Screen name="More" component={MoreScreen} />
      </Tab.Navigator>
    </AboveTabBar>
  );
}
