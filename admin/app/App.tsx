import { LoadFallback } from '@prumo/ui/feedback/LoadFallback';
import { Stack } from '@prumo/ui/layouts/Stack';
import { ThemeProvider } from '@prumo/ui/theme/ThemeProvider';
import { StyleSheet } from 'react-native';
import { Provider } from 'react-redux';
import { useRememberedSignIn, useSignIn } from '../hooks/useSignIn';
import { store } from '../store/store';
import { LoginPage } from './account/LoginPage';
import { Navigation } from './Navigation';

const Opening = () => <LoadFallback load={useRememberedSignIn()} />;

function Gate() {
  const { login, passwordNeeded } = useSignIn();
  if (!login && !passwordNeeded) return <Opening />;
  return (
    <>
      {passwordNeeded && <LoginPage />}
      {login !== null && (
        <Stack grow style={passwordNeeded && styles.hidden}>
          <Navigation />
        </Stack>
      )}
    </>
  );
}

export function App() {
  return (
    <Provider store={store}>
      <ThemeProvider>
        <Gate />
      </ThemeProvider>
    </Provider>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
