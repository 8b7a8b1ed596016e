import { ThemeProvider } from '@prumo/ui/theme/ThemeProvider';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { useOpenedStore } from '../hooks/useOpenedStore';
import { ServicesContext } from '../hooks/useServices';
import type { Services } from '../services/services';
import { Navigation } from './Navigation';
import { StorageProblemScreen } from './StorageProblemScreen';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const { store, stuck, retrying, retry } = useOpenedStore(services);
  const screens = store ? (
    <ServicesContext value={services}>
      <Provider store={store}>
        <Navigation />
      </Provider>
    </ServicesContext>
  ) : (
    stuck && <StorageProblemScreen retrying={retrying} onRetry={retry} />
  );

  return (
    <ThemeProvider>
      <StatusBar style="light" />
      {screens && (
        <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
          {/* Edge to edge, Android does not shrink the window for the keyboard. On iOS each scroller makes room. */}
          <KeyboardAvoidingView
            enabled={Platform.OS === 'android'}
            behavior="padding"
            style={styles.fill}
          >
            {/* Measured again here, so that no room is left for a home bar that the keyboard covers. */}
            <SafeAreaProvider>{screens}</SafeAreaProvider>
          </KeyboardAvoidingView>
        </GestureHandlerRootView>
      )}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
