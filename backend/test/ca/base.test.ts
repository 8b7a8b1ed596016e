import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import iconv from 'iconv-lite';
import { expect } from 'vitest';
import { addCaSamples } from '../../../dev/server/samples/caSamples';
import { importCaExport } from '../../services/ca/importing';
import { test } from '../support/apiTest';
import { caRow, caRows, FORMS, importCas, PACKINGS, withFile } from '../support/caExports';
import { manage } from '../support/processes';

const { OFFICIAL_DATA_DIR } = process.env;

const lookUp = async (server, number) => (await server.get(`/ca/${number}`)).body;

async function upload(server, bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'export');
  return (await server.editor()).post('/ca-imports', form);
}

test('an empty store is unavailable, and only a loaded one says "not found"', async ({
  server,
}) => {
  expect(await server.get('/ca/1')).toMatchObject({
    status: 503,
    body: { code: 'ca_base_unavailable' },
  });
  await importCas(server, [caRow(498)]);
  expect(await server.get('/ca/1')).toMatchObject({
    status: 404,
    body: { message: 'CA não encontrado' },
  });
  expect(await lookUp(server, '%200000498%20')).toEqual({
    number: '498',
    status: 'valid',
    validUntil: '2029-12-31',
    equipment: 'ÓCULOS DE EXEMPLO',
    manufacturer: 'FÁBRICA DE EXEMPLO LTDA',
    approvedFor: 'PROTEÇÃO DOS OLHOS CONTRA IMPACTOS.',
    restriction: '',
    reference: 'EX-1',
    description: 'Armação de náilon; visor “incolor” – amostra.',
    remarks: '',
    dataDate: '2027-01-07',
  });
  for (const number of ['12a4', '1234567', '-1', '4%2098', '%00']) {
    expect((await server.get(`/ca/${number}`)).status).toBe(400);
  }
});

test('a CA is valid through its date in Brasília, and other statuses stay', async ({ server }) => {
  const validUntil = '07/01/2027';
  await importCas(server, [
    caRow(1, { validUntil }),
    caRow(2, { validUntil, status: 'CANCELADO' }),
    caRow(3, { validUntil, status: 'SUSPENSO' }),
    caRow(4, { validUntil: '' }),
  ]);
  const statusesAt = (instant) => {
    server.setTime(instant);
    return Promise.all([1, 2, 3, 4].map(async (number) => (await lookUp(server, number)).status));
  };
  expect(await statusesAt('2027-01-08T02:59:59Z')).toEqual([
    'valid',
    'cancelled',
    'suspended',
    'valid',
  ]);
  expect(await statusesAt('2027-01-08T03:00:00Z')).toEqual([
    'expired',
    'cancelled',
    'suspended',
    'valid',
  ]);
});

test('lookups that arrive together each get their own answer', async ({ server }) => {
  await importCas(server, caRows(5));
  const answers = await Promise.all([1, 1, 9, 2, 3, 9, 5].map((number) => lookUp(server, number)));
  expect(answers.map(({ number, code }) => number ?? code).join()).toBe(
    '1,1,not_found,2,3,not_found,5',
  );
});

test('an upload replaces the base at once; a cut or small one changes nothing', async ({
  server,
}) => {
  await importCas(server, caRows(2000, { reference: 'antiga' }));
  const rows = caRows(2000, { reference: 'nova' });
  expect(await upload(server, FORMS.older(rows).subarray(0, -200))).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('linha 2000') },
  });
  await expect(importCas(server, rows.slice(0, 999))).rejects.toThrow(/999 CAs, menos da metade/);
  expect((await (await server.editor()).post('/ca-imports', {})).status).toBe(400);
  for (const number of [1, 2000]) expect((await lookUp(server, number)).reference).toBe('antiga');

  const { body } = await upload(server, PACKINGS.gzipThenHtml(FORMS.portal(rows.slice(0, 1000))));
  expect(body).toMatchObject({ rowsRead: 1000, casStored: 1000, casRemoved: 1000, rowsRefused: 0 });
  expect((await lookUp(server, 1)).reference).toBe('nova');
  expect((await lookUp(server, 2000)).code).toBe('not_found');
});

test('lookups answer from the old base until an import commits', async ({ server }) => {
  await importCas(server, caRows(3, { reference: 'antiga' }));
  await server.context.db.transaction(async (db) => {
    await importCas({ ...server, context: { ...server.context, db } }, caRows(2));
    for (const number of [1, 3]) expect((await lookUp(server, number)).reference).toBe('antiga');
  });
  server.clearCache();
  expect((await lookUp(server, 1)).reference).toBe('EX-1');
});

