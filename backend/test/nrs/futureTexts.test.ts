import { expect } from 'vitest';
import { getNr } from '../../services/nrs/catalogue';
import { test } from '../support/nrTest';
import { correctNrText, nrItem, publishNrText } from '../support/nrTexts';

const textOf = (first, second) => nrItem('10.1.1', first) + nrItem('10.1.2', second);
const [IN_FORCE, FUTURE] = [textOf('Eror.', 'Hoje.'), textOf('Eror.', 'Amanhã.')];
const HEADER = { publishedOn: '2026-06-01', effectiveOn: '2027-06-01' };
const MIDNIGHT_IN_BRASILIA = '2027-06-01T03:00:00Z';

const nrOf = async (server) => (await server.get('/nrs/NR-10')).body;

async function schedule(server) {
  await publishNrText(server, 'NR-10', IN_FORCE);
  await publishNrText(server, 'NR-10', FUTURE, HEADER);
}

test('a future text waits, then goes live once, with a version taken on that day', async ({
  server,
}) => {
  await publishNrText(server, 'NR-10', IN_FORCE);
  const before = await nrOf(server);
  const title = 'SEGURANÇA EM INSTALAÇÕES ELÉTRICAS';
  await publishNrText(server, 'NR-10', FUTURE, { ...HEADER, title });
  await publishNrText(server, 'NR-6', nrItem('6.1.1', 'Publicada depois.'));
  const since = (await server.get('/nrs/NR-6')).body.version;
  server.setTime('2027-06-01T02:59:59Z');
  expect(await nrOf(server)).toEqual({ ...before, nextTextOn: '2027-06-01' });

  server.setTime(MIDNIGHT_IN_BRASILIA);
  const readers = await Promise.all([1, 2, 3, 4].map(() => getNr(server.context, 'NR-10')));
  const { body: news } = await server.get(`/nrs?since=${since}`);
  expect(news).toMatchObject([
    {
      title: 'Segurança em Instalações Elétricas',
      version: since + 1,
      updatedAt: '2027-06-01',
      nextTextOn: null,
      bodyMarkup: FUTURE,
      changes: [{ date: '2027-06-01', summary: 'Alterado 10.1.2' }],
    },
  ]);
  for (const read of readers) expect(read).toEqual(news[0]);
});

test('it alerts even as the first official text, and on its own day if the server was off', async ({
  server,
  editor,
}) => {
  const { warnings } = await publishNrText(server, 'NR-10', FUTURE, HEADER);
  expect(warnings).toEqual(['no_text_in_force']);
  expect(await nrOf(server)).toMatchObject({ official: false, nextTextOn: '2027-06-01' });
  expect((await editor.edit('NR-10', { kind: 'correction' }, 'waiting')).status).toBe(400);

  server.setTime('2027-06-20T12:00:00Z');
  expect(await nrOf(server)).toMatchObject({ official: true, changes: [{ date: '2027-06-01' }] });
});

test('corrections to either text, and a reworded alert, last until it goes live', async ({
  server,
  editor,
}) => {
  await schedule(server);
  const corrections = { 'item-10.1.2': nrItem('10.1.2', 'Amanhã!') };
  await editor.edit('NR-10', { corrections, summary: 'Nova NR-10.' }, 'waiting');
  await correctNrText(server, 'NR-10', textOf('Errro.', 'Hoje!'));
  await correctNrText(server, 'NR-10', textOf('Erro.', 'Hoje!'));
  await schedule(server);

  server.setTime(MIDNIGHT_IN_BRASILIA);
  expect(await nrOf(server)).toMatchObject({
    bodyMarkup: textOf('Erro.', 'Amanhã!'),
    changes: [{ summary: 'Nova NR-10.' }],
  });
});

test('a later file postpones it, and an earlier one cannot undo that', async ({ server }) => {
  await schedule(server);
  const postponed = { publishedOn: '2027-01-05', effectiveOn: '2027-12-01' };
  await publishNrText(server, 'NR-10', FUTURE, postponed);
  await expect(schedule(server)).rejects.toThrow('mais antigo que o texto futuro');
  server.setTime(MIDNIGHT_IN_BRASILIA);
  await expect(schedule(server)).rejects.toThrow('mais antigo que o texto futuro');
  expect(await nrOf(server)).toMatchObject({ bodyMarkup: IN_FORCE, nextTextOn: '2027-12-01' });
});

test('a discarded text never goes live', async ({ server, editor }) => {
  await schedule(server);
  const { revision } = (await editor.get('/nrs/NR-10')).body.waiting.edit;
  expect((await editor.delete(`/nrs/NR-10/waiting?revision=${revision - 1}`)).status).toBe(409);
  expect((await editor.delete(`/nrs/NR-10/waiting?revision=${revision}`)).status).toBe(204);
  server.setTime(MIDNIGHT_IN_BRASILIA);
  expect(await nrOf(server)).toMatchObject({ bodyMarkup: IN_FORCE, nextTextOn: null, changes: [] });
});
