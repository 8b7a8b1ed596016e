import { expect } from 'vitest';
import { TEST_LOGIN } from '../../../dev/server/testLogin';
import { editors } from '../../data/tables/editors';
import { saveEditor } from '../../services/editors';
import { test } from '../support/apiTest';
import { queueBehindLock } from '../support/locks';
import { manage } from '../support/processes';

const logIn = (server, credentials = TEST_LOGIN, headers = {}) =>
  server.post('/admin/api/login', credentials, headers);

/** Every method and address that Fastify has registered under the admin's prefix. */
function adminRoutes(app) {
  const parents = [];
  return app
    .printRoutes({ commonPrefix: false })
    .split('\n')
    .flatMap((line) => {
      const [, indent, segment, methods = ''] = line.match(/^(.*)── (\S+)(?: \((.*)\))?/) ?? [];
      if (!segment) return [];
      parents.splice(Math.floor(indent.length / 4), Infinity, segment);
      const url = parents.join('').replace(/:[^/]+/g, '1');
      return methods
        .split(', ')
        .filter(Boolean)
        .map((method) => ({ method, url }));
    })
    .filter(({ url }) => url.startsWith('/admin/api/') && url !== '/admin/api/login');
}

test('every admin route needs a sign-in, and every write the server’s own origin', async ({
  server,
}) => {
  const { headers } = await server.editor();
  const routes = adminRoutes(server.app);
  expect(routes).toContainEqual({ method: 'POST', url: '/admin/api/password' });

  for (const route of routes) {
    const name = `${route.method} ${route.url}`;
    expect((await server.app.inject(route)).statusCode, name).toBe(401);
    if (['GET', 'HEAD'].includes(route.method)) continue;
    for (const foreign of [{ origin: 'https://elsewhere.example' }, {}]) {
      const reply = await server.app.inject({
        ...route,
        headers: { cookie: headers.cookie, ...foreign },
      });
      expect(reply.statusCode, name).toBe(403);
    }
  }
});

test('a new database has no login until create-editor makes one', async ({ server }) => {
  expect((await logIn(server)).status).toBe(401);

  const weak = await manage(server.databaseUrl, ['create-editor', 'Equipe'], 'curta\n');
  expect(weak).toMatchObject({ code: 1, output: expect.stringContaining('10 to 72') });
  const made = await manage(server.databaseUrl, ['create-editor', 'Equipe'], 'uma senha longa\n');
  expect(made.code).toBe(0);

  const reply = await logIn(server, { login: ' EQUIPE ', password: 'uma senha longa' });
  expect(reply.body).toEqual({ login: 'equipe' });
  expect(reply.headers['set-cookie']).toMatch(/HttpOnly; SameSite=Strict/);
  const [stored] = await server.context.db.select().from(editors);
  expect(stored.passwordHash).toMatch(/^\$2b\$/);
});

test('the cookie is Secure when the admin is reached over TLS', async ({ server }) => {
  await server.editor();
  const reply = await logIn(server, TEST_LOGIN, {
    host: 'prumo.example',
    origin: 'https://prumo.example',
  });
  expect(reply.headers['set-cookie']).toContain('Secure');
});

test('signing out revokes the cookie', async ({ server }) => {
  const editor = await server.editor();
  expect((await editor.post('/logout')).status).toBe(204);
  expect((await editor.get('/me')).status).toBe(401);
});

test('a sign-in lasts seven days', async ({ server }) => {
  const editor = await server.editor();
  server.setTime('2027-01-14T11:59:00Z');
  expect((await editor.get('/me')).status).toBe(200);
  server.setTime('2027-01-14T12:00:00Z');
  expect((await editor.get('/me')).status).toBe(401);
});

test('changing the password needs the current one and revokes earlier cookies', async ({
  server,
}) => {
  const editor = await server.editor();
  const newPassword = 'outra senha longa';
  expect((await editor.post('/password', { currentPassword: 'errada', newPassword })).status).toBe(
    400,
  );

  const changed = await editor.post('/password', {
    currentPassword: TEST_LOGIN.password,
    newPassword,
  });
  expect((await editor.get('/me')).status).toBe(401);
  const cookie = changed.headers['set-cookie'].split(';')[0];
  expect((await editor.get('/me', { cookie })).status).toBe(200);
  expect((await logIn(server)).status).toBe(401);
  expect((await logIn(server, { ...TEST_LOGIN, password: newPassword })).status).toBe(200);
});

test('a sign-in with the old password does not outlive a reset that it races', async ({
  server,
}) => {
  await server.editor();
  const [, late] = await queueBehindLock(server, 'lock table sign_ins in share mode', [
    () => saveEditor(server.context, { ...TEST_LOGIN, password: 'outra senha longa' }),
    () => logIn(server),
  ]);
  expect(late.body.code).toBe('invalid_credentials');
});

test('a login takes eight guesses in five minutes, even all at once', async ({ server }) => {
  await server.editor();
  const guesses = await Promise.all(
    Array.from({ length: 11 }, () => logIn(server, { ...TEST_LOGIN, password: 'palpite' })),
  );
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(3);
  expect((await logIn(server)).body.code).toBe('rate_limited');

  server.setTime('2027-01-07T12:05:00Z');
  expect((await logIn(server)).status).toBe(200);
});
