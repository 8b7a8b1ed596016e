import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test as plainTest } from 'vitest';
import { test } from '../support/apiTest';
import { addPoll, addVotes, countsOf, vote } from '../support/polls';
import { startTestServer } from '../support/testServer';

const current = async (server) => (await server.get('/polls/current')).body;

test('a vote is answered with the poll, and a reread shows it at once', async ({ server }) => {
  expect((await server.get('/polls/current')).status).toBe(404);
  const poll = await addPoll(server, '2027-01-04', ['A', { theme: 'B', description: 'Sobre B' }]);
  expect(countsOf(await current(server))).toEqual([0, 0]);

  const { status, body } = await vote(server, poll, 1);

  expect(status).toBe(201);
  expect(body).toEqual({
    id: poll.id,
    weekStart: '2027-01-04',
    status: 'open',
    closesAt: '2027-01-11T03:00:00.000Z',
    winnerOptionId: null,
    options: [
      { ...poll.options[0], theme: 'A', description: '', votes: 0 },
      { ...poll.options[1], theme: 'B', description: 'Sobre B', votes: 1 },
    ],
  });
  expect(await current(server)).toEqual(body);
});

test('a repeat gets the results and the choice that was counted', async ({ server }) => {
  const poll = await addPoll(server, '2027-01-04');
  const installation = randomUUID();
  expect((await vote(server, poll, 0, installation.toUpperCase())).status).toBe(201);

  for (const time of ['2027-01-07T12:00:00Z', '2027-01-11T03:00:05Z']) {
    server.setTime(time);
    const { status, body } = await vote(server, poll, 1, installation);
    expect(status).toBe(409);
    expect(body).toMatchObject({ code: 'already_voted', optionId: poll.options[0].id });
    expect(countsOf(body.poll)).toEqual([1, 0]);
  }
});

test('of the votes that one installation sends at once, one counts', async ({ server }) => {
  const poll = await addPoll(server, '2027-01-04');
  const installation = randomUUID();
  const choices = [0, 1, 0, 1];

  const replies = await Promise.all(
    choices.map((index) => vote(server, poll, index, installation)),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  const counted = choices[replies.findIndex(({ status }) => status === 201)];
  expect(countsOf(await current(server))).toEqual([1 - counted, counted]);
  for (const { body } of replies.filter(({ status }) => status === 409)) {
    expect(body.optionId).toBe(poll.options[counted].id);
  }
});

test('a poll takes votes through Sunday 23:59:59 in Brasília', async ({ server }) => {
  const poll = await addPoll(server, '2027-01-04');

  server.setTime('2027-01-11T02:59:59.999Z');
  expect((await vote(server, poll, 1)).status).toBe(201);
  server.setTime('2027-01-11T03:00:00Z');
  const { status, body } = await vote(server, poll, 0);

  expect([status, body.code]).toEqual([410, 'poll_closed']);
  expect(body.poll).toMatchObject({ status: 'closed', winnerOptionId: poll.options[1].id });
  expect(countsOf(body.poll)).toEqual([0, 1]);
  expect(await current(server)).toEqual(body.poll);
});

test('a poll is hidden until Monday 00:00 in Brasília', async ({ server }) => {
  const poll = await addPoll(server, '2027-01-11');

  server.setTime('2027-01-11T02:59:59Z');
  expect((await server.get('/polls/current')).status).toBe(404);
  expect((await server.get(`/polls/${poll.id}`)).status).toBe(404);
  expect((await server.get('/polls?month=2027-01')).body).toEqual([]);
  expect((await server.get('/polls/months')).body).toEqual([]);
  expect((await vote(server, poll, 0)).status).toBe(404);

  server.setTime('2027-01-11T03:00:00Z');
  expect((await server.get('/polls')).body).toMatchObject([{ id: poll.id, status: 'open' }]);
  expect(countsOf((await vote(server, poll, 0)).body)).toEqual([1, 0]);
});

test('a bad vote is refused, and spoils none that arrive with it', async ({ server }) => {
  const poll = await addPoll(server, '2027-01-04');
  const other = await addPoll(server, '2027-01-11');
  const installation = randomUUID();

  const replies = await Promise.all([
    vote(server, { ...other, id: poll.id }, 0, installation),
    vote(server, poll, 0, 'not an id'),
    vote(server, { ...poll, id: randomUUID() }, 0),
    server.post(`/polls/${poll.id}/votes`, {}),
    vote(server, poll, 1, installation),
  ]);

  expect(replies.map(({ status }) => status)).toEqual([400, 400, 404, 400, 201]);
  expect(replies[0].body.code).toBe('invalid_option');
  expect(countsOf(await current(server))).toEqual([0, 1]);
});

plainTest('one address may send only WRITE_RATE_LIMIT votes a minute', async () => {
  const server = await startTestServer({ environment: { WRITE_RATE_LIMIT: '3' } });
  onTestFinished(server.stop);
  const poll = await addPoll(server, '2027-01-04');
  await addVotes(server, poll, [3]);

  const { status, body } = await vote(server, poll, 0);

  expect([status, body.code]).toEqual([429, 'rate_limited']);
  expect(countsOf(await current(server))).toEqual([3, 0]);
});
