import bcrypt from 'bcryptjs';
import { TEST_LOGIN } from '../../../dev/server/testLogin';
import { createReplyCache } from '../../controllers/replyCache';
import { openDatabase } from '../../data/database';
import { editors } from '../../data/tables/editors';
import { buildServer } from '../../server';
import { loadContent } from '../../services/content/loadContent';
import { parseSettings } from '../../settings';
import { createTestDatabase } from './testDatabase';

/** A Thursday, 09:00 in Brasília. */
export const TEST_TIME = '2027-01-07T12:00:00Z';

/** get, post, put and delete, each giving `{status, body, headers}`. */
function clientOf(app, prefix = '', usualHeaders = {}) {
  const call = (method) => async (path, payload?, headers?) => {
    const reply = await app.inject({
      method,
      url: prefix + path,
      payload,
      headers: { ...usualHeaders, ...headers },
    });
    const isJson = reply.body && reply.headers['content-type']?.includes('json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.body,
    };
  };
  return {
    get: (path, headers?) => call('GET')(path, undefined, headers),
    post: call('POST'),
    put: call('PUT'),
    delete: call('DELETE'),
  };
}

/** A worker's fixture: the name of a migrated database, which is quicker to copy than to make again. */
export const templateFixture = ({ content = false } = {}) => [
  // eslint-disable-next-line no-empty-pattern -- Test runners read a fixture's needs from this pattern.
  async ({}, use) => {
    const { name, url, drop } = await createTestDatabase();
    const db = await openDatabase(url);
    if (content) await loadContent({ db, clock: () => new Date(TEST_TIME) });
    await db.$client.end();
    await use(name);
    await drop();
  },
  { scope: 'worker' },
];

/** The real server on a new database, with a clock that stands still until `setTime`. */
export async function startTestServer({
  content = false,
  environment = {},
  adminFolder = '',
  dump = '',
  template = '',
} = {}) {
  const database = await createTestDatabase({ dump, template });
  const settings = parseSettings({
    DATABASE_URL: database.url,
    LOG_LEVEL: 'error',
    ...environment,
  });
  let now = new Date(TEST_TIME);
  const context = { db: await openDatabase(database.url), clock: () => now };
  const cache = createReplyCache();
  const app = await buildServer({ ...context, settings, cache, adminFolder });
  if (content) await loadContent(context);

  async function signIn() {
    // bcrypt's lowest cost, which saves every test half a second.
    const passwordHash = await bcrypt.hash(TEST_LOGIN.password, 4);
    await context.db
      .insert(editors)
      .values({ login: TEST_LOGIN.login, passwordHash })
      .onConflictDoNothing();
    const { cookies } = await app.inject({
      method: 'POST',
      url: '/admin/api/login',
      payload: TEST_LOGIN,
    });
    const [{ name, value }] = cookies;
    const headers = { cookie: `${name}=${value}`, host: 'localhost', origin: 'http://localhost' };
    return { ...clientOf(app, '/admin/api', headers), cookie: { name, value }, headers };
  }
  let editor;

  return {
    ...clientOf(app),
    app,
    context,
    databaseUrl: database.url,
    /** A client for /admin/api, signed in with the test login. */
    editor: () => (editor ??= signIn()),
    /** Call it after writing past the admin API, in place of waiting a second. */
    clearCache: cache.clear,
    setTime(instant) {
      now = new Date(instant);
      cache.clear();
    },
    async stop() {
      await app.close();
      await context.db.$client.end();
      await database.drop();
    },
  };
}
