import AsyncStorage from '@react-native-async-storage/async-storage';
import { downloadAllNrs, downloadNr, openNrText } from '../store/nrs/nrDownloads';
import { alertOpened, downloadingAllSet, pushOptInSet } from '../store/nrs/nrsSlice';
import { syncNrs, syncNrsIfDue, takePushMessage } from '../store/nrs/nrSync';
import { saveNow } from '../store/store';
import { savedAudit } from './support/audits';
import { disk } from './support/disk';
import { launch } from './support/launch';
import { createNrServer } from './support/nrServer';

const cut = () => Promise.reject(new Error('Network Error'));
const textIn = async (store, id) => (await store.dispatch(openNrText(id)))?.bodyMarkup;
const settle = () => new Promise((resolve) => setTimeout(resolve));

/** A phone that has made its baseline sync. */
async function syncedPhone(services = {}) {
  const server = createNrServer();
  const store = await launch({ server, ...services });
  await store.dispatch(syncNrs());
  server.requests = [];
  return { server, store, nrs: () => store.getState().nrs };
}

/** Holds back the next reply for a path, until the result is called. */
function holdReply(server, heldPath) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  server.intercept = (path) => (path === heldPath ? held : undefined);
  return () => release();
}

describe('sync', () => {
  test('the first one is silent, and lists the NRs in number order', async () => {
    const server = createNrServer([35, 6, 10]);
    server.change('NR-10', '<p>anterior à instalação</p>');
    const store = await launch({ server });
    await store.dispatch(syncNrs());

    const { entries, alerts, changed } = store.getState().nrs;
    expect(entries.map(({ number }) => number)).toEqual([6, 10, 35]);
    expect([alerts, changed]).toEqual([[], {}]);
    expect(server.requests).toEqual(['/nrs?body=false 200']);
  });

  test('check 7: with no PushChannel, a changed NR downloads, is flagged and alerts once', async () => {
    const { server } = await syncedPhone();
    server.change('NR-10', '<p>novo</p>', 'Alterado 10.2.1');

    const store = await launch({ server });
    await Promise.all([store.dispatch(syncNrs()), store.dispatch(syncNrs())]);
    await store.dispatch(syncNrs());

    const { alerts, changed } = store.getState().nrs;
    expect(alerts).toMatchObject([{ nrId: 'NR-10', summary: 'Alterado 10.2.1', read: false }]);
    expect(changed).toEqual({ 'NR-10': true });
    expect(await textIn(store, 'NR-10')).toBe('<p>novo</p>');
    expect(server.requests).toEqual([
      '/nrs?body=false 200',
      '/nrs/NR-10 200',
      '/nrs?body=false 304',
    ]);
  });

  test('a correction silently refreshes a kept text, and fetches no other', async () => {
    const { server, store, nrs } = await syncedPhone();
    await store.dispatch(downloadNr('NR-6'));
    server.correct('NR-6', '<p>corrigido</p>');
    server.correct('NR-35', '<p>corrigido</p>');
    await store.dispatch(syncNrs());

    expect(await textIn(store, 'NR-6')).toBe('<p>corrigido</p>');
    expect(disk.files('nrs')).toEqual(['nrs/NR-6.json']);
    expect([nrs().alerts, nrs().changed]).toEqual([[], {}]);
  });

  test('a launch with no change makes one request and reads no text', async () => {
    const { server, store } = await syncedPhone();
    await store.dispatch(downloadAllNrs());
    await store.dispatch(saveNow());
    server.requests = [];
    const reads = [];
    disk.onRead = (path) => void reads.push(path);

    await (await launch({ server })).dispatch(syncNrs());
    expect(server.requests).toEqual(['/nrs?body=false 304']);
    expect(reads.filter((path) => path.includes('nrs'))).toEqual(['state/nrs.json']);
  });

  test('it is due after 24 hours, after a failure, and when the clock went back', async () => {
    const { server, store } = await syncedPhone();
    async function syncsAfter(hours) {
      server.requests = [];
      await store.dispatch(syncNrsIfDue(new Date(Date.now() + hours * 3_600_000)));
      return server.requests.length > 0;
    }
    expect([await syncsAfter(23), await syncsAfter(24), await syncsAfter(-48)]).toEqual([
      false,
      true,
      true,
    ]);

    server.intercept = cut;
    await store.dispatch(syncNrs());
    expect(await syncsAfter(0)).toBe(true);
  });

  test('a restored server is followed back, and on to a text that reuses a version', async () => {
    const { server, store, nrs } = await syncedPhone();
    const restore = server.backUp();
    server.change('NR-10', '<p>perdido</p>');
    await store.dispatch(syncNrs());
    const lostVersion = nrs().entries[1].version;

    restore();
    server.change('NR-10', '<p>outro</p>');
    await store.dispatch(syncNrs());
    expect(nrs().entries[1].version).toBe(lostVersion);
    expect(await textIn(store, 'NR-10')).toBe('<p>outro</p>');

    restore();
    await store.dispatch(syncNrs());
    expect(await textIn(store, 'NR-10')).toBe('<h1>NR-10</h1>');
    expect(nrs().alerts).toHaveLength(2);
  });
});

