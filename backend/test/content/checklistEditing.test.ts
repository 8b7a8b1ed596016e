import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { findChecklistTasks } from '../../services/checklists';
import { queueBehindLock } from '../support/locks';
import { test } from '../support/nrTest';
import { correctNrText, nrItem, publishNrText } from '../support/nrTexts';

const checklistOf = (...questions) => ({
  nrId: 'NR-35',
  title: 'Exemplo',
  items: questions.map((text) => ({
    section: 'Seção',
    text,
    reference: '35.1.1',
    infractionCode: null,
    infractionGrade: null,
  })),
});

test('each edit of a checklist is its next version, based on the newest', async ({
  server,
  editor,
}) => {
  const { status, body: created } = await editor.post('/checklists', checklistOf('A?', 'B?'));
  expect([status, created.version]).toEqual([201, 1]);
  const path = `/checklists/${created.id}`;
  const edit = async (version) =>
    (await editor.put(path, { ...checklistOf('B?'), version })).status;

  expect((await Promise.all([edit(1), edit(1)])).toSorted()).toEqual([200, 409]);
  expect([await edit(1), await edit(7)]).toEqual([409, 409]);
  expect((await server.get('/checklists')).body).toMatchObject([
    { id: created.id, version: 2, items: [{ order: 1, text: 'B?' }] },
  ]);

  expect((await editor.delete(`${path}?revision=1`)).status).toBe(409);
  expect((await editor.delete(`${path}?revision=2`)).status).toBe(204);
  expect(await edit(2)).toBe(404);
  expect((await server.get('/checklists')).body).toEqual([]);
});

test('a deletion just behind an edit does not take the new version', async ({ server, editor }) => {
  const path = `/checklists/${(await editor.post('/checklists', checklistOf('A?'))).body.id}`;
  const replies = await queueBehindLock(server, 'lock table checklists in share mode', [
    () => editor.put(path, { ...checklistOf('B?'), version: 1 }),
    () => editor.delete(`${path}?revision=1`),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([200, 409]);
  expect((await editor.get(path)).body.version).toBe(2);
});

test('a checklist has from 1 to 1,000 items', async ({ editor }) => {
  const create = async (count) =>
    (await editor.post('/checklists', checklistOf(...Array(count).fill('ã'.repeat(500))))).status;
  expect([await create(0), await create(1000), await create(1001)]).toEqual([400, 201, 400]);
  expect((await editor.get(`/checklists/${randomUUID()}`)).status).toBe(404);
});

test('only a change to its NR sends a checklist back for review', async ({ server, editor }) => {
  await editor.post('/checklists', checklistOf('A?'));
  server.setTime('2027-01-08T12:00:00Z');
  await publishNrText(server, 'NR-35', nrItem('35.1.1', 'Primeiro.'));
  await correctNrText(server, 'NR-35', nrItem('35.1.1', 'Corrigido.'));
  await publishNrText(server, 'NR-35', nrItem('35.1.1', 'Futuro.'), { effectiveOn: '2027-02-01' });
  expect(await findChecklistTasks(server.context)).toEqual([]);

  server.setTime('2027-02-03T12:00:00Z');
  expect(await findChecklistTasks(server.context)).toEqual([
    { area: 'checklists', message: 'Revise o checklist “Exemplo”: a NR-35 mudou em 01/02/2027.' },
  ]);
});
