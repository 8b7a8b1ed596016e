import { RootStack } from '../RootStack';
import { CaLookupScreen } from './CaLookupScreen';
import { DailyTalkScreen } from './DailyTalkScreen';
import { DeliveriesScreen } from './DeliveriesScreen';
import { EsocialCalculatorScreen } from './EsocialCalculatorScreen';
import { NewsScreen } from './NewsScreen';
import { ObservatoryScreen } from './ObservatoryScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';
import { VacanciesScreen } from './VacanciesScreen';

export const moreScreens = (
  <>
    <RootStack.Group screenOptions={{ title: 'Em campo' }}>
      <RootStack.Screen name="CaLookup" component={CaLookupScreen} />
      <RootStack.Screen name="DailyTalk" component={DailyTalkScreen} />
      <RootStack.Screen name="Deliveries" component={DeliveriesScreen} />
      <RootStack.Screen name="EsocialCalculator" component={EsocialCalculatorScreen} />
    </RootStack.Group>
    <RootStack.Group screenOptions={{ title: 'Mercado' }}>
      <RootStack.Screen name="News" component={NewsScreen} />
      <RootStack.Screen name="Vacancies" component={VacanciesScreen} />
      <RootStack.Screen name="Observatory" component={ObservatoryScreen} />
    </RootStack.Group>
    <RootStack.Group screenOptions={{ title: 'Aplicativo' }}>
      <RootStack.Screen name="Settings" component={SettingsScreen} />
      <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    </RootStack.Group>
  </>
);
