import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { MAX_PHOTO_BYTES, type Photos } from '../photos';
import { discardCached } from './deviceFiles';

// Tried in order until the photo fits. The smallest sizes are for a report of over 100 photos.
const LONG_SIDES = [1280, 1024, 800, 560, 400];
const QUALITIES = [0.7, 0.5, 0.3];

const urisOf = ({ assets }: ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

async function photograph() {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return launchCameraAsync({ mediaTypes: 'images' }).then(urisOf, (error: { code?: string }) => {
    // Up to Android 9, opening the camera asks for the storage permission as well.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied' as const;
    throw error;
  });
}

async function encodeWithin(maxBytes: number, shrinkTo: (longSide: number) => Promise<ImageRef>) {
  let jpeg = '';
  for (const longSide of LONG_SIDES) {
    const image = await shrinkTo(longSide);
    for (const compress of QUALITIES) {
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      discardCached(saved.uri);
      if (!saved.base64) throw new Error('The photo could not be encoded.');
      jpeg = saved.base64;
      if ((jpeg.length * 3) / 4 <= maxBytes) return jpeg;
    }
  }
  return jpeg;
}

export const devicePhotos: Photos = {
  // The system's gallery picker needs no permission.
  pick: (source, limit) =>
    source === 'camera'
      ? photograph()
      : launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
        }).then(urisOf),

  async pickedBeforeRestart() {
    const pending = await getPendingResultAsync();
    return pending && 'assets' in pending ? urisOf(pending) : [];
  },

  // Decoding applies the EXIF orientation, and encoding writes no EXIF, so no location either.
  async toReportJpeg(uri, maxBytes = MAX_PHOTO_BYTES) {
    const context = ImageManipulator.manipulate(uri);
    const held: { release(): void }[] = [context];
    async function render() {
      const image = await context.renderAsync();
      held.push(image);
      return image;
    }

    try {
      const original = await render().catch(() => null);
      if (!original) return null;
      const side = original.width >= original.height ? 'width' : 'height';
      return await encodeWithin(maxBytes, (longSide) => {
        context.resize({ [side]: Math.min(original[side], longSide) });
        return render();
      });
    } finally {
      held.forEach((native) => native.release());
      // The picker's copy still holds the location, and would outlive a deleted audit.
      discardCached(uri);
    }
  },
};
