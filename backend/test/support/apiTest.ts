import { test as base } from 'vitest';
import { startTestServer } from './testServer';

/** A test that is handed a `server` of its own, on an empty database. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },
});
