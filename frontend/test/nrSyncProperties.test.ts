import fc from 'fast-check';
import { deviceFiles } from '../services/device/deviceFiles';
import { readNrText } from '../services/nrs/nrTexts';
import { downloadAllNrs, downloadNr, openNrText } from '../store/nrs/nrDownloads';
import { syncNrs, takePushMessage } from '../store/nrs/nrSync';
import { saveNow } from '../store/store';
import { disk } from './support/disk';
import { launch } from './support/launch';
import { createNrServer } from './support/nrServer';

const IDS = ['NR-6', 'NR-10', 'NR-35'];

/** A server and a phone that holds every text, with all that can happen to the two. */
async function createWorld() {
  disk.reset();
  const server = createNrServer();
  const world = {
    server,
    store: await launch({ server }),
    published: [],
    texts: new Set(IDS.map(server.textOf)),
  };
  await world.store.dispatch(downloadAllNrs());
  await world.store.dispatch(saveNow());
  let restore = server.backUp();

  function newText() {
    const text = `<p>texto ${world.texts.size}</p>`;
    world.texts.add(text);
    return text;
  }
  const sync = () => world.store.dispatch(syncNrs());
  const relaunch = async () => (world.store = await launch({ server }));

  const events = {
    change: (n) =>
      world.published.push(
        server.change(IDS[n % 3], newText(), `Mudança ${world.published.length}`),
      ),
    correct: (n) => server.correct(IDS[n % 3], newText()),
    syncTwice: () => Promise.all([sync(), sync()]),
    push: () =>
      Promise.all(
        world.published.map((message) =>
          world.store.dispatch(takePushMessage(message, 'received')),
        ),
      ),
    relaunch,
    async loseSignal(n) {
      let repliesLeft = n % 3;
      server.intercept = () =>
        repliesLeft-- > 0 ? undefined : Promise.reject(new Error('Network Error'));
      await sync();
      server.intercept = undefined;
    },
    async dieWhileWriting(n) {
      disk.failAfter(n, 'kill');
      await sync();
      disk.heal();
      await relaunch();
    },
    async fillDisk(n) {
      disk.failAfter(n, 'full');
      await sync();
      disk.heal();
    },
    backUp: () => (restore = server.backUp()),
    restore: () => restore(),
  };
  return Object.assign(world, { events });
}

const TROUBLES = [
  'change',
  'change',
  'correct',
  'syncTwice',
  'push',
  'relaunch',
  'loseSignal',
  'dieWhileWriting',
  'fillDisk',
];

/** Plays random histories, each followed by one good sync. No step may leave a text unreadable. */
const afterAnyHistory = (eventNames, check) =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...eventNames), fc.nat(12)), {
        minLength: 6,
        maxLength: 16,
      }),
      async (history) => {
        const world = await createWorld();
        for (const [name, amount] of history) {
          await world.events[name](amount);
          for (const id of IDS) expect(world.texts).toContain(await storedText(id));
        }
        await world.store.dispatch(syncNrs());
        await check(world, world.store.getState().nrs);
      },
    ),
    { seed: 7, numRuns: 60 },
  );

const storedText = async (id) => (await readNrText(deviceFiles, id))?.bodyMarkup;

test('each change makes exactly one unread alert, whatever repeats or is cut off', () =>
  afterAnyHistory(TROUBLES, async ({ server, published }, { alerts, changed }) => {
    const unread = alerts
      .filter(({ read }) => !read)
      .map(({ nrId, summary }) => ({ nrId, summary }));
    expect(unread).toHaveLength(published.length);
    expect(unread).toEqual(expect.arrayContaining(published));
    expect(new Set(Object.keys(changed))).toEqual(new Set(published.map(({ nrId }) => nrId)));
    for (const id of IDS) expect(await storedText(id)).toBe(server.textOf(id));
  }));

test('restored backups leave no text stuck, and no alert missed or doubled', () =>
  afterAnyHistory(
    [...TROUBLES, 'backUp', 'restore', 'restore'],
    async ({ server, store }, { alerts }) => {
      const alertIds = alerts.map(({ id }) => id);
      expect(alertIds).toEqual([...new Set(alertIds)]);
      expect(alertIds).toEqual(expect.arrayContaining(server.changeIds()));
      for (const id of IDS) {
        // What the reader does on opening.
        await store.dispatch(openNrText(id));
        await store.dispatch(downloadNr(id));
        expect(await storedText(id)).toBe(server.textOf(id));
      }
    },
  ));
