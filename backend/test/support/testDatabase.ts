import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { administer, devDatabaseUrl } from '../../../dev/server/devDatabase';

async function restore(url, dump) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(dump).finally(() => client.end());
}

/**
 * A database of the test's own, on the server that DATABASE_URL names: empty, restored from the SQL
 * in `dump`, or a copy of the database named `template`.
 */
export async function createTestDatabase({ dump = '', template = '' } = {}) {
  const name = `prumo_test_${randomUUID().replaceAll('-', '')}`;
  const address = new URL(devDatabaseUrl());
  address.pathname = `/${name}`;
  const url = address.href;
  await administer(url, () => `create database ${name} template ${template || 'default'}`);
  if (dump) await restore(url, dump);
  return { name, url, drop: () => administer(url, () => `drop database ${name} with (force)`) };
}
