import { openDatabase } from '../data/database';
import type { Context } from '../services/context';
import { parseSettings, readEnvironment } from '../settings';

/** Runs a command's work on the migrated database, then disconnects. */
export async function withContext(work: (context: Context) => Promise<void>) {
  const db = await openDatabase(parseSettings(readEnvironment()).DATABASE_URL);
  try {
    await work({ db, clock: () => new Date() });
  } finally {
    await db.$client.end();
  }
}
