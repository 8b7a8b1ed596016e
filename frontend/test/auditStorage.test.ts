import AsyncStorage from '@react-native-async-storage/async-storage';
import { SAMPLE_DETAILS, sampleChecklist } from '../../domain/test/support/audits';
import { auditPaths } from '../services/audits/auditFiles';
import { deviceFiles } from '../services/device/deviceFiles';
import { auditQueries } from '../store/audits/auditQueries';
import {
  auditDeleted,
  auditFinished,
  detailsChanged,
  itemAnswered,
  remarkChanged,
} from '../store/audits/auditsSlice';
import { createAudit, rereadUnreadableAudits } from '../store/audits/auditThunks';
import { attachPhotos, removePhoto } from '../store/audits/photoThunks';
import { saveNow } from '../store/store';
import { photoPaths, savedAudit } from './support/audits';
import { disk } from './support/disk';
import { launch } from './support/launch';

const auditsOf = (store) => store.getState().audits;
const itemsOf = (store, id) =>
  store.dispatch(auditQueries.endpoints.auditItems.initiate(id)).unwrap();

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-07T12:00:00Z') }));

describe("a fault at any write in an audit's life", () => {
  const JPEG = 'cGhvdG8h';
  const photos = { pick: async () => ['picked'], toReportJpeg: async () => JPEG };
  const LIFE = [
    () => createAudit(sampleChecklist(2), SAMPLE_DETAILS),
    (item) => itemAnswered({ ...item, answer: 'no' }),
    (item) => remarkChanged({ ...item, change: { note: 'Sem trava' } }),
    (item) => attachPhotos(item, 'camera'),
    (item) => attachPhotos(item, 'gallery'),
    (item, audit) => removePhoto(item, audit.remarks[0].photoUris[0]),
    (item) => itemAnswered({ ...item, index: 1, answer: 'yes' }),
    (item) => auditFinished(item),
    (item) => detailsChanged({ ...item, details: { site: 'Galpão 2' } }),
    (item) => auditDeleted(item.auditId),
  ];

  /** Takes the steps until the fault strikes, and gives the audits from before and after that step. */
  async function liveUntilFault(store) {
    for (const step of LIFE) {
      const before = auditsOf(store);
      const [audit] = Object.values(before);
      jest.setSystemTime(Date.now() + 25_000);
      const action = step({ auditId: audit?.id, index: 0 }, audit);
      const problem = await Promise.resolve(store.dispatch(action)).catch(() => 'not-saved');
      await store.dispatch(saveNow());
      const told = problem === 'not-saved' || store.getState().storage.writeFailed;
      if (disk.fault) return { before, after: auditsOf(store), told };
    }
  }

  test.each(['kill', 'full'])('%s: a relaunch finds the last saved state, whole', async (fault) => {
    let changes = 0;
    for (; ; changes++) {
      disk.reset();
      const store = await launch({ photos });
      await store.dispatch(saveNow());
      disk.failAfter(changes, fault);
      const struck = await liveUntilFault(store);
      if (!struck) break;

      const relaunched = await launch();
      const { before, after, told } = struck;
      expect(told ? [before, after] : [after]).toContainEqual(auditsOf(relaunched));
      expect(relaunched.getState().storage).toMatchObject({ recovered: [], unreadable: [] });

      const [id] = Object.keys(auditsOf(relaunched));
      if (id) {
        expect(await itemsOf(relaunched, id)).toHaveLength(2);
        for (const path of photoPaths(relaunched, id))
          expect(await deviceFiles.readBase64(path)).toBe(JPEG);
      } else {
        await relaunched.dispatch(saveNow());
        expect(disk.files().filter((path) => /photos|copies/.test(path))).toEqual([]);
      }
    }
    expect(changes).toBeGreaterThan(100);
  });
});

test('a tap is saved unasked, and rewrites only its own audit', async () => {
  const store = await launch();
  await savedAudit(store);
  const auditId = await savedAudit(store);
  await jest.advanceTimersByTimeAsync(1000);
  disk.changes = [];

  store.dispatch(itemAnswered({ auditId, index: 1, answer: 'no' }));
  await jest.advanceTimersByTimeAsync(50);

  expect(disk.changes.filter((change) => !change.includes(auditPaths(auditId).record))).toEqual([]);
  expect(auditsOf(await launch())[auditId].answers).toEqual([null, 'no', null]);
});

