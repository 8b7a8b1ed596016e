import { randomUUID } from 'node:crypto';
import pg from 'pg';
import {
  administer,
  createDatabaseIfMissing,
  devDatabaseUrl,
} from '../../../dev/server/devDatabase';

async function restore(url, dump) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(dump).finally(() => client.end());
}

/** A database of the test's own, empty or restored from SQL, on the server that DATABASE_URL names. */
export async function createTestDatabase(dump = '') {
  const address = new URL(devDatabaseUrl());
  address.pathname = `/prumo_test_${randomUUID().replaceAll('-', '')}`;
  const url = address.href;
  await createDatabaseIfMissing(url);
  if (dump) await restore(url, dump);
  return { url, drop: () => administer(url, (name) => `drop database ${name} with (force)`) };
}
