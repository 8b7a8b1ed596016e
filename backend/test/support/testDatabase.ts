import { randomUUID } from 'node:crypto';
import {
  administer,
  createDatabaseIfMissing,
  devDatabaseUrl,
} from '../../../dev/server/devDatabase';

/** An empty database of the test's own, on the server that DATABASE_URL names. */
export async function createTestDatabase() {
  const address = new URL(devDatabaseUrl());
  address.pathname = `/prumo_test_${randomUUID().replaceAll('-', '')}`;
  const url = address.href;
  await createDatabaseIfMissing(url);
  return { url, drop: () => administer(url, (name) => `drop database ${name} with (force)`) };
}
