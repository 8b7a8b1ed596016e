import type { Database } from '../data/database';

/** What every service is handed. Nothing reads the system clock or opens a connection itself. */
export interface Context {
  db: Database;
  clock: () => Date;
}
