import { expect } from 'vitest';
import { addNrSamples } from '../../../dev/server/samples/nrSamples';
import { checklistContent } from '../../services/content/checklistContent';
import { loadContent } from '../../services/content/loadContent';
import { makeNrPdf, makePdf, pageBreak } from '../support/nrPdf';
import { test } from '../support/nrTest';
import { nrItem, publishNrText } from '../support/nrTexts';

const PORTARIA_2026 = [['Portaria MTE nº 1.259, de 15 de julho de 2026', '16/07/26']];
const BODY = ['35.1 **Objetivo**', '35.1.1 Veja a Lei nº 1.', '35.1.2 Segundo exemplo.'];

const nrOf = async (server, id = 'NR-35') => (await server.get(`/nrs/${id}`)).body;

test('an upload publishes nothing until the editor does, and only a change alerts', async ({
  server,
  editor,
}) => {
  const summary = await nrOf(server);
  const { body: first } = await editor.upload(await makeNrPdf({ body: BODY }));
  expect(first).toMatchObject({ draft: { nrId: 'NR-35' }, warnings: ['behind_catalogue'] });
  expect(await nrOf(server)).toEqual(summary);

  await editor.publish(first, { kind: 'change', summary: 'Não é um alerta.' });
  const official = await nrOf(server);
  expect(official).toMatchObject({
    official: true,
    title: 'Trabalho em Altura',
    portaria: 'Portaria MTE nº 765, de 15 de maio de 2025',
    updatedAt: '2025-05-16',
    changes: [],
  });
  expect((await editor.publish(first)).status).toBe(404);
  expect((await editor.get('/tasks')).body).toContainEqual({
    area: 'nrs',
    message: 'Importe um PDF mais novo da NR-35: há portaria posterior.',
  });

  const body = [...BODY.with(2, '35.1.2 ~~Segundo~~ exemplo.'), '35.1.3 Terceiro.'];
  const { body: next } = await editor.upload(await makeNrPdf({ body, portarias: PORTARIA_2026 }));
  expect(next.draft.edit.summary).toBe('Incluído 35.1.3; alterado 35.1.2');
  expect((await editor.publish(next, { summary: ' ' })).status).toBe(400);
  await editor.publish(next, { summary: 'Nas palavras do editor.' });
  expect(await nrOf(server)).toMatchObject({
    version: official.version + 1,
    updatedAt: '2026-07-16',
    changes: [{ date: '2027-01-07', summary: 'Nas palavras do editor.' }],
    bodyMarkup: expect.stringContaining('<del>Segundo</del>'),
  });
});

test('the same words make no version, an older file is refused, and a file can be a correction', async ({
  server,
  editor,
}) => {
  const upload = async (body, portarias) => editor.upload(await makeNrPdf({ body, portarias }));
  await editor.publish((await upload(BODY, PORTARIA_2026)).body);
  const before = await nrOf(server);

  const relaid = [BODY[0], '35.1.1 Veja a Lei n.º 1.', pageBreak, BODY[2]];
  expect((await upload(relaid, PORTARIA_2026)).body).toEqual({ unchanged: true, nrId: 'NR-35' });
  expect(await upload(BODY.slice(0, 2))).toMatchObject({
    status: 409,
    body: { message: expect.stringMatching(/16\/05\/2025.*mais antigo.*16\/07\/2026/) },
  });
  expect(await nrOf(server)).toEqual(before);

  const { body: mended } = await upload(BODY.with(2, '35.1.2 Outro.'), PORTARIA_2026);
  await editor.publish(mended, { kind: 'correction' });
  expect(await nrOf(server)).toMatchObject({ version: before.version + 1, changes: [] });
});

test('a replaced text does not come back unasked under the same header', async ({ server }) => {
  await publishNrText(server, 'NR-35', nrItem('35.1.1', 'Antes.'));
  await publishNrText(server, 'NR-35', nrItem('35.1.1', 'Depois.'));
  await expect(publishNrText(server, 'NR-35', nrItem('35.1.1', 'Antes.'))).rejects.toThrow(
    'já foi substituído',
  );
  expect(await nrOf(server)).toMatchObject({ updatedAt: '2027-01-07', changes: [{}] });
});

test('an upload is not published over what changed since it was compared', async ({
  server,
  editor,
}) => {
  const { body: upload } = await editor.upload(await makeNrPdf());
  await publishNrText(server, 'NR-35', nrItem('35.1.1', 'De outra pessoa.'));
  expect((await editor.publish(upload)).body.code).toBe('edit_conflict');
  expect((await nrOf(server)).bodyMarkup).toContain('De outra pessoa.');
});

test('a wrong, damaged or oversized file is refused with its cause', async ({ server, editor }) => {
  const before = (await server.get('/nrs')).body;
  for (const [bytes, status, cause] of [
    [await makePdf((pdf) => pdf.text('Nota fiscal')), 422, 'não parece ser uma NR'],
    [await makeNrPdf({ number: 0 }), 422, 'não parece ser uma NR'],
    [(await makeNrPdf()).subarray(0, 1500), 422, 'danificado'],
    [Buffer.alloc(30 * 1024 * 1024 + 1), 413, '30 MB'],
  ]) {
    const refusal = { status, body: { message: expect.stringContaining(cause) } };
    expect(await editor.upload(bytes)).toMatchObject(refusal);
  }
  const cutShort = ['--x\r\nbroken', { 'content-type': 'multipart/form-data; boundary=x' }];
  for (const request of [[], [{ file: 'x' }], cutShort]) {
    expect((await editor.post('/nr-uploads', ...request)).status).toBe(400);
  }
  expect((await server.get('/nrs')).body).toEqual(before);
});

test('an NR that the catalogue lacks is added from its file', async ({ server, editor }) => {
  const title = 'NORMA DE EXEMPLO PARA OS TESTES - NET';
  await editor.publish((await editor.upload(await makeNrPdf({ number: 39, title }))).body);
  expect((await server.get('/nrs')).body.at(-1)).toMatchObject({
    id: 'NR-39',
    title: 'Norma de Exemplo para os Testes - NET',
    official: true,
    changes: [],
  });
});

test('a text gets a recorded address only if that address holds it', async ({ server }) => {
  const { pdfUrl } = await nrOf(server, 'NR-6');
  await publishNrText(server, 'NR-6', nrItem('6.1.1', 'Antes.'));
  expect((await nrOf(server, 'NR-6')).pdfUrl).toMatch(pdfUrl);
  await publishNrText(server, 'NR-6', nrItem('6.1.1', 'Depois.'), { publishedOn: '2027-01-05' });
  expect((await nrOf(server, 'NR-6')).pdfUrl).toBeNull();
  await publishNrText(server, 'NR-10', nrItem('10.1.1', 'Em vigor.'));
  expect((await nrOf(server, 'NR-10')).pdfUrl).toBeNull();
});

test('a sample is added once, and gives way to the official text with no alert', async ({
  server,
}) => {
  await loadContent(server.context, [checklistContent]);
  const afterSamples = async () => {
    await addNrSamples(server.context);
    server.clearCache();
    return nrOf(server);
  };
  const sample = await afterSamples();
  expect(sample.bodyMarkup).toMatch(/Amostra.*id="item-35\.4\.1".*id="anexo-ii-3\.1\.1"/s);
  expect(await afterSamples()).toEqual({ ...sample, official: false, changes: [] });

  const bodyMarkup = nrItem('35.1.1', 'Oficial.');
  await publishNrText(server, 'NR-35', bodyMarkup);
  expect(await afterSamples()).toMatchObject({ official: true, changes: [], bodyMarkup });
});