test('megabytes of audits come back, and none is in the size-capped key-value store', async () => {
  const store = await launch();
  const change = { note: 'n'.repeat(500), action: 'a'.repeat(500) };
  for (let count = 0; count < 25; count++) {
    const auditId = await savedAudit(store, '.'.repeat(90));
    for (let index = 0; index < 90; index++)
      store.dispatch(remarkChanged({ auditId, index, change }));
  }
  await store.dispatch(saveNow());

  expect(await deviceFiles.sizeOf('audits')).toBeGreaterThan(2_200_000);
  expect(auditsOf(await launch())).toEqual(auditsOf(store));
  expect(await AsyncStorage.getAllKeys()).toEqual(['prumo.installationId']);
});

test('an audit can be deleted on a full disk, even one that was never saved', async () => {
  const store = await launch();
  const saved = await savedAudit(store);
  const unsaved = await store.dispatch(createAudit(sampleChecklist(1), SAMPLE_DETAILS));
  disk.fault = 'full';
  await store.dispatch(saveNow());

  [saved, unsaved].forEach((id) => store.dispatch(auditDeleted(id)));
  await store.dispatch(saveNow());
  expect([...disk.files('audits'), ...disk.files('audit-files')]).toEqual([]);
  expect(store.getState().storage.writeFailed).toBe(false);
});

describe('damage', () => {
  test.each([
    ['of another shape', '{"version":1,"data":{"id":7}}'],
    ['from a later release', '{"version":99,"data":{}}'],
  ])('a record %s is left untouched, and costs no other audit', async (_, text) => {
    const first = await launch();
    const [damaged, whole] = [await savedAudit(first), await savedAudit(first)];
    disk.put(auditPaths(damaged).record, text);

    const store = await launch();
    store.dispatch(itemAnswered({ auditId: whole, index: 0, answer: 'yes' }));
    await store.dispatch(saveNow());

    expect(Object.keys(auditsOf(store))).toEqual([whole]);
    expect(store.getState().storage.unreadable).toEqual([damaged]);
    expect(String(disk.get(auditPaths(damaged).record))).toBe(text);
    expect(await itemsOf(store, damaged)).toHaveLength(3);
  });

  test('a record that fails to be read is retried, never replaced by an older copy', async () => {
    const first = await launch();
    const auditId = await savedAudit(first, 'y.');
    first.dispatch(itemAnswered({ auditId, index: 1, answer: 'no' }));
    await first.dispatch(saveNow());

    disk.onRead = (path) => path === auditPaths(auditId).record && Promise.reject(new Error('EIO'));
    const store = await launch();
    expect([auditsOf(store), store.getState().storage.unreadable]).toEqual([{}, [auditId]]);

    disk.heal();
    await store.dispatch(rereadUnreadableAudits());
    expect([auditsOf(store), store.getState().storage.unreadable]).toEqual([auditsOf(first), []]);
  });

  test('a power cut that empties the files of the last 35 s costs under two minutes of work', async () => {
    const SECONDS_A_TAP = 7;
    for (let taps = 20; taps < 34; taps++) {
      disk.reset();
      const store = await launch();
      const auditId = await savedAudit(store, '.'.repeat(taps));
      for (let index = 0; index < taps; index++) {
        if (index === taps - 35 / SECONDS_A_TAP) disk.changes = [];
        store.dispatch(itemAnswered({ auditId, index, answer: 'yes' }));
        await jest.advanceTimersByTimeAsync(SECONDS_A_TAP * 1000);
      }
      for (const path of disk.files())
        if (disk.changes.includes(`rename ${path}`)) disk.put(path, '');

      const relaunched = await launch();
      const lost = auditsOf(relaunched)[auditId].answers.filter((answer) => !answer);
      expect(lost.length * SECONDS_A_TAP).toBeLessThan(120);
      expect(relaunched.getState().storage.recovered).toEqual([auditId]);
      expect(disk.files(auditPaths(auditId).copies)).toHaveLength(2);
    }
  });

  test('a damaged slice is set aside and starts over, and the audits open', async () => {
    const auditId = await savedAudit(await launch());
    disk.put('state/deliveries.json', '{"version":1,"da');

    expect(Object.keys(auditsOf(await launch()))).toEqual([auditId]);
    expect(String(disk.get('state/deliveries.damaged.json'))).toBe('{"version":1,"da');
  });
});
