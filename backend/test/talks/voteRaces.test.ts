import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { votes } from '../../data/tables/talks';
import { createBallotBox } from '../../services/talks/ballotBox';
import { currentPoll } from '../../services/talks/polls';
import { test } from '../support/apiTest';
import { queueBehindLock } from '../support/locks';
import { addPoll, countsOf, vote } from '../support/polls';
import { startServerProcess } from '../support/processes';
import { TEST_TIME } from '../support/testServer';

const inLockOrder = (server, actions) =>
  queueBehindLock(server, 'select from polls for update', actions);

/** Reads the poll on a second server, whose clock has already reached Monday. */
const closeElsewhere = ({ context }) =>
  currentPoll({ ...context, clock: () => new Date('2027-01-11T03:00:00Z') });

test('a vote just ahead of the close counts towards the winner', async ({ server }) => {
  const poll = await addPoll(server, '2027-01-04');

  const [reply, closed] = await inLockOrder(server, [
    () => vote(server, poll, 1),
    () => closeElsewhere(server),
  ]);

  expect(reply.status).toBe(201);
  expect([countsOf(closed), closed.winnerOptionId]).toEqual([[0, 1], poll.options[1].id]);
});

test('a vote just behind the close is refused, though its server’s clock lags', async ({
  server,
}) => {
  const poll = await addPoll(server, '2027-01-04');

  const [closed, reply] = await inLockOrder(server, [
    () => closeElsewhere(server),
    () => vote(server, poll, 1),
  ]);

  expect([reply.status, closed.winnerOptionId]).toEqual([410, null]);
  expect(await server.context.db.$count(votes)).toBe(0);
});

test.for([
  ['vote', 'removal', [201, 409], [0, 0, 1]],
  ['removal', 'vote', [200, 400], [0, 0]],
])(
  'a %s just ahead of an option’s %s stands',
  async ([first, second, statuses, counts], { server }) => {
    const poll = await addPoll(server, '2027-01-04', ['A', 'B', 'C']);
    const editor = await server.editor();
    const actions = {
      vote: () => vote(server, poll, 2),
      removal: () =>
        editor.put(`/polls/${poll.id}`, { ...poll, options: poll.options.slice(0, 2) }),
    };

    const replies = await inLockOrder(server, [actions[first], actions[second]]);

    expect(replies.map(({ status }) => status)).toEqual(statuses);
    expect(countsOf(await currentPoll(server.context))).toEqual(counts);
  },
);

test('votes that queue on different servers all add to one count', async ({ server }) => {
  const poll = await addPoll(server, '2027-01-04');
  const voteOnNewServer = () =>
    createBallotBox(server.context)(poll.id, {
      installationId: randomUUID(),
      optionId: poll.options[0].id,
    });

  const replies = await inLockOrder(server, Array(3).fill(voteOnNewServer));

  expect(replies.map(({ options }) => options[0].votes).sort()).toEqual([1, 2, 3]);
  expect(countsOf(await currentPoll(server.context))).toEqual([3, 0]);
});

// The release entry reads the system clock. Node holds it still, so no week can end mid-test.
const STILL_CLOCK = `import { mock } from 'node:test'; mock.timers.enable({ apis: ['Date'], now: ${Date.parse(TEST_TIME)} });`;

test('of 2,000 votes on two processes, one killed midway, each 201 counts once', async ({
  server,
}) => {
  const poll = await addPoll(server, '2027-01-04', ['A', 'B', 'C']);
  const environment = {
    WRITE_RATE_LIMIT: '100000',
    NODE_OPTIONS: `--import data:text/javascript,${encodeURIComponent(STILL_CLOCK)}`,
  };
  const processes = await Promise.all(
    [0, 1].map(async () => {
      const started = await startServerProcess(server.databaseUrl, environment);
      onTestFinished(() => started.stop('SIGKILL'));
      return started;
    }),
  );
  const [survivor, doomed] = processes;
  const send = ({ url }, ballot) =>
    fetch(`${url}/polls/${poll.id}/votes`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(ballot),
    }).then(
      (reply) => reply.status,
      () => 'unanswered',
    );

  // Each installation votes on both processes at once, for different options.
  const installations = Array.from({ length: 1000 }, () => randomUUID());
  const queue = installations.flatMap((id) => [id, id]).entries();
  const sent = [];
  async function sendUntilDone() {
    for (const [index, installationId] of queue) {
      const ballot = { installationId, optionId: poll.options[index % 3].id };
      const status = await send(processes[index % 2], ballot);
      if (sent.push({ ballot, status }) === 1000) void doomed.stop('SIGKILL');
    }
  }
  await Promise.all(Array.from({ length: 200 }, sendUntilDone));

  const answered = (status) =>
    sent.filter((one) => one.status === status).map(({ ballot }) => ballot);
  expect(new Set(sent.map(({ status }) => status))).toEqual(new Set([201, 409, 'unanswered']));
  expect(await send(survivor, answered('unanswered')[0])).toBe(409);

  const stored = await server.context.db.select().from(votes);
  const choices = new Map(stored.map((row) => [row.installationId, row.optionId]));
  const accepted = answered(201);
  expect(stored).toHaveLength(1000);
  expect(new Set(accepted.map(({ installationId }) => installationId)).size).toBe(accepted.length);
  expect(
    accepted.filter((ballot) => choices.get(ballot.installationId) !== ballot.optionId),
  ).toEqual([]);
  expect(countsOf(await currentPoll(server.context))).toEqual(
    poll.options.map(({ id }) => stored.filter(({ optionId }) => optionId === id).length),
  );
});
