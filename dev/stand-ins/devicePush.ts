import {
  type PushArrival,
  type PushChannel,
  pushMessageSchema,
} from '@prumo/frontend/services/pushChannel';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'nr-alerts';

export function createDevicePush(): PushChannel {
  // A sync runs with the app open, where a notification is dropped unless a handler shows it.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: 'Alertas de NR',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    getToken: async () => null,

    onMessage(handler) {
      function deliver({ request }: Notifications.Notification, how: PushArrival) {
        const message = pushMessageSchema.safeParse(request.content.data).data;
        if (message) handler(message, how);
      }
      function deliverTap(response: Notifications.NotificationResponse | null) {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        deliver(response.notification, 'tapped');
      }
      const subscriptions = [
        Notifications.addNotificationReceivedListener((shown) => deliver(shown, 'received')),
        Notifications.addNotificationResponseReceivedListener(deliverTap),
      ];
      // The tap that launched the app came before any listener.
      deliverTap(Notifications.getLastNotificationResponse());
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    async announce(message) {
      await Notifications.scheduleNotificationAsync({
        content: { title: `A ${message.nrId} mudou`, body: message.summary, data: message },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },
  };
}
