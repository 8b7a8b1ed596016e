import { readFile } from 'node:fs/promises';
import { CSV_MAX_BYTES } from '@prumo/domain/dtos/csvImport';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { terms } from '../../data/tables/study';
import { test } from '../support/apiTest';
import { BANK_HEADER, bankRow, csvFile, EXCEL_ANSI, uploadCsv } from '../support/csvFiles';

const { OFFICIAL_DATA_DIR } = process.env;

const termsFile = (rows, dialect?) => csvFile([['Termo', 'Definição'], ...rows], dialect);
const manyTerms = (length) => Array.from({ length }, (_, n) => [`Termo ${n}`, 'Definição']);
const termCount = (server) => server.context.db.$count(terms);

test('a preview saves nothing, and an import saves drafts unless told to publish', async ({
  server,
}) => {
  const file = termsFile([['EPI', 'Proteção individual']]);
  expect((await uploadCsv(server, 'terms/preview', file)).body.counts.new).toBe(1);
  expect(await termCount(server)).toBe(0);

  expect((await uploadCsv(server, 'terms', file)).body).toEqual({ added: 1 });
  await uploadCsv(server, 'terms', termsFile([['EPC', 'Proteção coletiva']]), { publish: true });
  expect(await termCount(server)).toBe(2);
  expect((await server.get('/terms')).body).toMatchObject([{ term: 'EPC' }]);
});

test('what is already there is named in the preview and left alone', async ({ server }) => {
  const first = [
    ['Proteção', 'Uma definição'],
    ['EPC', 'A original'],
  ];
  await uploadCsv(server, 'terms', termsFile(first), { publish: true });
  const second = [
    ['PROTECAO', 'Uma  definição'],
    ['EPC', 'Outra'],
    ['CAT', 'Nova'],
  ];
  const file = termsFile(second, EXCEL_ANSI);

  const { rows } = (await uploadCsv(server, 'terms/preview', file)).body;
  expect(rows.map(({ status }) => status)).toEqual(['existing', 'differs', 'new']);
  expect((await uploadCsv(server, 'terms', file, { publish: true })).body.added).toBe(1);
  const definitions = (await server.get('/terms')).body.map(({ definition }) => definition);
  expect(definitions).toEqual(['Nova', 'A original', 'Uma definição']);
});

test('imports at the same moment make no duplicates', async ({ server }) => {
  const file = termsFile(manyTerms(1500));
  const replies = await Promise.all([1, 2, 3].map(() => uploadCsv(server, 'terms', file)));
  expect(replies.map(({ body }) => body.added).sort()).toEqual([0, 0, 1500]);
  expect(await termCount(server)).toBe(1500);
});

test('one bad row stops the whole file, and is named by its line', async ({ server }) => {
  const file = termsFile([['EPI', 'Duas\r\nlinhas'], [], ['EPC', '']], EXCEL_ANSI);
  const { status, body } = await uploadCsv(server, 'terms', file);
  expect(status).toBe(422);
  expect(body.message).toBe(
    'Nada foi importado. Linha 5 (4 na planilha): Preencha a coluna “Definição”.',
  );
  expect(await termCount(server)).toBe(0);
});

test('a failure in the last batch undoes the earlier ones', async ({ server }) => {
  await server.context.db.execute(sql`alter table terms alter term type varchar(10)`);
  const file = termsFile([...manyTerms(1200), ['Longo demais para a coluna', 'x']]);
  expect((await uploadCsv(server, 'terms', file)).status).toBe(400);
  expect(await termCount(server)).toBe(0);
});

