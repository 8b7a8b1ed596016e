import { addDays } from '@prumo/domain/rules/dates';
import { expect } from 'vitest';
import { addFieldworkSamples } from '../../../dev/server/samples/fieldworkSamples';
import { addStudySamples } from '../../../dev/server/samples/studySamples';
import { loadContent } from '../../services/content/loadContent';
import { listPublished } from '../../services/resources/readRecords';
import { test } from '../support/apiTest';
import { manage } from '../support/processes';
import { publishRecord, servedRecords } from '../support/records';

const GOOD_FRIDAYS = [
  '2024-03-29',
  '2025-04-18',
  '2026-04-03',
  '2027-03-26',
  '2028-04-14',
  '2029-03-30',
  '2030-04-19',
  '2031-04-11',
  '2032-03-26',
  '2033-04-15',
  '2034-04-07',
  '2035-03-23',
];
const FIXED_HOLIDAYS = '01-01 04-21 05-01 09-07 10-12 11-02 11-15 11-20 12-25'.split(' ');

const distinct = (records, field) => [...new Set(records.map((record) => record[field]))];

test('the starter content is enough to study and work with', async ({ server }) => {
  await loadContent(server.context);
  const all = (resource) => servedRecords(server, resource);

  const checklistItems = (await all('checklists')).flatMap(({ items }) => items);
  expect(checklistItems.length).toBeGreaterThanOrEqual(450);
  expect(distinct(await all('tips'), 'body').length).toBeGreaterThanOrEqual(210);
  expect(distinct(await all('tips'), 'topic')).toHaveLength(7);
  expect(distinct(await all('terms'), 'term').length).toBeGreaterThanOrEqual(150);
  expect(await all('books')).not.toEqual([]);
  expect(await all('indicators')).not.toEqual([]);
  expect((await all('courses')).map(({ paid, lessons }) => [paid, lessons.length])).toEqual([
    [false, 5],
    [false, 5],
  ]);

  const questions = await all('questions');
  expect(distinct(questions, 'stem').length).toBeGreaterThanOrEqual(100);
  expect(distinct(questions, 'board')).toEqual(['Prumo (autoral)']);
  expect(distinct(questions, 'explanation')).not.toContain('');
  for (const letter of [0, 1, 2, 3]) {
    const answers = questions.filter(({ correctIndex }) => correctIndex === letter);
    expect(answers.length / questions.length).toBeGreaterThan(0.15);
    expect(answers.length / questions.length).toBeLessThan(0.3);
  }

  const holidays = GOOD_FRIDAYS.flatMap((friday) => [
    friday,
    ...FIXED_HOLIDAYS.map((day) => `${friday.slice(0, 4)}-${day}`),
  ]);
  expect(distinct(await all('holidays'), 'date')).toEqual(holidays.sort());
});

test('loading fills the days around an editor’s talks and holidays', async ({ server }) => {
  const talk = await publishRecord(server, 'daily-talks', { date: '2027-01-09' });
  const { date, name } = await publishRecord(server, 'holidays', { date: '2027-12-25' });
  // Still the 7th in Brasília.
  server.setTime('2027-01-08T01:00:00Z');
  await loadContent(server.context);

  const talks = (await listPublished(server.context, 'daily-talks')).reverse();
  expect(distinct(talks, 'date')).toEqual(
    Array.from({ length: 41 }, (_, days) => addDays('2027-01-07', days)),
  );
  expect(talks[0].title).toBe('Um minuto antes de começar');
  expect(talks[2]).toEqual(talk);
  expect(await servedRecords(server, 'holidays')).toContainEqual({ date, name });
});

test('load-content can be repeated, and leaves edits and removals alone', async ({ server }) => {
  const editor = await server.editor();
  const first = await manage(server.databaseUrl, ['load-content']);
  expect(first).toMatchObject({
    code: 0,
    output: expect.stringContaining('daily-talks: 40 added'),
  });

  const [renamed, removed, withdrawn] = (await editor.get('/terms')).body.items;
  await editor.put(`/terms/${renamed.id}`, { ...renamed, term: 'Termo revisto' });
  await editor.delete(`/terms/${removed.id}?revision=1`);
  await editor.put(`/terms/${withdrawn.id}`, { ...withdrawn, published: false });
  const edited = await servedRecords(server, 'terms');
  expect(distinct(edited, 'term')).toContain('Termo revisto');

  const second = await manage(server.databaseUrl, ['load-content']);
  expect(second.code).toBe(0);
  expect(second.output).not.toMatch(/: [1-9]\d* added/);
  server.clearCache();
  expect(await servedRecords(server, 'terms')).toEqual(edited);
});

test('two loads at once store each record once', async ({ server }) => {
  await Promise.all([loadContent(server.context), loadContent(server.context)]);
  const terms = await servedRecords(server, 'terms');
  expect(terms).toHaveLength(distinct(terms, 'term').length);
  expect(await listPublished(server.context, 'daily-talks')).toHaveLength(40);
});

test('the dev samples are fresh at every start, and never doubled', async ({ server }) => {
  for (const today of ['2027-01-07', '2027-01-07', '2027-06-01']) {
    server.setTime(`${today}T12:00:00Z`);
    await addStudySamples(server.context);
    await addFieldworkSamples(server.context);

    expect(await servedRecords(server, 'courses')).toMatchObject([{ paid: true }]);
    expect((await server.get('/vacancies')).body.total).toBe(25);
    expect((await server.get('/news?page=2')).body.items).not.toEqual([]);
    expect((await servedRecords(server, 'news'))[0].publishedAt).toContain(addDays(today, -1));
    expect(distinct(await servedRecords(server, 'daily-talks'), 'date')).toContain(today);
  }
});
