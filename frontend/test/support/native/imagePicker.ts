// The Kotlin and Swift half of expo-image-picker.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { disk } from '../disk';

const untouched = () => ({
  /** The files that the user picks or takes next. None is a cancel. */
  choice: [] as Buffer[],
  cameraAllowed: true,
  /** The code that the picker rejects with. */
  errorCode: '',
  /** Android ends the app behind the picker, and keeps the result for the next launch. */
  endsApp: false,
  pending: null as object | null,
  /** The options of each opening. */
  opened: [] as object[],
});

export const picker = untouched();
export const resetPicker = () => Object.assign(picker, untouched());

const codedError = (code: string) => Object.assign(new Error(code), { code });

async function open(options: object) {
  picker.opened.push(options);
  if (picker.errorCode) throw codedError(picker.errorCode);
  if (picker.choice.length === 0) return { canceled: true, assets: null };

  // Each file is copied as it is, EXIF included, into the cache.
  const assets = picker.choice.map((bytes) => ({
    uri: disk.put(`${disk.cache}/ImagePicker/${randomUUID()}.jpeg`, bytes),
  }));
  if (!picker.endsApp) return { canceled: false, assets };
  picker.pending = { canceled: false, assets };
  return new Promise(() => {});
}

async function takePending() {
  const { pending } = picker;
  picker.pending = null;
  return pending;
}

export default {
  requestCameraPermissionsAsync: async () => ({ granted: picker.cameraAllowed }),
  launchImageLibraryAsync: open,
  launchCameraAsync: (options: object) =>
    picker.cameraAllowed
      ? open(options)
      : Promise.reject(codedError('ERR_MISSING_CAMERA_PERMISSION')),
  getPendingResultAsync: Platform.OS === 'android' ? takePending : undefined,
};
