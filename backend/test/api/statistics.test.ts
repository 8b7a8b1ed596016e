import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import { test } from '../support/apiTest';
import { startServerProcess } from '../support/processes';

const installationId = randomUUID();

test('events are counted by Brasília day, also when they come together', async ({ server }) => {
  const send = (name) => server.post('/events', { installationId, name });
  server.setTime('2027-01-08T02:59:59Z');
  await Promise.all([...Array(30).fill('app_opened'), 'ca_looked_up'].map(send));
  await send('app_opened');
  server.setTime('2027-01-08T03:00:00Z');
  expect(await send('app_opened')).toMatchObject({ status: 204, body: '' });
  expect((await send('site_visited')).status).toBe(400);
  expect((await server.post('/events', { name: 'app_opened' })).status).toBe(400);

  const { body } = await (await server.editor()).get('/events');
  expect(body.slice(0, 3)).toEqual([
    { date: '2027-01-08', counts: { app_opened: 1 } },
    { date: '2027-01-07', counts: { app_opened: 31, ca_looked_up: 1 } },
    { date: '2027-01-06', counts: {} },
  ]);
});

test('events are limited by address apart from votes, and leave no address or id', async ({
  server,
}) => {
  const running = await startServerProcess(server.databaseUrl, {
    WRITE_RATE_LIMIT: '2',
    TRUST_PROXY: 'loopback',
  });
  onTestFinished(() => running.stop());
  async function post(path, body, address = '203.0.113.7') {
    const reply = await fetch(running.url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
      body: JSON.stringify({ installationId, ...body }),
    });
    return reply.status;
  }
  const event = { name: 'nr_opened' };
  expect(await post('/events', event)).toBe(204);
  expect(await post('/events', { name: 'unknown' })).toBe(400);
  expect(await post('/events', event)).toBe(429);
  expect(await post('/events', event, '203.0.113.8')).toBe(204);
  expect(await post(`/polls/${randomUUID()}/votes`, { optionId: randomUUID() })).toBe(404);

  const { output } = await running.stop();
  const { rows } = await server.context.db.execute(
    sql`select schema_to_xml('public', false, false, '') as everything`,
  );
  const kept = output + rows[0].everything;
  expect(kept).toContain('nr_opened');
  expect(kept).not.toContain('203.0.113');
  expect(kept).not.toContain(installationId);
});
