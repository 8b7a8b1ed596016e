import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createLocalPush } from '../../dev/stand-ins/localPush';
import { syncNrs } from '../store/nrs/nrSync';
import { launch } from './support/launch';
import { createNrServer } from './support/nrServer';

jest.mock('expo-notifications', () => {
  const listen = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    addNotificationReceivedListener: listen(),
    addNotificationResponseReceivedListener: listen(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  };
});

beforeEach(() => void jest.clearAllMocks());

const MESSAGE = { nrId: 'NR-10', summary: 'Alterado 10.2.1' };
const notificationOf = (data) => ({ request: { content: { data } } });

async function syncAChangeTwice(granted) {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  const server = createNrServer();
  const store = await launch({ server, push: createLocalPush() });
  await store.dispatch(syncNrs());
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  server.change(MESSAGE.nrId, '<p>novo</p>', MESSAGE.summary);
  await store.dispatch(syncNrs());
  await store.dispatch(syncNrs());
  expect(store.getState().nrs.alerts).toHaveLength(1);
  return Notifications.scheduleNotificationAsync.mock.calls.flat();
}

test('a change raises one notification at once, with the NR and the summary', async () => {
  const raised = await syncAChangeTwice(true);
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall ?? [];
  expect(raised).toEqual([
    {
      content: { title: 'A NR-10 mudou', body: MESSAGE.summary, data: MESSAGE },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    },
  ]);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('with permission denied, it raises none', async () => {
  expect(await syncAChangeTwice(false)).toEqual([]);
});

test('it hands on the tap that launched the app, later messages and taps, and nothing else', () => {
  const tap = { notification: notificationOf(MESSAGE) };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tap);
  const handler = jest.fn();
  const stop = createLocalPush().onMessage(handler);
  const {
    addNotificationReceivedListener: received,
    addNotificationResponseReceivedListener: tapped,
  } = Notifications;

  received.mock.lastCall[0](notificationOf({ other: true }));
  received.mock.lastCall[0](tap.notification);
  tapped.mock.lastCall[0](tap);
  expect(handler.mock.calls).toEqual(['tapped', 'received', 'tapped'].map((how) => [MESSAGE, how]));

  stop();
  for (const { mock } of [received, tapped])
    expect(mock.results[0].value.remove).toHaveBeenCalled();
});
