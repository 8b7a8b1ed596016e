import { sql } from 'drizzle-orm';
import type { Context } from './context';

/** Runs `work` as one transaction, after any other under that name on any server has ended. */
export function withLock<Result>(
  context: Context,
  name: string,
  work: (locked: Context) => Promise<Result>,
) {
  return context.db.transaction(async (db) => {
    await db.execute(sql`select pg_advisory_xact_lock(hashtext(${`prumo ${name}`}))`);
    return work({ ...context, db });
  });
}