test('two imports at once take turns, and leave one whole file', async ({ server }) => {
  const reports = await Promise.all([
    importCas(server, caRows(2000, { reference: 'primeira' })),
    importCas(server, caRows(3000, { reference: 'segunda' }).slice(1000)),
  ]);
  expect(reports.map(({ casRemoved }) => casRemoved).sort()).toEqual([0, 1000]);
  const editor = await server.editor();
  const totalOf = async (search) => (await editor.get(`/ca?search=${search}`)).body.total;
  expect([await totalOf('primeira'), await totalOf('segunda')].sort()).toEqual([0, 2000]);
});

test('a running server serves what the command imports, with no message', async ({ server }) => {
  await importCas(server, [caRow(1)]);
  expect((await lookUp(server, 1)).status).toBe('valid');
  const bytes = PACKINGS.zip(FORMS.newer([caRow(1, { status: 'CANCELADO' }), caRow('x')]));
  const run = (path) => manage(server.databaseUrl, ['import-ca', path]);
  expect(await withFile(bytes, run)).toEqual({
    code: 0,
    output: expect.stringContaining('Rows read: 2. CAs stored: 1. Rows refused: 1.\nLine 3: “x”'),
  });
  await expect
    .poll(() => lookUp(server, 1), { timeout: 30_000 })
    .toMatchObject({ status: 'cancelled' });
  expect(await run('absent.zip')).toEqual({ code: 1, output: 'There is no file at absent.zip.\n' });
});

test('editors search the base, and are told when it is missing or old', async ({ server }) => {
  const editor = await server.editor();
  const task = async () => (await editor.get('/tasks')).body.find(({ area }) => area === 'ca');
  const found = async (query) =>
    (await editor.get(`/ca?${query}`)).body.items.map((ca) => ca.number);
  expect((await task()).message).toMatch(/^Importe/);
  expect((await editor.get('/ca-base')).body).toBeNull();

  const expired = { equipment: 'CALÇADO 100% COURO', validUntil: '07/12/2026', status: 'VENCIDO' };
  await importCas(server, [...caRows(21), caRow(100, expired)]);
  expect((await editor.get('/ca-base')).body).toMatchObject({ size: 22, dataDate: '2026-12-08' });
  expect(await found('page=2')).toEqual(['21', '100']);
  expect(await found('search=CA+010')).toEqual(['10']);
  expect(await found('search=fabrica+calcado')).toEqual(['100']);
  expect(await found('search=%25')).toEqual(['100']);

  expect(await task()).toBeUndefined();
  server.setTime('2027-01-08T12:00:00Z');
  expect((await task()).message).toMatch(/08\/12\/2026, têm mais de 30 dias/);
});

test('the samples neither block an import nor replace one', async ({ server }) => {
  await addCaSamples(server.context);
  await addCaSamples(server.context);
  expect((await lookUp(server, 900003)).status).toBe('suspended');
  expect(await importCas(server, [caRow(1)])).toMatchObject({ casStored: 1, casRemoved: 0 });
  await addCaSamples(server.context);
  expect((await lookUp(server, 1)).status).toBe('valid');
  expect((await lookUp(server, 900003)).code).toBe('not_found');
});

test.runIf(OFFICIAL_DATA_DIR)(
  'every CA of the Ministry’s 2016 export is found intact',
  async ({ server }) => {
    const path = join(OFFICIAL_DATA_DIR, 'caepi/caepi-2016-sample.txt');
    expect(await importCaExport(server.context, path)).toMatchObject({
      rowsRead: 2020,
      casStored: 871,
      rowsRefused: 0,
      dataDate: '2016-11-26',
    });

    const wordings = new Map();
    for (const line of iconv.decode(readFileSync(path), 'windows-1252').trim().split('\r\n')) {
      const cells = line.split('|');
      const description = cells.slice(8, -10).join('|');
      const texts = [cells[5], cells[7], description, cells.at(-9), ...cells.slice(-7, -4)];
      wordings.set(cells[0], [...(wordings.get(cells[0]) ?? []), texts.map((text) => text.trim())]);
    }
    expect(wordings.size).toBe(871);
    for (const [number, rows] of wordings) {
      const { manufacturer, equipment, description, reference, ...ca } = await lookUp(
        server,
        number,
      );
      const report = [ca.approvedFor, ca.restriction, ca.remarks];
      expect(rows).toContainEqual([manufacturer, equipment, description, reference, ...report]);
    }
    expect(await lookUp(server, 17098)).toMatchObject({
      validUntil: '2019-10-07',
      status: 'expired',
    });
    expect(await lookUp(server, 36793)).toMatchObject({ validUntil: '2019-09-21' });
    expect(await lookUp(server, 12482)).toMatchObject({ validUntil: null, status: 'valid' });
  },
);
