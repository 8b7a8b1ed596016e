import { once } from 'node:events';
import { Agent, request } from 'node:http';
import pg from 'pg';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startServerProcess } from '../support/processes';
import { createTestDatabase } from '../support/testDatabase';

let database;
beforeEach(async () => void (database = await createTestDatabase()));
afterEach(() => database.drop());

test('a bad setting stops the server with a sentence that names it', async () => {
  await expect(startServerProcess(database.url, { WRITE_RATE_LIMIT: 'muitos' })).rejects.toThrow(
    /^exit 1: WRITE_RATE_LIMIT must be a whole number above 0.\n$/,
  );
});

test('a database that is not there stops the server with what to do', async () => {
  const absent = new URL(database.url);
  absent.pathname += '_absent';
  await expect(startServerProcess(absent.href)).rejects.toThrow(
    /^exit 1: Cannot reach PostgreSQL .* correct DATABASE_URL in .env.\n$/,
  );
});

test('a failed migration stops the server and leaves no half-made tables', async () => {
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query('create table tips (in_the_way integer)');

  await expect(startServerProcess(database.url)).rejects.toThrow(
    /^exit 1: The database could not be migrated: .*"tips"/,
  );
  const { rows } = await client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  await client.end();
  expect(rows).toEqual([{ tablename: 'tips' }]);
});

test('two servers start at once on an empty database, and a third is told its port is taken', async () => {
  const servers = await Promise.all([1, 2].map(() => startServerProcess(database.url)));
  try {
    for (const { url } of servers) {
      const reply = await fetch(`${url}/openapi.json`);
      expect(Object.fromEntries(reply.headers)).toMatchObject({
        'content-encoding': 'gzip',
        'x-content-type-options': 'nosniff',
      });
      expect((await reply.json()).paths).toHaveProperty(['/polls/{id}/votes']);
      expect(await (await fetch(`${url}/checklists`)).json()).toEqual([]);
    }
    const { port } = new URL(servers[0].url);
    await expect(startServerProcess(database.url, { PORT: port })).rejects.toThrow(
      `Port ${port} is taken`,
    );
  } finally {
    await Promise.all(servers.map(({ stop }) => stop()));
  }
});

test('SIGTERM lets a request under way finish, and every log line is JSON', async () => {
  const server = await startServerProcess(database.url);
  const slowLogin = request(`${server.url}/admin/api/login`, {
    method: 'POST',
    // Like a proxy, it never hangs up, so the server has to.
    agent: new Agent({ keepAlive: true }),
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slowLogin, 'continue');

  const ended = server.stop('SIGTERM');
  const isServing = () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isServing, { timeout: 20_000 }).toBe(false);
  slowLogin.end(JSON.stringify({ login: 'ninguem', password: 'nenhuma' }));
  const [reply] = await once(slowLogin, 'response');
  expect(reply.resume().statusCode).toBe(401);

  const { code, output } = await ended;
  expect(code).toBe(0);
  for (const line of output.trim().split('\n')) expect(JSON.parse(line)).toHaveProperty('level');
});
