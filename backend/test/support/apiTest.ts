import { test as base } from 'vitest';
import { startTestServer, templateFixture } from './testServer';

/** A test that is handed a `server` of its own, on its own copy of a newly migrated database. */
export const test = base.extend({
  template: templateFixture(),
  server: async ({ template }, use) => {
    const server = await startTestServer({ template });
    await use(server);
    await server.stop();
  },
});
