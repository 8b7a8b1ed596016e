import { RootStack } from '../RootStack';
import { NrAlertsScreen } from './NrAlertsScreen';
import { NrReaderScreen } from './NrReaderScreen';

export const nrScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="NrReader"
      component={NrReaderScreen}
      getId={({ params }) => params.nrId}
      options={({ route }) => ({ title: route.params.nrId })}
    />
    <RootStack.Screen name="NrAlerts" component={NrAlertsScreen} options={{ title: 'NRs' }} />
  </RootStack.Group>
);