test('a bank’s file takes a default topic, and loses only its annulled questions', async ({
  server,
}) => {
  const file = csvFile(
    [
      BANK_HEADER,
      bankRow('Assinale a correta.', { explanation: 'Porque sim.' }),
      bankRow('Assinale a correta.', { topic: '', answer: 'd', options: ['1', '2', '3', '4', ''] }),
      bankRow('Esta caiu.', { answer: 'Anulada' }),
    ],
    EXCEL_ANSI,
  );
  expect((await uploadCsv(server, 'questions/preview', file)).body).toMatchObject({
    counts: { new: 2, annulled: 1 },
    withoutTopic: 1,
  });
  const unasked = await uploadCsv(server, 'questions', file);
  expect([unasked.status, unasked.body.message]).toEqual([400, expect.stringMatching(/sem tema/)]);

  await uploadCsv(server, 'questions', file, { defaultTopic: ' Geral ', publish: true });
  expect((await server.get('/quiz')).body).toMatchObject([
    { exam: 'Órgão de exemplo', year: 2024, topic: 'EPI', explanation: 'Porque sim.' },
    { topic: 'Geral', options: ['1', '2', '3', '4'], correctIndex: 3, explanation: '' },
  ]);
});

test('another default topic makes no second copy of a tip', async ({ server }) => {
  const file = 'Título;Texto\nCapacete;Procure trincas.';
  for (const defaultTopic of ['EPI', 'Cabeça']) {
    await uploadCsv(server, 'tips', file, { defaultTopic, publish: true });
  }
  expect((await server.get('/tips')).body).toMatchObject([{ topic: 'EPI', title: 'Capacete' }]);
});

test('a topic in another case or accent joins the one that is there', async ({ server }) => {
  for (const rows of ['Proteção;A;a', 'PROTECAO;B;b\n;C;c']) {
    const options = { defaultTopic: 'proteção', publish: true };
    await uploadCsv(server, 'tips', `Tema;Título;Texto\n${rows}`, options);
  }
  const topics = (await server.get('/tips')).body.map(({ topic }) => topic);
  expect(topics).toEqual(['Proteção', 'Proteção', 'Proteção']);
});

test('more values than one statement can carry are all saved', async ({ server }) => {
  const { body } = await uploadCsv(server, 'terms', termsFile(manyTerms(22_000)));
  expect([body.added, await termCount(server)]).toEqual([22_000, 22_000]);
});

test('10 MB is the most that is read', async ({ server }) => {
  const send = (size) => uploadCsv(server, 'terms/preview', Buffer.alloc(size, ' '));
  expect((await send(CSV_MAX_BYTES)).body.message).toBe('O arquivo está vazio.');
  for (const size of [CSV_MAX_BYTES + 1, 2 * CSV_MAX_BYTES]) {
    const { status, body } = await send(size);
    expect([status, body.message]).toEqual([413, expect.stringContaining('10 MB')]);
  }
});

test('a request with no whole file, or for another kind of record, is refused', async ({
  server,
}) => {
  const editor = await server.editor();
  const multipart = { 'content-type': 'multipart/form-data; boundary=x' };
  const cutShort =
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nTermo;Definição\na;b';
  expect((await editor.post('/csv/terms', {})).status).toBe(400);
  expect((await editor.post('/csv/terms', '--x--\r\n', multipart)).status).toBe(400);
  expect((await editor.post('/csv/terms', cutShort, multipart)).status).toBe(400);
  expect((await uploadCsv(server, 'books', termsFile([['a', 'b']]))).status).toBe(400);
  expect(await termCount(server)).toBe(0);
});

test.runIf(OFFICIAL_DATA_DIR)('a real exam is imported whole, once', async ({ server }) => {
  const file = await readFile(`${OFFICIAL_DATA_DIR}/questions/cesgranrio-caixa-2024.csv`);
  const options = { defaultTopic: 'Segurança do trabalho', publish: true };
  expect((await uploadCsv(server, 'questions', file, options)).body).toEqual({ added: 40 });
  expect((await uploadCsv(server, 'questions', file, options)).body).toEqual({ added: 0 });
  const quiz = (await server.get('/quiz')).body;
  expect(quiz.find(({ stem }) => stem.includes('NR 8'))).toMatchObject({
    board: 'CESGRANRIO',
    exam: 'CAIXA – Engenheiro de Segurança do Trabalho',
    year: 2024,
    stem: expect.stringContaining('\n\n'),
    correctIndex: 1,
    explanation: '',
  });
});
