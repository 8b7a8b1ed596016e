import type { FileStore } from '@prumo/frontend/services/fileStore';
import { del, delMany, getMany, keys, set } from 'idb-keyval';

type Stored = string | Blob;

const asBlob = (stored: Stored) => (typeof stored === 'string' ? new Blob([stored]) : stored);

const pathsUnder = async (folder: string) =>
  (await keys<string>()).filter((path) => path.startsWith(`${folder}/`));

export const writeBlob = (path: string, blob: Blob) => set(path, blob);

let waiting: { paths: string[]; files: Promise<(Stored | undefined)[]> } | undefined;

/** The reads of one turn share a transaction, which costs IndexedDB far more than a read does. */
async function read(path: string) {
  if (!waiting) {
    const paths: string[] = [];
    const files = Promise.resolve().then(() => {
      waiting = undefined;
      return getMany<Stored>(paths);
    });
    waiting = { paths, files };
  }
  const position = waiting.paths.push(path) - 1;
  return (await waiting.files)[position];
}

async function readBlob(path: string) {
  const stored = await read(path);
  return stored === undefined ? null : asBlob(stored);
}

function base64Of(blob: Blob) {
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The phone's files, kept in IndexedDB under their paths. */
export const browserFiles: FileStore = {
  async readText(path) {
    const stored = await read(path);
    return stored instanceof Blob ? stored.text() : (stored ?? null);
  },
  readBase64: (path) => readBlob(path).then((blob) => blob && base64Of(blob)),
  writeText: set,
  writeBase64: async (path, base64) =>
    writeBlob(path, await (await fetch(`data:;base64,${base64}`)).blob()),
  list: async (folder) =>
    (await pathsUnder(folder))
      .map((path) => path.slice(folder.length + 1))
      .filter((name) => !name.includes('/')),
  remove: del,
  removeFolder: async (folder) => delMany(await pathsUnder(folder)),
  async sizeOf(folder) {
    const files = await getMany<Stored>(await pathsUnder(folder));
    return files.reduce((bytes, stored) => bytes + asBlob(stored ?? '').size, 0);
  },
  displayUri: (path) => readBlob(path).then((blob) => blob && URL.createObjectURL(blob)),
};
