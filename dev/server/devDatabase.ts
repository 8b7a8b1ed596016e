import { rootCause } from '@prumo/backend/data/databaseErrors';
import { readEnvironment } from '@prumo/backend/settings';
import pg from 'pg';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/prumo_dev';
const DATABASE_EXISTS = '42P04';

export const devDatabaseUrl = () => readEnvironment().DATABASE_URL ?? DEFAULT_URL;

/** Runs a statement about the database that `url` names, from the server's maintenance database. */
export async function administer(url: string, statement: (name: string) => string) {
  const maintenance = new URL(url);
  const name = decodeURIComponent(maintenance.pathname.slice(1));
  maintenance.pathname = '/postgres';
  const client = new pg.Client({
    connectionString: maintenance.href,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await client.query(statement(pg.escapeIdentifier(name)));
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string) {
  try {
    await administer(url, (name) => `create database ${name}`);
  } catch (error) {
    if (rootCause(error).code !== DATABASE_EXISTS) throw error;
  }
}
