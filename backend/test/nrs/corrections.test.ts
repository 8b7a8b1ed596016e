import { applyCorrections, splitNrParts } from '@prumo/domain/rules/nrParts';
import fc from 'fast-check';
import { expect } from 'vitest';
import { carryCorrections } from '../../services/nrs/corrections';
import { test } from '../support/nrTest';
import { correctNrText, nrItem, publishNrText } from '../support/nrTexts';

/** Items 35.1.1, 35.1.2 and so on. A null leaves its number out. */
const textOf = (...wordings) =>
  wordings.map((wording, index) => (wording ? nrItem(`35.1.${index + 1}`, wording) : '')).join('');

const nrOf = async (server) => (await server.get('/nrs/NR-35')).body;

test('a correction is a silent version that importing again never undoes', async ({
  server,
  editor,
}) => {
  const header = { title: 'TRABALHO EM ALTURA' };
  await publishNrText(server, 'NR-35', textOf('Eror.', 'Dois.'), header);
  const { version, updatedAt } = await nrOf(server);
  await editor.edit('NR-35', { title: 'Altura', corrections: { 'item-35.1.1': textOf('Erro.') } });
  await publishNrText(server, 'NR-35', textOf('Eror.', 'Dois.'), header);
  expect(await nrOf(server)).toMatchObject({
    version: version + 1,
    updatedAt,
    changes: [],
    bodyMarkup: textOf('Erro.', 'Dois.'),
  });

  await publishNrText(server, 'NR-35', textOf('Eror.', 'Outro.'), header);
  expect(await nrOf(server)).toMatchObject({
    title: 'Altura',
    changes: [{ summary: 'Alterado 35.1.2' }],
    bodyMarkup: textOf('Erro.', 'Outro.'),
  });

  const review = await publishNrText(server, 'NR-35', textOf('Nova redação.', 'Outro.'), header);
  expect(review.droppedCorrections).toEqual(['35.1.1']);
  expect((await nrOf(server)).bodyMarkup).toBe(textOf('Nova redação.', 'Outro.'));
});

test('words that a correction moved come back when it is dropped', async ({ server }) => {
  await publishNrText(server, 'NR-35', textOf('Um.', 'Dois.'));
  await correctNrText(server, 'NR-35', textOf('Um. Dois.'));
  await publishNrText(server, 'NR-35', textOf('Novo.', 'Dois.'));
  expect((await nrOf(server)).bodyMarkup).toBe(textOf('Novo.', 'Dois.'));
});

test('an item typed in ahead of its file is not doubled by that file', async ({
  server,
  editor,
}) => {
  await publishNrText(server, 'NR-35', textOf('Um.'));
  const corrections = { 'item-35.1.1': textOf('Um.', 'Digitado.') };
  await editor.edit('NR-35', { corrections, kind: 'change', summary: 'Incluído 35.1.2' });
  expect((await nrOf(server)).changes).toMatchObject([{ summary: 'Incluído 35.1.2' }]);
  await publishNrText(server, 'NR-35', textOf('Um.', 'Oficial.'));
  expect((await nrOf(server)).bodyMarkup).toBe(textOf('Um.', 'Oficial.'));
});

test('a correction is sanitised, and its open tags end with it', async ({ server, editor }) => {
  await publishNrText(server, 'NR-35', textOf('Um.', 'Dois.'));
  const typed =
    '<p onclick="x()">Um<script>x()</script><img src="x"> <a href="javascript:x()">a</a> <s>b';
  await editor.edit('NR-35', { corrections: { 'item-35.1.1': typed } });
  expect((await nrOf(server)).bodyMarkup).toBe(
    `<p>Um <a>a</a> <del>b</del></p>${textOf(null, 'Dois.')}`,
  );
});

test('an edit that would break the text, or changes nothing, is refused', async ({
  server,
  editor,
}) => {
  await publishNrText(server, 'NR-35', textOf('Um.', 'Dois.'));
  const before = await nrOf(server);
  for (const corrections of [
    { 'item-9.9': 'x' },
    { 'item-35.1.1': '', 'item-35.1.2': ' ' },
    { 'item-35.1.2': textOf('Repete o id do primeiro.') },
    { 'item-35.1.1': 'a\0b' },
    { 'item-35.1.1': 'x'.repeat(600_001) },
  ]) {
    expect((await editor.edit('NR-35', { corrections })).status).toBe(400);
  }
  expect((await editor.edit('NR-35', {})).body.message).toMatch(/^Nada mudou/);
  server.clearCache();
  expect(await nrOf(server)).toEqual(before);
});

test('of two edits to the same copy, one is refused', async ({ server, editor }) => {
  const { edit } = (await editor.get('/nrs/NR-35')).body.current;
  const titles = ['Um', 'Outro'];
  const replies = await Promise.all(
    titles.map((title) => editor.put('/nrs/NR-35/current', { ...edit, title })),
  );
  const statuses = replies.map(({ status }) => status);
  expect(statuses.toSorted()).toEqual([204, 409]);
  expect((await nrOf(server)).title).toBe(titles[statuses.indexOf(204)]);
});

test('an item reads as corrected exactly while its official words stay', () => {
  const wording = fc.constantFrom(null, 'Um.', 'Dois.', '<del>Um.</del>');
  const item = fc.record({ old: wording, next: wording, corrected: fc.boolean() });
  const holds = fc.property(fc.array(item, { maxLength: 12 }), (items) => {
    const textWith = (pick) => textOf(...items.map(pick));
    const mended = splitNrParts(textWith(({ old, corrected }) => old && corrected && 'Corrigido.'));
    const corrections = Object.fromEntries(mended.map(({ key, markup }) => [key, markup]));
    const after = textWith(({ next }) => next);
    const before = { sourceMarkup: textWith(({ old }) => old), corrections };
    expect(applyCorrections(after, carryCorrections({ before, after }).corrections)).toBe(
      textWith(({ old, next, corrected }) =>
        old && corrected && old === next ? 'Corrigido.' : next,
      ),
    );
  });
  fc.assert(holds, { seed: 35 });
});

test('parts have keys of their own and add up to the whole text', () => {
  const block = fc.constantFrom(
    '<h1>NR</h1>',
    '<h2 id="anexo-i">Anexo</h2>',
    '\n<table><tr><td>1</td></tr></table>',
    textOf('Um.'),
  );
  const holds = fc.property(fc.array(block), (blocks) => {
    const parts = splitNrParts(blocks.join(''));
    expect(parts.map(({ markup }) => markup).join('')).toBe(blocks.join(''));
    expect(new Set(parts.map(({ key }) => key)).size).toBe(parts.length);
  });
  fc.assert(holds, { seed: 35 });
});