describe('downloads', () => {
  test.each([
    ['a cut connection', cut],
    ['a server error', () => ({ status: 500, body: { code: 'internal', message: '' } })],
    ["a captive portal's page", () => ({ status: 200, body: '<html>Entre na rede</html>' })],
    ['a full disk', () => disk.failAfter(1, 'full')],
  ])('%s keeps the old text, and the next sync brings the new one', async (_cause, fail) => {
    const { server, store, nrs } = await syncedPhone();
    await store.dispatch(downloadNr('NR-10'));
    server.change('NR-10', '<p>novo</p>');
    server.intercept = (path) => (path === '/nrs/NR-10' ? fail() : undefined);
    await store.dispatch(syncNrs());
    expect(await textIn(store, 'NR-10')).toBe('<h1>NR-10</h1>');

    server.intercept = undefined;
    disk.heal();
    await store.dispatch(syncNrs());
    expect(await textIn(store, 'NR-10')).toBe('<p>novo</p>');
    expect(nrs().alerts).toHaveLength(1);
  });

  test('a text that changes while it downloads ends up as the newer one', async () => {
    const { server, store } = await syncedPhone();
    const release = holdReply(server, '/nrs/NR-6');
    void store.dispatch(downloadNr('NR-6'));
    server.change('NR-6', '<p>novo</p>');
    const sync = store.dispatch(syncNrs());
    await settle();
    release();
    await sync;
    expect(await textIn(store, 'NR-6')).toBe('<p>novo</p>');
  });

  test('a damaged file is downloaded again', async () => {
    const { store } = await syncedPhone();
    await store.dispatch(downloadNr('NR-6'));
    disk.put('nrs/NR-6.json', '{"vers');
    expect(await textIn(store, 'NR-6')).toBeUndefined();
    await store.dispatch(downloadNr('NR-6'));
    expect(await textIn(store, 'NR-6')).toBe('<h1>NR-6</h1>');
  });

  test('"download all" pauses, and resumes after a relaunch with only what is missing', async () => {
    const { server, store } = await syncedPhone();
    server.intercept = (path) =>
      void (path === '/nrs/NR-6' && store.dispatch(downloadingAllSet(false)));
    await store.dispatch(downloadAllNrs());
    await store.dispatch(saveNow());
    expect(disk.files('nrs')).toEqual(['nrs/NR-6.json']);

    server.requests = [];
    await (await launch({ server })).dispatch(downloadAllNrs());
    expect(server.requests).toEqual(['/nrs?body=false 304', '/nrs/NR-10 200', '/nrs/NR-35 200']);
  });

  test('"download all" goes past one bad text, and stops when the connection is gone', async () => {
    const { server, store } = await syncedPhone();
    server.intercept = () => (server.requests.length > 1 ? cut() : undefined);
    expect(await store.dispatch(downloadAllNrs())).toBe('connection');
    expect(server.requests.filter((request) => request.startsWith('/nrs/'))).toHaveLength(1);

    server.intercept = (path) => (path === '/nrs/NR-6' ? cut() : undefined);
    expect(await store.dispatch(downloadAllNrs())).toBe('connection');
    expect(disk.files('nrs')).toEqual(['nrs/NR-10.json', 'nrs/NR-35.json']);
  });

  test('38 texts of 150 kB stay out of the saved state, and cost a draft nothing', async () => {
    const numbers = Array.from({ length: 38 }, (_, index) => index + 1);
    const server = createNrServer(numbers, (id) => id.padEnd(150_000, 'x'));
    const first = await launch({ server });
    await savedAudit(first, 'yn.');
    await first.dispatch(downloadAllNrs());
    await first.dispatch(saveNow());

    disk.onRead = (path) => {
      if (disk.get(path)?.length > 2_000_000) throw new Error('Row too big');
    };
    const store = await launch();
    expect(Object.values(store.getState().audits)).toMatchObject([{ status: 'draft' }]);
    expect(store.getState().audits).toEqual(first.getState().audits);
    expect(disk.files('nrs')).toHaveLength(38);
    expect(await textIn(store, 'NR-38')).toHaveLength(150_000);
    expect(JSON.stringify(store.getState()).length).toBeLessThan(50_000);
    const keyValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(keyValues).length).toBeLessThan(1000);
  });
});

describe('with a PushChannel', () => {
  const channel = (requestPermission) => ({ requestPermission, announce: jest.fn(async () => {}) });

  test('a change is announced once, and a repeated message leaves a read alert read', async () => {
    const push = channel(async () => true);
    const { server, store, nrs } = await syncedPhone({ push });
    const message = server.change('NR-10', '<p>novo</p>', 'Alterado 10.2.1');
    await store.dispatch(takePushMessage(message, 'received'));
    store.dispatch(alertOpened(nrs().alerts[0].id));
    await store.dispatch(takePushMessage(message, 'received'));

    expect(push.announce.mock.calls).toEqual([[{ nrId: 'NR-10', summary: 'Alterado 10.2.1' }]]);
    expect(nrs().alerts).toMatchObject([{ read: true }]);
  });

  test('a message tapped during an older request still finds its alert, and marks it read', async () => {
    const { server, store, nrs } = await syncedPhone();
    const release = holdReply(server, '/nrs?body=false');
    void store.dispatch(syncNrs());
    const taken = store.dispatch(takePushMessage(server.change('NR-10', '<p>novo</p>'), 'tapped'));
    release();
    await taken;
    expect(nrs().alerts).toMatchObject([{ nrId: 'NR-10', read: true }]);
  });

  test.each([
    ['alerts are off', false, async () => true],
    ['permission is denied', true, async () => false],
    ['the prompt is left unanswered', true, () => new Promise(() => {})],
    ['the channel fails', true, cut],
  ])('when %s, the alert stays in the list alone', async (_case, optIn, requestPermission) => {
    const push = channel(requestPermission);
    const { server, store, nrs } = await syncedPhone({ push });
    store.dispatch(pushOptInSet(optIn));
    server.change('NR-10', '<p>novo</p>');
    await store.dispatch(syncNrs());
    await settle();

    expect(push.announce).not.toHaveBeenCalled();
    expect(nrs().alerts).toMatchObject([{ read: false }]);
    expect(await textIn(store, 'NR-10')).toBe('<p>novo</p>');
  });
});
