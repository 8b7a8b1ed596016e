import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { Photos } from '../services';

const LONG_SIDE = 1280;
const QUALITIES = [0.7, 0.55, 0.4, 0.25];
// Thirty photos of this size still make a report that any mailbox takes.
const MAX_BYTES = 250_000;

async function encodeWithinBudget(image: ImageRef): Promise<string> {
  let jpeg = '';
  for (const compress of QUALITIES) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (!base64) throw new Error('The photo could not be encoded.');
    jpeg = base64;
    if ((jpeg.length * 3) / 4 <= MAX_BYTES) break;
  }
  return jpeg;
}

export const devicePhotos: Photos = {
  async pick(source, limit) {
    // The system's gallery picker needs no permission; only the camera does.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const { assets } = await (source === 'camera'
      ? launchCameraAsync({ mediaTypes: 'images' })
      : launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
        }));
    return assets?.map(({ uri }) => uri) ?? [];
  },

  // Decoding applies the EXIF orientation, and encoding writes no EXIF, so no location either.
  async toReportJpeg(uri) {
    const context = ImageManipulator.manipulate(uri);
    const held: { release(): void }[] = [context];
    try {
      const original = await context.renderAsync();
      held.push(original);
      const side = original.width >= original.height ? 'width' : 'height';
      const shrunk = await context
        .resize({ [side]: Math.min(original[side], LONG_SIDE) })
        .renderAsync();
      held.push(shrunk);
      return await encodeWithinBudget(shrunk);
    } finally {
      held.forEach((native) => native.release());
    }
  },
};
