import { posix } from 'node:path';

type Fault = 'kill' | 'full';

/** A phone's storage, in memory. Every test starts with an empty one. */
class Disk {
  /** By absolute path. A folder is null. */
  entries = new Map<string, Buffer | null>();
  container = '';
  /** Every change made so far, such as "rename audits/a.json". */
  changes: string[] = [];
  /** While `full`, whatever needs space fails. After a `kill`, every call fails. */
  fault?: Fault;
  /** Runs before each read and listing: throw to fail it. A read also waits for a promise. */
  onRead?: (path: string) => unknown;
  private planned?: { fault: Fault; change: number };

  get documents() {
    return `${this.container}/Documents`;
  }

  get cache() {
    return `${this.container}/Caches`;
  }

  reset() {
    this.container = '/A';
    this.entries = new Map([this.documents, this.cache].map((folder) => [folder, null]));
    this.changes = [];
    this.heal();
  }

  heal() {
    this.fault = this.planned = this.onRead = undefined;
  }

  /** Lets `changes` more changes through. The fault strikes at the next one, and lasts. */
  failAfter(changes: number, fault: Fault) {
    this.planned = { fault, change: this.changes.length + changes };
  }

  assertAlive() {
    if (this.fault === 'kill') throw new Error('The app was killed.');
  }

  /** One step that the operating system takes whole or not at all. */
  change(kind: 'mkdir' | 'truncate' | 'write' | 'rename' | 'delete', path: string, apply) {
    if (this.planned?.change === this.changes.length) {
      this.fault = this.planned.fault;
      this.planned = undefined;
    }
    this.assertAlive();
    if (this.fault === 'full' && kind !== 'delete' && kind !== 'truncate')
      throw new Error('ENOSPC (No space left on device)');
    this.changes.push(`${kind} ${this.relative(path)}`);
    apply();
  }

  relative(path: string) {
    return posix.relative(this.documents, path);
  }

  /** The absolute paths of everything below a folder. */
  below(folder: string) {
    return [...this.entries.keys()].filter((path) => path.startsWith(`${folder}/`));
  }

  /** The paths of all files below a folder, from the documents folder. */
  files(folder = '') {
    return this.below(posix.resolve(this.documents, folder))
      .filter((path) => this.entries.get(path))
      .map((path) => this.relative(path))
      .sort();
  }

  get(path: string) {
    return this.entries.get(posix.resolve(this.documents, path)) ?? undefined;
  }

  /** Puts a file in place behind the app's back, and gives its address. */
  put(path: string, content: string | Buffer) {
    const target = posix.resolve(this.documents, path);
    for (let folder = posix.dirname(target); folder !== '/'; folder = posix.dirname(folder))
      this.entries.set(folder, null);
    this.entries.set(target, Buffer.from(content));
    return `file://${encodeURI(target)}`;
  }

  lose(path: string) {
    this.entries.delete(posix.resolve(this.documents, path));
  }

  emptyCache() {
    this.below(this.cache).forEach((path) => this.entries.delete(path));
  }

  /** Moves the app's folder, as iOS does on an update. */
  moveContainer(to: string) {
    this.entries = new Map(
      [...this.entries].map(([path, content]) => [path.replace(this.container, to), content]),
    );
    this.container = to;
  }
}

export const disk = new Disk();
disk.reset();
