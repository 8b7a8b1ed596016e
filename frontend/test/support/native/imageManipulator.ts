// The Kotlin and Swift half of expo-image-manipulator, with sharp as its codec.
import { randomUUID } from 'node:crypto';
import { disk } from '../disk';
import { pathOf, readBytes, writeBytes } from './fileSystem';

/** The native objects not yet released. A decoded photo holds about 48 MB. */
export const heldImages = new Set<object>();

function shared<Members>(members: Members) {
  const object = { ...members, release: () => heldImages.delete(object) };
  heldImages.add(object);
  return object;
}

const sharp = (...input) => require('sharp')(...input);
const toBitmap = (image) => image.raw().toBuffer({ resolveWithObject: true });
const fromBitmap = ({ data, info }) => sharp(data, { raw: info });

function imageRef(bitmap) {
  const { width, height } = bitmap.info;
  async function saveAsync({ format = 'jpeg', compress = 1, base64 = false } = {}) {
    const quality = Math.trunc(compress * 100);
    const bytes = await fromBitmap(bitmap).toFormat(format, { quality }).toBuffer();
    const path = `${disk.cache}/${randomUUID()}.jpg`;
    writeBytes(path, bytes);
    return {
      uri: `file://${path}`,
      width,
      height,
      base64: base64 ? bytes.toString('base64') : null,
    };
  }
  return shared({ width, height, saveAsync });
}

export default {
  manipulate(uri: string) {
    // Both platforms turn the image upright as they load it, and each step works on the last.
    let bitmap = readBytes(pathOf(uri)).then((bytes) => toBitmap(sharp(bytes).autoOrient()));
    const context = shared({
      resize(size: { width?: number; height?: number }) {
        bitmap = bitmap.then((last) => toBitmap(fromBitmap(last).resize(size)));
        return context;
      },
      renderAsync: async () => imageRef(await bitmap),
    });
    return context;
  },
};
