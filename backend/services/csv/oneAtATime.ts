import type { CsvResource } from '@prumo/domain/dtos/csvImport';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';

/** Runs an import as one transaction, after any other of its kind on any server, so that it sees their rows. */
export function oneAtATime<Result>(
  context: Context,
  resource: CsvResource,
  work: (context: Context) => Promise<Result>,
) {
  return context.db.transaction(async (db) => {
    await db.execute(sql`select pg_advisory_xact_lock(hashtext(${`prumo csv ${resource}`}))`);
    return work({ ...context, db });
  });
}
