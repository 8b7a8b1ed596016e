import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { csvFile, uploadCsv } from '../support/csvFiles';

const NEW_CHECKLIST = { nrId: 'NR-35', title: 'Checklist de exemplo' };
const AUTHORISED = ['Equipe', 'Há autorização?', '35.4.1', '135174-5', '4'];
const ANCHORED = ['Sistema', 'Há ancoragem?', '35.10', '', ''];
const TRAINED = ['EQUIPE', 'Há treinamento?', '35.4.2', '', ''];

const fileOf = (rows) => csvFile([['Seção', 'Pergunta', 'Referência', 'Código', 'Grau'], ...rows]);
const save = (server, rows, options) => uploadCsv(server, 'checklist-items', fileOf(rows), options);
const preview = async (server, rows, options) =>
  (await uploadCsv(server, 'checklist-items/preview', fileOf(rows), options)).body;
const published = async (server) => (await server.get('/checklists')).body;

async function firstVersion(server) {
  await save(server, [AUTHORISED, ANCHORED], NEW_CHECKLIST);
  return { checklistId: (await published(server))[0].id, version: 1 };
}

test('a new checklist is made once, even by imports at the same moment', async ({ server }) => {
  const replies = await Promise.all(
    [1, 2, 3].map(() => save(server, [AUTHORISED, ANCHORED], NEW_CHECKLIST)),
  );
  expect(replies.map(({ body }) => body.added).sort()).toEqual([0, 0, 2]);
  const items = [
    { order: 1, reference: '35.4.1', infractionCode: '135174-5', infractionGrade: 4 },
    { order: 2, reference: '35.10', infractionCode: null, infractionGrade: null },
  ];
  expect(await published(server)).toMatchObject([{ ...NEW_CHECKLIST, version: 1, items }]);
});

test('added items join their section in one next version', async ({ server }) => {
  const target = await firstVersion(server);
  expect(await preview(server, [ANCHORED, TRAINED], target)).toMatchObject({
    counts: { new: 1, existing: 1 },
    checklist: { version: 2, dropped: [] },
  });
  await Promise.all([1, 2].map(() => save(server, [ANCHORED, TRAINED], target)));

  const items = [
    { text: AUTHORISED[1] },
    { section: 'Equipe', text: TRAINED[1] },
    { text: ANCHORED[1] },
  ];
  expect(await published(server)).toMatchObject([{ version: 2, items }]);
  expect((await preview(server, [ANCHORED, TRAINED], target)).checklist.version).toBeNull();
});

test('a file with no sections does not add the same questions again', async ({ server }) => {
  const file = 'Pergunta;Referência\nHá ancoragem?;35.10';
  const { body } = await uploadCsv(server, 'checklist-items', file, await firstVersion(server));
  expect(body).toEqual({ added: 0 });
});

test('replacing announces what it drops and changes, and repeats as nothing', async ({
  server,
}) => {
  const options = { ...(await firstVersion(server)), replace: true };
  const rows = [TRAINED, AUTHORISED.with(4, '3')];
  expect(await preview(server, rows, options)).toMatchObject({
    counts: { new: 1, changed: 1 },
    checklist: { version: 2, dropped: [{ title: 'Há ancoragem?' }] },
  });
  expect((await save(server, rows, options)).body).toEqual({ added: 1, version: 2 });
  expect((await save(server, rows, options)).body).toEqual({ added: 0 });
  expect(await published(server)).toMatchObject([
    { version: 2, items: [{ text: TRAINED[1] }, { infractionGrade: 3 }] },
  ]);
});

test('a version that the editor never saw is not replaced', async ({ server }) => {
  const target = await firstVersion(server);
  await save(server, [TRAINED], target);
  const { body } = await save(server, [AUTHORISED], { ...target, replace: true });
  expect(body.code).toBe('edit_conflict');
});

test('a refused import publishes nothing', async ({ server }) => {
  const target = await firstVersion(server);
  const tooMany = Array.from({ length: 999 }, (_, n) => TRAINED.with(1, `Item ${n}?`));
  for (const [rows, options, cause] of [
    [[TRAINED, ANCHORED.with(2, '03/04/2027')], target, /Linha 3: Referência .* em data/],
    [tooMany, target, /ficaria com 1.001 itens/],
    [[TRAINED], NEW_CHECKLIST, /já existe/],
    [[TRAINED], {}, /Informe a NR e o título/],
    [[TRAINED], { checklistId: randomUUID() }, /não existe mais/],
  ]) {
    expect((await save(server, rows, options)).body.message).toMatch(cause);
  }
  expect(await published(server)).toMatchObject([{ version: 1 }]);
});
