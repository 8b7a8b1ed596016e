import { expect } from 'vitest';
import { addTalkSamples } from '../../../dev/server/samples/talkSamples';
import { listTalks } from '../../services/talks/talks';
import { test } from '../support/apiTest';
import { addPoll, playWeek, vote } from '../support/polls';

const BOOKING = {
  speaker: 'Palestrante de exemplo',
  startsAt: '2027-01-08T22:00:00.000Z',
  durationMinutes: 90,
  streamUrl: 'https://example.org/ao-vivo',
};
const RECORDING = 'https://example.org/gravacao';

const talksOf = async (server) => (await server.get('/talks')).body;

test('January’s five weeks choose February’s talk as the last Sunday ends', async ({ server }) => {
  await playWeek(server, '2026-12-28', { A: 10, B: 9 });
  await playWeek(server, '2027-01-04', { A: 2, B: 20 });
  await playWeek(server, '2027-01-11', { A: 0, B: 0 });
  await playWeek(server, '2027-01-18', { A: 5, B: 5 });
  await playWeek(server, '2027-01-25', { A: 1, B: 3 });
  server.setTime('2027-02-01T02:59:59.999Z');
  expect(await talksOf(server)).toEqual([]);
  expect((await server.get('/polls/standings')).body).toMatchObject([
    { theme: 'A', wins: 2, votes: 17 },
    { theme: 'B', wins: 1, votes: 34 },
  ]);

  // Unlike `setTime`, this leaves the cached reply in place.
  server.context.clock().setTime(Date.parse('2027-02-01T03:00:00Z'));

  const contenders = [
    { theme: 'B', wins: 2, votes: 37 },
    { theme: 'A', wins: 2, votes: 18 },
  ];
  expect(await talksOf(server)).toMatchObject([
    { month: '2027-02', theme: 'B', decidedBy: 'votes', status: 'unscheduled', contenders },
  ]);
  expect((await server.get('/polls/standings?month=2027-01')).body).toMatchObject(contenders);
  const winners = (await server.get('/polls?month=2027-01')).body.map(
    ({ options, winnerOptionId }) => options.find(({ id }) => id === winnerOptionId)?.theme,
  );
  expect(winners).toEqual(['A', 'B', undefined, 'A', 'B']);
});

test('a month whose last weeks had no poll still waits for its last Sunday', async ({ server }) => {
  await playWeek(server, '2026-12-07', { A: 0, B: 1 });

  server.setTime('2026-12-28T02:59:59Z');
  expect(await talksOf(server)).toEqual([]);
  server.setTime('2026-12-28T03:00:00Z');
  expect(await talksOf(server)).toMatchObject([{ month: '2027-01', theme: 'B' }]);
});

test('after days of downtime, many first requests settle the month once', async ({ server }) => {
  const poll = await playWeek(server, '2027-01-25', { A: 1, B: 2 });
  server.setTime('2027-02-02T12:00:00Z');

  const [late, ...reads] = await Promise.all([
    vote(server, poll, 0),
    ...Array.from({ length: 8 }, () => listTalks(server.context)),
  ]);

  expect([late.status, late.body.poll.winnerOptionId]).toEqual([410, poll.options[1].id]);
  expect(reads[0]).toMatchObject([{ month: '2027-02', theme: 'B' }]);
  expect(reads).toEqual(Array(8).fill(reads[0]));
});

test('the editor chooses only in a month that had no winner', async ({ server }) => {
  await playWeek(server, '2026-11-02', { A: 1, B: 0 });
  await playWeek(server, '2026-12-07', { A: 0, B: 0 });
  server.setTime('2026-12-28T03:00:00Z');
  const editor = await server.editor();
  const choose = (month) => editor.post('/talks', { month, theme: 'Quedas' });
  const replace = (talk) => editor.put(`/talks/${talk.id}`, { ...talk, theme: 'Calor' });

  expect((await choose('2026-12')).body.code).toBe('duplicate');
  expect((await choose('2027-02')).body.code).toBe('not_allowed');
  expect((await choose('2027-01')).status).toBe(201);

  const [chosen, voted] = (await editor.get('/talks')).body;
  expect((await replace(chosen)).status).toBe(200);
  expect((await replace(voted)).body.code).toBe('not_allowed');
  expect(await talksOf(server)).toMatchObject([
    { month: '2027-01', theme: 'Calor', decidedBy: 'editor' },
    { month: '2026-12', theme: 'A', decidedBy: 'wins' },
  ]);
});

