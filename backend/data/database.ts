import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { rootCause } from './databaseErrors';

/** The connection pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
const CONNECT_TIMEOUT_MS = 5000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

async function applyMigrations(pool: pg.Pool) {
  const client = await pool.connect();
  try {
    // Servers that start together take turns. Closing the connection frees the lock.
    await client.query("select pg_advisory_lock(hashtext('prumo migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } catch (cause) {
    throw new Error(`The database could not be migrated: ${rootCause(cause).message}.`, { cause });
  } finally {
    client.release(true);
  }
}

/**
 * Drizzle's own never gives the connection back when BEGIN fails, so a few dropped connections
 * would leave the pool empty until a restart.
 */
const transactionsOn =
  (pool: pg.Pool): Database['transaction'] =>
  async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(work, config);
    } finally {
      client.release();
    }
  };

/** Connects and migrates. End it with `$client.end()`. */
export async function openDatabase(connectionString: string) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A dropped connection fails its own query; left unheard, its event would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  await applyMigrations(pool);
  return Object.assign(drizzle(pool, DRIZZLE_OPTIONS), { transaction: transactionsOn(pool) });
}
