import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../fileStore';

// expo-file-system overwrites by deleting and then renaming, and the app can die between the two.
// So a file is written as .part, renamed to .whole once complete, and only then put in place.
const PARTIAL = '.part';
const WHOLE = '.whole';

export const fileAt = (path: string) => new File(Paths.document, path);
const folderAt = (path: string) => new Directory(Paths.document, path);

/** The file, or its replacement if the app died while putting that in place. */
function existingFile(path: string): File | null {
  const file = fileAt(path);
  if (file.exists) return file;
  const whole = fileAt(path + WHOLE);
  return whole.exists ? whole : null;
}

function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

/** Deletes a file that a library left in the app's cache. Any other address is left alone. */
export function discardCached(uri: string) {
  if (uri.startsWith('file:') && uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
}

/** Has `fill` produce a file, which then replaces the one at `path` whole or not at all. */
export async function replaceFile(path: string, fill: (partial: File) => void | Promise<unknown>) {
  const staged = fileAt(path + PARTIAL);
  staged.parentDirectory.create({ intermediates: true, idempotent: true });
  deleteIfPresent(staged);
  try {
    // A write that needs no waiting stays in one turn, so two of them cannot share the .part file.
    const filling = fill(staged);
    if (filling) await filling;
    const target = fileAt(path);
    const whole = fileAt(path + WHOLE);
    if (target.exists) staged.moveSync(whole, { overwrite: true });
    staged.moveSync(target, { overwrite: true });
    deleteIfPresent(whole);
  } finally {
    deleteIfPresent(fileAt(path + PARTIAL));
  }
}

export const deviceFiles: FileStore = {
  readText: async (path) => existingFile(path)?.text() ?? null,
  readBase64: async (path) => existingFile(path)?.base64() ?? null,
  writeText: (path, text) => replaceFile(path, (file) => file.write(text)),
  writeBase64: (path, base64) =>
    replaceFile(path, (file) => file.write(base64, { encoding: 'base64' })),

  async list(path) {
    const folder = folderAt(path);
    const files = folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
    const names = files.map(({ name }) => name).filter((name) => !name.endsWith(PARTIAL));
    return [...new Set(names.map((name) => name.replace(WHOLE, '')))];
  },

  remove: async (path) => [fileAt(path + WHOLE), fileAt(path)].forEach(deleteIfPresent),
  removeFolder: async (path) => deleteIfPresent(folderAt(path)),

  async sizeOf(path) {
    const folder = folderAt(path);
    return folder.exists ? (folder.size ?? 0) : 0;
  },

  displayUri: async (path) => existingFile(path)?.uri ?? null,
};
