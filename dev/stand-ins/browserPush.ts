import type { PushChannel, PushHandler } from '@prumo/frontend/services/pushChannel';

export function createBrowserPush(): PushChannel {
  const handlers = new Set<PushHandler>();
  return {
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    getToken: async () => null,
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async announce(message) {
      const { nrId, summary } = message;
      const notification = new Notification(`A ${nrId} mudou`, { body: summary, data: message });
      notification.onshow = () => handlers.forEach((handler) => handler(message, 'received'));
      notification.onclick = () => {
        focus();
        handlers.forEach((handler) => handler(message, 'tapped'));
      };
    },
  };
}
