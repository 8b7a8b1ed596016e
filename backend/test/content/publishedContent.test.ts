import { addDays } from '@prumo/domain/rules/dates';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { startServerProcess } from '../support/processes';
import { publishRecord, servedRecords } from '../support/records';

const served = async (server, resource, field) =>
  (await servedRecords(server, resource)).map((record) => record[field]);

async function publishTalks(server, dates) {
  for (const date of dates) await publishRecord(server, 'daily-talks', { date });
}

test('daily talks run from yesterday’s through the coming week', async ({ server }) => {
  const dates = Array.from({ length: 12 }, (_, days) => addDays('2027-01-05', days));
  await publishTalks(server, dates);
  server.setTime('2027-01-08T02:59:59Z');
  expect(await served(server, 'daily-talks', 'date')).toEqual(dates.slice(1, 10));
  // Midnight in Brasília, while it is still the 7th in Rio Branco.
  server.setTime('2027-01-08T03:00:00Z');
  expect(await served(server, 'daily-talks', 'date')).toEqual(dates.slice(2, 11));
});

test('on a day with no talk, the latest published one is served', async ({ server }) => {
  await publishTalks(server, ['2026-10-01', '2026-11-01', '2027-01-09']);
  await publishRecord(server, 'daily-talks', { date: '2027-01-05', published: false });
  expect(await served(server, 'daily-talks', 'date')).toEqual(['2026-11-01', '2027-01-09']);
});

test('editors are warned when the daily talks run out within a week', async ({ server }) => {
  const editor = await server.editor();
  const warning = async () =>
    (await editor.get('/tasks')).body.find(({ area }) => area === 'daily-talks')?.message;

  await publishTalks(server, ['2027-01-06', '2027-04-28']);
  expect(await warning()).toContain('Os DDS acabaram');
  await publishTalks(server, ['2027-01-13']);
  await publishRecord(server, 'daily-talks', { date: '2027-01-15', published: false });
  expect(await warning()).toContain('Os DDS acabam em 13/01/2027');
  await publishTalks(server, ['2027-01-14']);
  expect(await warning()).toBeUndefined();
});

test('pages neither repeat nor skip records of one date, even after an edit', async ({
  server,
}) => {
  const editor = await server.editor();
  for (const [name, earlier] of [
    ['news', { publishedAt: '2027-01-01T12:00:00Z' }],
    ['vacancies', { postedAt: '2027-01-01' }],
  ]) {
    const oldest = await publishRecord(server, name, earlier);
    const tied = await Promise.all(Array.from({ length: 44 }, () => publishRecord(server, name)));
    const ids = [];
    for (const page of [1, 2, 3, 4]) {
      const { body } = await server.get(`/${name}?page=${page}`);
      expect(body).toMatchObject({ total: 45, page, pageSize: 20 });
      ids.push(...body.items.map(({ id }) => id));
      await editor.put(`/${name}/${tied[page].id}`, { ...tied[page], summary: 'Corrigido.' });
    }
    expect(ids.pop()).toBe(oldest.id);
    expect(ids.sort()).toEqual(tied.map(({ id }) => id).sort());
    for (const page of ['0', '1.5', 'x', '1e30']) {
      expect((await server.get(`/${name}?page=${page}`)).status).toBe(400);
    }
  }
});

test('news waits for its time', async ({ server }) => {
  await publishRecord(server, 'news', { publishedAt: '2027-01-07T12:00:01Z' });
  expect((await server.get('/news')).body).toMatchObject({ items: [], total: 0 });
  server.setTime('2027-01-07T12:00:01Z');
  expect(await served(server, 'news', 'publishedAt')).toEqual(['2027-01-07T12:00:01.000Z']);
});

test('a vacancy shows from its date through its 30th day, in Brasília', async ({ server }) => {
  await publishRecord(server, 'vacancies', { postedAt: '2027-01-10' });
  for (const [instant, total] of [
    ['2027-01-10T02:59:59Z', 0],
    ['2027-01-10T03:00:00Z', 1],
    ['2027-02-10T02:59:59Z', 1],
    ['2027-02-10T03:00:00Z', 0],
  ]) {
    server.setTime(instant);
    const { body } = await server.get('/vacancies');
    expect([body.total, body.items.length], instant).toEqual([total, total]);
  }
});

test('another server process serves a published change within 2 seconds', async ({ server }) => {
  const editor = await server.editor();
  const term = await publishRecord(server, 'terms', { term: 'Antes' });
  const other = await startServerProcess(server.databaseUrl);
  const read = async () => (await (await fetch(`${other.url}/terms`)).json())[0].term;
  try {
    expect(await read()).toBe('Antes');
    await editor.put(`/terms/${term.id}`, { ...term, term: 'Depois' });
    // Only a request sent after the deadline can fail this, so a slow machine cannot.
    const deadline = performance.now() + 2000;
    while (performance.now() < deadline && (await read()) === 'Antes');
    expect(await read()).toBe('Depois');
  } finally {
    await other.stop();
  }
});
