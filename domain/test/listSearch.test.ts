import fc from 'fast-check';
import { expect, test } from 'vitest';
import { initialOf, searchList } from '../rules/listSearch';
import { foldText } from '../rules/text';

const ENTRIES = [
  ['Capacete', 'Dá proteção à cabeça (NR-6, 6.5.1).'],
  ['Espaço confinado', 'Veja a NR 33.'],
  ['Guarda-corpo', 'Tem 6 partes, pela NR-60.'],
  ['Proteção'.normalize('NFD'), 'Barreira.'],
];

const search = (entries, typed) =>
  searchList(
    entries,
    typed,
    ([title]) => title,
    ([, text]) => text,
  );

test.each([
  ['protecao', [3], [0]],
  ['ESPACO', [1], []],
  ['p', [3, 0, 1, 2], []],
  ['nr6', [], [0]],
  ['NR 06', [], [0]],
  ['nr-33', [], [1]],
  ['6.5.1', [], [0]],
  ['corpo guarda', [2], []],
  ['capacete, cabeça', [], [0]],
  ['capacete barreira', [], []],
  ['  ', [0, 1, 2, 3], []],
])('"%s" finds %j by title and %j by text', (typed, byTitle, byText) => {
  const at = (index) => ENTRIES[index];
  expect(search(ENTRIES, typed)).toEqual({ byTitle: byTitle.map(at), byText: byText.map(at) });
});

test('a word is found exactly where the folded text holds it', () => {
  const unit = fc.constantFrom(...'aáÃeÊíoÕúcÇ');
  const word = fc.string({ unit, minLength: 1, maxLength: 2 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.string({ unit }), fc.constant(''))),
      word,
      (entries, typed) => {
        const holders = entries.filter(([title]) => foldText(title).includes(foldText(typed)));
        expect([...search(entries, typed).byTitle].sort()).toEqual(holders.sort());
      },
    ),
    { seed: 19 },
  );
});

test('any title is found by typing it, whatever signs it has', () => {
  fc.assert(
    fc.property(fc.string(), (title) => search([[title, '']], title).byTitle.length === 1),
    { seed: 19, examples: [['NR-35.4'], ['NR-1a'], ['Art. 7º (m³)']] },
  );
});

test('a title is filed under its plain first letter', () => {
  expect(['Árvore', 'eSocial', 'Óculos', '5S'].map(initialOf)).toEqual(['A', 'E', 'O', '#']);
});
