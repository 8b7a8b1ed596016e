import { expect, test } from 'vitest';
import { administer } from '../../../dev/server/devDatabase';
import { isConnectionFailure } from '../../data/databaseErrors';
import { createPoll } from '../../services/talks/pollPlanning';
import { addPoll, countsOf, vote } from '../support/polls';
import { startTestServer } from '../support/testServer';

const VOTERS = 16;
const PATIENTLY = { timeout: 30_000 };

async function dropConnections(url) {
  await administer(url, (name) => `alter database ${name} allow_connections false`);
  await administer(
    url,
    (name) =>
      `select pg_terminate_backend(pid) from pg_stat_activity where '"' || datname || '"' = '${name}'`,
  );
}

test('when PostgreSQL drops its connections under load: 503s, recovery, and no vote lost', async ({
  onTestFinished,
}) => {
  const server = await startTestServer({
    environment: { LOG_LEVEL: 'silent', WRITE_RATE_LIMIT: '10000000' },
  });
  onTestFinished(server.stop);
  const poll = await addPoll(server, '2027-01-04');

  const answers = [];
  const answered = (status) => answers.filter((answer) => answer.status === status);
  let voting = true;
  const voters = Array.from({ length: VOTERS }, async () => {
    while (voting) {
      const installationId = crypto.randomUUID();
      answers.push({ installationId, ...(await vote(server, poll, 0, installationId)) });
    }
  });
  onTestFinished(() => void (voting = false));

  await expect.poll(() => answered(201).length, PATIENTLY).toBeGreaterThan(100);
  await dropConnections(server.databaseUrl);
  await expect.poll(() => answered(503).length, PATIENTLY).toBeGreaterThan(50);
  for (const path of ['/health', '/polls/current', '/checklists', '/nrs', '/news']) {
    expect((await server.get(path)).body.code).toBe('database_unavailable');
  }

  const countedBefore = answered(201).length;
  await administer(server.databaseUrl, (name) => `alter database ${name} allow_connections true`);
  await expect.poll(() => answered(201).length, PATIENTLY).toBeGreaterThan(countedBefore + 100);
  voting = false;
  await Promise.all(voters);
  expect(answered(201).length + answered(503).length).toBe(answers.length);

  const retry = ({ installationId }) => vote(server, poll, 0, installationId);
  for (const { status } of await Promise.all(answered(201).map(retry))) expect(status).toBe(409);
  await Promise.all(answered(503).map(retry));
  expect(countsOf((await server.get('/polls/current')).body)).toEqual([answers.length, 0]);
});

test('connections that die as a transaction begins do not use up the pool', async ({
  onTestFinished,
}) => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const pool = server.context.db.$client;
  const plan = () => createPoll(server.context, { weekStart: '2027-01-04', themes: ['A', 'B'] });

  for (let cut = 0; cut < pool.options.max; cut++) {
    pool.once('acquire', (client) => client.connection.stream.destroy());
    await expect(plan()).rejects.toSatisfy(isConnectionFailure);
  }
  expect((await server.get('/health')).status).toBe(200);
  expect(await plan()).toMatchObject({ status: 'open' });
});

test('a database that takes a query and never answers is unhealthy', async ({ onTestFinished }) => {
  const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
  onTestFinished(server.stop);
  server.context.db.$client.query = () => new Promise(() => {});
  expect((await server.get('/health')).status).toBe(503);
});
