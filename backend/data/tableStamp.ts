import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database';

/** A value that any insert, update or delete changes: a hash of each row's writer and place. */
export const tableStamp = (db: Database, table: PgTable) =>
  db.select({ stamp: sql`sum(hashtidextended(ctid, xmin::text::bigint))` }).from(table);
