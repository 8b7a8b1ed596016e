import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { addPoll, addVotes, playWeek, vote } from '../support/polls';

const rename = (poll, index, theme) => ({
  ...poll,
  options: poll.options.with(index, { ...poll.options[index], theme }),
});

test('a poll needs a Monday that is not past, a free week and 2 to 8 distinct themes', async ({
  server,
}) => {
  const editor = await server.editor();
  await addPoll(server, '2027-01-04', [...'ABCDEFGH']);
  for (const [weekStart, themes, code] of [
    ['2027-01-12', ['A', 'B'], 'invalid_request'],
    ['2027-01-11', ['A'], 'invalid_request'],
    ['2027-01-11', [...'ABCDEFGHI'], 'invalid_request'],
    ['2027-01-11', ['A', '  '], 'invalid_request'],
    ['2027-01-11', ['A', null], 'invalid_request'],
    ['2027-01-11', ['A', { theme: 7 }], 'invalid_request'],
    ['2027-01-11', ['Saúde mental', ' SAUDE   MENTAL'], 'invalid_request'],
    ['2026-12-28', ['A', 'B'], 'not_allowed'],
    ['2027-01-04', ['A', 'B'], 'duplicate'],
  ]) {
    const { body } = await editor.post('/polls', { weekStart, themes });
    expect(body.code, `${weekStart} ${themes}`).toBe(code);
  }
  expect((await editor.get('/polls')).body).toHaveLength(1);
});

test('a theme is one record, however it is typed', async ({ server }) => {
  const known = { theme: 'Saúde mental', description: 'Sinais de alerta.' };
  await addVotes(server, await addPoll(server, '2027-01-04', [known, 'Calor']), [2, 1]);
  const second = await playWeek(server, '2027-01-11', { Calor: 0, ' SAUDE   mental ': 3 });
  server.setTime('2027-01-18T03:00:00Z');

  expect(second.options[1]).toMatchObject(known);
  expect((await server.get('/polls/standings?month=2027-01')).body).toMatchObject([
    { theme: 'Saúde mental', wins: 2, votes: 5 },
    { theme: 'Calor', wins: 0, votes: 1 },
  ]);
});

test('a correction keeps its votes, joins the right theme and touches no other poll', async ({
  server,
}) => {
  const closed = await playWeek(server, '2026-12-28', { Ergonomia: 1, Ruido: 0 });
  const poll = await playWeek(server, '2027-01-04', { Ergonmia: 5, Ruido: 2 });
  const planned = await addPoll(server, '2027-01-11', ['Ergonmia', 'Ruido']);
  const editor = await server.editor();
  const [plannedBefore, , closedBefore] = (await editor.get('/polls')).body;

  const { body } = await editor.put(
    `/polls/${poll.id}`,
    rename(rename(poll, 0, 'Ergonomia'), 1, 'Ruído'),
  );

  expect(body.options).toMatchObject([
    { id: poll.options[0].id, themeId: closed.options[0].themeId, theme: 'Ergonomia', votes: 5 },
    { id: poll.options[1].id, themeId: closed.options[1].themeId, theme: 'Ruído', votes: 2 },
  ]);
  expect((await editor.get('/polls')).body).toEqual([plannedBefore, body, closedBefore]);
  await editor.delete(`/polls/${planned.id}?revision=1`);
  expect((await editor.get('/themes')).body.map(({ theme }) => theme)).toEqual([
    'Ergonomia',
    'Ruído',
  ]);
});

test('after the first vote, no option is added, removed or moved', async ({ server }) => {
  const poll = await playWeek(server, '2027-01-04', { A: 1, B: 0, C: 0 });
  const editor = await server.editor();
  const before = (await editor.get('/polls')).body;
  const [a, b, c] = poll.options;

  for (const options of [
    [b, c],
    [a, b],
    [b, a, c],
    [a, b, { theme: 'D' }],
    [a, b, c, { theme: 'D' }],
  ]) {
    expect((await editor.put(`/polls/${poll.id}`, { ...poll, options })).body.code).toBe(
      'not_allowed',
    );
  }
  expect((await editor.delete(`/polls/${poll.id}?revision=1`)).body.code).toBe('not_allowed');
  expect((await editor.get('/polls')).body).toEqual(before);
});

test('a vote for a theme that was just replaced does not go to the new one', async ({ server }) => {
  const poll = await addPoll(server, '2027-01-04');
  await (await server.editor()).put(`/polls/${poll.id}`, rename(poll, 0, 'Z'));

  expect((await vote(server, poll, 0)).body.code).toBe('invalid_option');
  expect((await vote(server, poll, 1)).body.options).toMatchObject([
    { theme: 'Z', votes: 0 },
    { theme: 'B', votes: 1 },
  ]);
});

test('a closed poll never changes, even before anyone has read it', async ({ server }) => {
  const poll = await addPoll(server, '2027-01-04');
  const editor = await server.editor();
  server.setTime('2027-01-11T03:00:00Z');

  expect((await editor.put(`/polls/${poll.id}`, rename(poll, 0, 'Z'))).body.code).toBe(
    'not_allowed',
  );
  expect((await editor.delete(`/polls/${poll.id}?revision=1`)).body.code).toBe('not_allowed');
  expect((await editor.get('/polls')).body).toEqual([{ ...poll, status: 'closed' }]);
});

test('of two edits of one copy, the second is refused', async ({ server }) => {
  const poll = await addPoll(server, '2027-01-11');
  const editor = await server.editor();

  const replies = await Promise.all(
    ['X', 'Y'].map((theme) => editor.put(`/polls/${poll.id}`, rename(poll, 0, theme))),
  );

  const [saved, refused] = replies.sort((a, b) => a.status - b.status);
  expect(refused.body.code).toBe('edit_conflict');
  expect((await editor.delete(`/polls/${poll.id}?revision=1`)).body.code).toBe('edit_conflict');
  expect((await editor.get('/polls')).body).toEqual([saved.body]);
});
