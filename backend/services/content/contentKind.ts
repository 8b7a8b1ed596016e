import type { Context } from '../context';

/** How one folder of `content/` gets into the database. */
export interface ContentKind {
  folder: string;
  /** Validates and stores records that were never loaded before; there is at least one. */
  store: (context: Context, records: unknown[]) => Promise<unknown>;
}