test('a talk’s state, its link and the editor’s tasks follow the clock', async ({ server }) => {
  const editor = await server.editor();
  async function expectNow(status, link, ...lacks) {
    const tasks = (await editor.get('/tasks')).body.filter(({ area }) => area === 'talks');
    const [talk] = await talksOf(server);
    expect([talk?.status, talk?.link]).toEqual([status, link]);
    expect(tasks.map(({ message }) => message)).toEqual(
      lacks.map((lack) => `A palestra de janeiro de 2027 está ${lack}.`),
    );
  }

  await expectNow(undefined, undefined, 'sem tema');
  const talk = (await editor.post('/talks', { month: '2027-01', theme: 'Quedas' })).body;
  await expectNow('unscheduled', null, 'sem palestrante e sem data');
  const booked = (await editor.put(`/talks/${talk.id}`, { ...talk, ...BOOKING })).body;
  server.setTime('2027-01-08T21:59:59Z');
  await expectNow('scheduled', BOOKING.streamUrl);
  server.setTime('2027-01-08T22:00:00Z');
  await expectNow('live', BOOKING.streamUrl);
  server.setTime('2027-01-08T23:29:59Z');
  await expectNow('live', BOOKING.streamUrl);
  server.setTime('2027-01-08T23:30:00Z');
  await expectNow('awaiting_recording', null, 'sem gravação');
  await editor.put(`/talks/${talk.id}`, { ...booked, recordingUrl: RECORDING });
  await expectNow('recorded', RECORDING);
});

test('the editor is asked for this week’s poll and the next', async ({ server }) => {
  const editor = await server.editor();
  const tasks = async () =>
    (await editor.get('/tasks')).body.filter(({ area }) => area === 'polls');

  expect(await tasks()).toHaveLength(2);
  await addPoll(server, '2027-01-04');
  expect(await tasks()).toMatchObject([
    { message: 'Não há enquete para a próxima semana (11/01 a 17/01).' },
  ]);
  await addPoll(server, '2027-01-11');
  expect(await tasks()).toEqual([]);
});

test('a bad or outdated booking changes nothing', async ({ server }) => {
  const editor = await server.editor();
  const first = (await editor.post('/talks', { month: '2027-01', theme: 'Quedas' })).body;
  const talk = (await editor.put(`/talks/${first.id}`, { ...first, ...BOOKING })).body;

  for (const [change, code] of [
    [{ streamUrl: 'javascript:alert(1)' }, 'invalid_request'],
    [{ recordingUrl: 'example.org/gravacao' }, 'invalid_request'],
    [{ startsAt: '2027-01-01T02:59:00Z' }, 'invalid_request'],
    [{ startsAt: '18/01/2027' }, 'invalid_request'],
    [{ startsAt: null, recordingUrl: RECORDING }, 'invalid_request'],
    [{ durationMinutes: 0 }, 'invalid_request'],
    [{ month: '2027-02', startsAt: null }, 'not_allowed'],
    [{ revision: first.revision, speaker: 'Outra pessoa' }, 'edit_conflict'],
  ]) {
    const { body } = await editor.put(`/talks/${talk.id}`, { ...talk, ...change });
    expect(body.code, JSON.stringify(change)).toBe(code);
  }
  expect((await editor.get('/talks')).body).toEqual([talk]);
});

test('the samples fill three months, and later starts only top them up', async ({ server }) => {
  await addTalkSamples(server.context);
  const talks = await talksOf(server);
  expect(talks.map(({ month, status }) => `${month} ${status}`)).toEqual([
    '2027-01 scheduled',
    '2026-12 recorded',
    '2026-11 recorded',
  ]);
  const december = (await server.get('/polls?month=2026-12')).body;

  server.setTime('2027-02-27T12:00:00Z');
  await addTalkSamples(server.context);

  expect((await server.get('/polls/current')).body).toMatchObject({
    weekStart: '2027-02-22',
    status: 'open',
  });
  expect((await server.get('/polls?month=2026-12')).body).toEqual(december);
  expect((await talksOf(server)).slice(2)).toEqual(talks.slice(1));
});
