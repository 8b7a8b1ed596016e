/**
 * The app's own lasting storage. Paths are relative, because iOS moves the app's folder on updates.
 * A read gives null for a missing file and rejects on any other fault. A write is all or nothing.
 */
export interface FileStore {
  readText(path: string): Promise<string | null>;
  readBase64(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** The names of the files directly in a folder. */
  list(folder: string): Promise<string[]>;
  remove(path: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** Bytes in a folder and all below it. */
  sizeOf(folder: string): Promise<number>;
  /** An address at which an image can show the file, good until the app closes. */
  displayUri(path: string): Promise<string | null>;
}

export const FOLDERS = {
  state: 'state',
  audits: 'audits',
  auditFiles: 'audit-files',
  serverCache: 'server-cache',
  nrs: 'nrs',
  books: 'books',
  shared: 'shared',
} as const;
