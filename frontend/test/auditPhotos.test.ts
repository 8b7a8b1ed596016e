import sharp from 'sharp';
import { cameraPhoto, grainyPhoto, isUpright } from '../../test/support/photos';
import { devicePhotos } from '../services/device/devicePhotos';
import { auditDeleted } from '../store/audits/auditsSlice';
import { removePhoto } from '../store/audits/photoThunks';
import { saveNow } from '../store/store';
import { photoPaths, pickPhotos, savedAudit } from './support/audits';
import { disk } from './support/disk';
import { launch } from './support/launch';
import { heldImages } from './support/native/imageManipulator';
import { picker } from './support/native/imagePicker';

let store, auditId, photo;

const pick = (files, source?) => pickPhotos(store, auditId, files, source);
const attached = () => photoPaths(store, auditId).map((path) => disk.get(path));
const storedPhotos = () => disk.files(`audit-files/${auditId}/photos`);

beforeEach(async () => {
  photo ??= await cameraPhoto();
  store = await launch({ photos: devicePhotos });
  auditId = await savedAudit(store);
});

test('a 12 MP photo is stored upright, at 1280 px, and its location is kept nowhere', async () => {
  const original = await cameraPhoto({ width: 4000 });
  expect(await sharp(original).metadata()).toMatchObject({ width: 4000, orientation: 6 });
  expect(await isUpright(sharp(original))).toBe(false);

  expect(await pick([original], 'camera')).toBeUndefined();

  const [stored] = attached();
  const { format, width, height, exif } = await sharp(stored).metadata();
  expect([format, width, height, exif]).toEqual(['jpeg', 960, 1280, undefined]);
  expect(await isUpright(sharp(stored))).toBe(true);
  expect(disk.files(disk.cache)).toEqual([]);
  expect(heldImages.size).toBe(0);
});

test('a small photo is not enlarged, and a grainy one is held to 250 kB', async () => {
  const grainy = await grainyPhoto(1);
  expect(grainy.length).toBeGreaterThan(5_000_000);
  await pick([photo, grainy]);

  const [small, heavy] = attached();
  expect(await sharp(small).metadata()).toMatchObject({ width: 600, height: 800 });
  expect(heavy.length).toBeLessThanOrEqual(250_000);
});

test('an item takes three photos, even from a picker that ignores its limit', async () => {
  await pick([photo]);
  expect(await pick([photo, photo, photo])).toBe('too-many');

  expect(picker.opened).toMatchObject([{ selectionLimit: 3 }, { selectionLimit: 2 }]);
  expect([attached().length, storedPhotos().length]).toEqual([3, 3]);
  expect(disk.files(disk.cache)).toEqual([]);
});

test('a file that is no image is refused, and the photo picked with it is kept', async () => {
  expect(await pick([Buffer.from('%PDF-1.7'), photo])).toBe('not-an-image');
  expect(attached()).toHaveLength(1);
  expect(heldImages.size).toBe(0);
});

test.each([
  [{ cameraAllowed: false }, 'denied'],
  [{ errorCode: 'ERR_USER_REJECTED_PERMISSIONS' }, 'denied'],
  [{ errorCode: 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT' }, 'camera-failed'],
  [{}, undefined],
])('a camera with %j and no photo taken gives %s', async (camera, problem) => {
  Object.assign(picker, camera);
  expect(await pick([], 'camera')).toBe(problem);
  expect(attached()).toEqual([]);
});

test('storage that fills at any step of attaching is named as the cause', async () => {
  const outcomes = [];
  while (attached().length === 0) {
    disk.heal();
    disk.failAfter(outcomes.length, 'full');
    outcomes.push(await pick([photo]));
  }
  expect([...new Set(outcomes)]).toEqual(['not-saved', undefined]);
  expect(storedPhotos()).toEqual(photoPaths(store, auditId));
});

test("a removed photo's file goes only once the audit is saved without it", async () => {
  await pick([photo, photo]);
  const [first, second] = photoPaths(store, auditId);
  await store.dispatch(removePhoto({ auditId, index: 0 }, first));
  disk.fault = 'full';
  await store.dispatch(removePhoto({ auditId, index: 0 }, second));

  expect(photoPaths(await launch(), auditId)).toEqual([second]);
  expect(storedPhotos()).toEqual([second]);
});

test('a photo still being prepared when its audit is deleted leaves no file', async () => {
  disk.onRead = () => {
    store.dispatch(auditDeleted(auditId));
    return store.dispatch(saveNow());
  };
  await pick([photo]);
  expect([...disk.files('audit-files'), ...disk.files(disk.cache)]).toEqual([]);
});
