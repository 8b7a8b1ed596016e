import { test as base } from 'vitest';
import { openDatabase } from '../../data/database';
import { createTestDatabase } from './testDatabase';
import { startTestServer } from './testServer';

/** A test that is handed a `server` of its own, on its own copy of a newly migrated database. */
export const test = base.extend({
  template: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
    async ({}, use) => {
      const { name, url, drop } = await createTestDatabase();
      await (await openDatabase(url)).$client.end();
      await use(name);
      await drop();
    },
    { scope: 'worker' },
  ],
  server: async ({ template }, use) => {
    const server = await startTestServer({ template });
    await use(server);
    await server.stop();
  },
});
