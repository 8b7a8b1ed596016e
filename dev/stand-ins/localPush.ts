import type { PushChannel } from '@prumo/frontend/services/pushChannel';
import { Platform } from 'react-native';
import { createBrowserPush } from './browserPush';

/** A PushChannel with no vendor: it raises a local notification for each alert that a sync writes. */
export function createLocalPush(): PushChannel {
  if (Platform.OS === 'web') return createBrowserPush();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading expo-notifications in a browser logs warnings.
  return (require('./devicePush') as typeof import('./devicePush')).createDevicePush();
}
