// The Kotlin and Swift half of expo-file-system. The library's own File, Directory and Paths run on it.
import { posix } from 'node:path';
import { Platform } from 'react-native';
import { disk } from '../disk';

interface Download {
  body: string | Buffer;
  status?: number;
  /** The connection drops halfway. */
  cut?: boolean;
  /** The second half of the reply waits for this. */
  after?: Promise<unknown>;
}

/** What each address answers to `File.downloadFileAsync`. Any other is unreachable. */
export const downloads = new Map<string, Download>();

const cancellations = new Map<string, () => void>();
const progressListeners = new Set<(event: unknown) => void>();

export const pathOf = (uri: string) => decodeURIComponent(new URL(uri).pathname).replace(/\/$/, '');

function assertParentExists(path: string) {
  if (disk.entries.get(posix.dirname(path)) !== null) throw new Error(`ENOENT: ${path}`);
}

/** Neither platform writes atomically: the file is emptied and then filled. */
export function writeBytes(path: string, bytes: Buffer) {
  assertParentExists(path);
  disk.change('truncate', path, () => disk.entries.set(path, Buffer.alloc(0)));
  disk.change('write', path, () => disk.entries.set(path, bytes.subarray(0, bytes.length >> 1)));
  disk.change('write', path, () => disk.entries.set(path, bytes));
}

export async function readBytes(path: string) {
  await disk.onRead?.(disk.relative(path));
  disk.assertAlive();
  const bytes = disk.entries.get(path);
  if (!bytes) throw new Error(`ENOENT: ${path}`);
  return bytes;
}

class FileSystemPath {
  path: string;

  constructor(uri: string) {
    this.path = pathOf(uri);
  }

  validatePath() {
    disk.assertAlive();
  }

  delete() {
    if (!disk.entries.has(this.path)) throw new Error(`Unable to delete ${this.path}`);
    for (const path of [...disk.below(this.path).sort().reverse(), this.path])
      disk.change('delete', path, () => disk.entries.delete(path));
  }
}

class FileSystemFile extends FileSystemPath {
  get uri() {
    return `file://${this.path.split('/').map(encodeURIComponent).join('/')}`;
  }

  get contentUri() {
    return Platform.OS === 'android' ? `content://prumo.provider${this.path}` : undefined;
  }

  get exists() {
    return Boolean(disk.entries.get(this.path));
  }

  get size() {
    return disk.entries.get(this.path)?.length ?? null;
  }

  write(content: string | Uint8Array, { encoding = 'utf8' } = {}) {
    writeBytes(this.path, Buffer.from(content, encoding));
  }

  async text() {
    return (await readBytes(this.path)).toString();
  }

  async base64() {
    return (await readBytes(this.path)).toString('base64');
  }

  async bytes() {
    return new Uint8Array(await readBytes(this.path));
  }

  open() {
    const bytes = disk.entries.get(this.path);
    if (!bytes) throw new Error(`ENOENT: ${this.path}`);
    return {
      offset: 0,
      readBytes(length: number) {
        return new Uint8Array(bytes.subarray(this.offset, (this.offset += length)));
      },
      close: () => undefined,
    };
  }

  /** Overwriting is a delete and then a rename. Afterwards this object stands for the new place. */
  moveSync({ path: target }: FileSystemFile, { overwrite = false } = {}) {
    assertParentExists(target);
    if (disk.entries.has(target)) {
      if (!overwrite) throw new Error(`Destination already exists: ${target}`);
      disk.change('delete', target, () => disk.entries.delete(target));
    }
    if (!this.exists) throw new Error(`ENOENT: ${this.path}`);
    disk.change('rename', target, () => {
      disk.entries.set(target, disk.entries.get(this.path));
      disk.entries.delete(this.path);
    });
    this.path = target;
  }

  async move(destination: FileSystemFile, options) {
    await Promise.resolve();
    this.moveSync(destination, options);
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri() {
    return `file://${encodeURI(this.path)}/`;
  }

  get exists() {
    return disk.entries.get(this.path) === null;
  }

  get size() {
    if (!this.exists) return Platform.OS === 'android' ? 0 : null;
    return disk.below(this.path).reduce((sum, path) => sum + (disk.get(path)?.length ?? 0), 0);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (disk.entries.has(this.path)) throw new Error(`${this.path} already exists`);
    if (intermediates)
      new FileSystemDirectory(`${this.uri}..`).create({ intermediates, idempotent: true });
    assertParentExists(this.path);
    disk.change('mkdir', this.path, () => disk.entries.set(this.path, null));
  }

  listAsRecords() {
    disk.onRead?.(disk.relative(this.path));
    if (!this.exists && Platform.OS === 'ios') throw new Error(`ENOENT: ${this.path}`);
    return disk
      .below(this.path)
      .filter((path) => posix.dirname(path) === this.path)
      .map((path) => ({ isDirectory: !disk.entries.get(path), uri: `file://${encodeURI(path)}` }));
  }
}

export default {
  FileSystemFile,
  FileSystemDirectory,

  get documentDirectory() {
    return `file://${disk.documents}/`;
  },

  get cacheDirectory() {
    return `file://${disk.cache}/`;
  },

  addListener(_event: 'downloadProgress', listener) {
    progressListeners.add(listener);
    return { remove: () => progressListeners.delete(listener) };
  },

  cancelDownloadAsync: (id: string) => cancellations.get(id)?.(),

  async downloadFileAsync(url: string, destination: FileSystemFile, options, id: string) {
    const reply = downloads.get(url);
    const totalBytes = reply?.body.length ?? 0;
    const halfway = { uuid: id, data: { bytesWritten: totalBytes >> 1, totalBytes } };
    if (reply) progressListeners.forEach((listener) => listener(halfway));
    await new Promise((answer, fail) => {
      cancellations.set(id, () => fail(new Error('Canceled')));
      Promise.resolve(reply?.after).then(answer, fail);
    });
    if (!reply) throw new Error(`Unable to download: ${url} is unreachable`);
    if (reply.status >= 300) throw new Error(`Unable to download: status ${reply.status}`);
    if (destination.exists && !options?.idempotent) throw new Error('Destination already exists');

    const bytes = Buffer.from(reply.body);
    if (reply.cut) {
      // Android streams into the destination. iOS moves a finished download there.
      if (Platform.OS === 'android')
        writeBytes(destination.path, bytes.subarray(0, bytes.length >> 1));
      throw new Error('Unable to download: the connection was lost');
    }
    writeBytes(destination.path, bytes);
    return destination.uri;
  },
};
