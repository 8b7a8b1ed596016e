import { get } from 'node:http';
import { gunzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { countWaitingForLocks } from '../support/locks';
import { correctNrText, nrItem, publishNrText } from '../support/nrTexts';
import { test } from '../support/nrTest';

const textOf = (number, wording = 'Texto de exemplo.') =>
  `<h1>NR ${number}</h1>\n${nrItem(`${number}.1.1`, wording)}`;

const newestOf = (nrs, since = 0) => Math.max(since, ...nrs.map(({ version }) => version));

test('the catalogue lists all 38 NRs in order, each as a summary', async ({ server }) => {
  const { body: nrs } = await server.get('/nrs?body=false');
  expect(nrs.map(({ id }) => id)).toEqual(Array.from({ length: 38 }, (_, n) => `NR-${n + 1}`));
  expect(nrs.filter(({ revoked }) => revoked).map(({ id }) => id)).toEqual(['NR-2', 'NR-27']);
  expect(nrs.filter((nr) => nr.official || nr.changes.length > 0 || 'bodyMarkup' in nr)).toEqual(
    [],
  );
  expect((await server.get('/nrs/NR-35')).body).toEqual({
    ...nrs[34],
    title: 'Trabalho em Altura',
    bodyMarkup: expect.stringMatching(/Para que serve.*A quem se aplica.*<li>35\.1 Objetivo/s),
  });
});

test('bad addresses and parameters get a 4xx', async ({ server }) => {
  const statusOf = async (path) => (await server.get(path)).status;
  for (const path of ['/NR-06', '/%00', '?since=x', '?since=-1', '?since=1e30', '?body=no']) {
    expect(await statusOf(`/nrs${path}`), path).toBe(400);
  }
  expect(await statusOf('/nrs/NR-99')).toBe(404);
  expect((await server.get('/nrs?since=99999999999')).body).toEqual([]);
});

test('`since` gives what went live after it, the same compressed or not', async ({ server }) => {
  const baseline = newestOf((await server.get('/nrs')).body);
  await publishNrText(server, 'NR-35', textOf(35, 'Proteção ≥ 2 m. '.repeat(9000)));
  await publishNrText(server, 'NR-6', textOf(6));

  for (const [since, count] of [
    [0, 38],
    [baseline, 2],
    [baseline + 1, 1],
    [baseline + 2, 0],
  ]) {
    const url = `/nrs?since=${since}`;
    const { body, headers } = await server.get(url);
    expect(body).toHaveLength(count);
    const gzipped = await server.app.inject({ url, headers: { 'accept-encoding': 'gzip' } });
    expect(JSON.parse(gunzipSync(gzipped.rawPayload))).toEqual(body);
    expect((await server.get(url, { 'if-none-match': headers.etag })).status).toBe(304);
  }
  expect((await server.get(`/nrs?since=${baseline + 1}`)).body).toEqual([
    (await server.get('/nrs/NR-6')).body,
  ]);
  expect((await server.get(`/nrs?since=${baseline}&body=false`)).body).toMatchObject([
    { id: 'NR-6' },
    { id: 'NR-35' },
  ]);
});

test('`since` misses nothing when a later publication overtakes a slow one', async ({ server }) => {
  const { db } = server.context;
  let since = newestOf((await server.get('/nrs')).body);
  const seen = [];
  async function sync() {
    const { body } = await server.get(`/nrs?since=${since}`);
    seen.push(...body.map(({ id }) => id));
    since = newestOf(body, since);
  }
  const isAnyoneWaiting = async () => (await countWaitingForLocks(server)) > 0;

  let quick;
  await db.transaction(async (slow) => {
    await publishNrText({ ...server, context: { ...server.context, db: slow } }, 'NR-6', textOf(6));
    let committed = false;
    quick = publishNrText(server, 'NR-35', textOf(35)).then(() => (committed = true));
    await expect.poll(async () => committed || isAnyoneWaiting(), { timeout: 30_000 }).toBe(true);
    await sync();
  });
  await quick;
  await sync();
  expect(seen).toEqual(['NR-6', 'NR-35']);
});

test('a sync with no change is one 304 under 1 kB, both ways', async ({ server }) => {
  const url = `${await server.app.listen({ host: '127.0.0.1', port: 0 })}/nrs?body=false`;
  const { etag } = (await server.get('/nrs?body=false')).headers;
  const headers = { 'if-none-match': etag, accept: 'application/json', 'accept-encoding': 'gzip' };
  const { statusCode, socket } = await new Promise((done) =>
    get(url, { headers, agent: false }, done),
  );
  expect(statusCode).toBe(304);
  expect(socket.bytesRead + socket.bytesWritten).toBeLessThan(1000);

  await correctNrText(server, 'NR-6', textOf(6));
  expect((await server.get('/nrs?body=false', { 'if-none-match': etag })).status).toBe(200);
});

test('the hash tells two texts apart when a version number is used again', async ({ server }) => {
  await publishNrText(server, 'NR-6', textOf(6));
  const { body: lost } = await server.get('/nrs/NR-6');
  await server.context.db.execute(`select setval('nr_versions', ${lost.version - 1})`);
  await correctNrText(server, 'NR-6', textOf(6, 'Outro texto.'));

  const { body: restored } = await server.get('/nrs/NR-6');
  expect(restored.version).toBe(lost.version);
  expect(restored.bodyHash).not.toBe(lost.bodyHash);
});
