import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import catalogue from '../../content/nrs/catalogue.json';
import { nrTextPattern, searchNrs } from '../rules/nrSearch';

const numbersFound = (search) => searchNrs(catalogue, search).map(({ number }) => number);
const found = (search, text) => text.match(new RegExp(nrTextPattern(search), 'gi')) ?? [];

describe('in the list', () => {
  test.each(['nr6', 'NR 06', '6', 'NR-6', ' nr - 06 ', 'nr6 protecao'])(
    '"%s" is NR-6 alone',
    (search) => {
      expect(numbersFound(search)).toEqual([6]);
    },
  );

  test('words match any part of a title, in any order, accent and case', () => {
    expect(numbersFound('protecao')).toEqual([6, 23]);
    expect(numbersFound('ESPACO')).toEqual([33]);
    expect(numbersFound('confinado espaço')).toEqual([33]);
    expect(numbersFound('altura 33')).toEqual([]);
  });

  test('a search that has only begun keeps every NR', () => {
    for (const search of ['', ' ', 'n', 'NR', 'nr-', 'NR 0'])
      expect(numbersFound(search)).toHaveLength(38);
  });
});

describe('in a text', () => {
  test('accents, case and the kind of space, dash or quote do not matter', () => {
    expect(found('protecao', 'Proteção, PROTEÇÃO e proteger')).toEqual(['Proteção', 'PROTEÇÃO']);
    expect(found('ESPAÇO  confinado', 'um espaco\u00a0confinado')).toHaveLength(1);
    expect(found('proteção', 'proteção'.normalize('NFD'))).toHaveLength(1);
    expect(found('alínea “b”', 'na alínea "b"')).toHaveLength(1);
    expect(found('Anexo I - Lista', 'ANEXO I – LISTA')).toHaveLength(1);
    expect(found('mg/m3', '5 mg/m³')).toHaveLength(1);
  });

  test.each(['nr6', 'NR 06', 'nr-6'])(
    '"%s" finds each spelling of NR-6, and no other NR',
    (search) => {
      const spellings = ['NR-6', 'NR 06', 'NR-06', 'NR6', 'NR – 6', 'NR n.º 6'];
      expect(found(search, `${spellings.join(', ')}, NR-16, NR-60, NR-36`)).toEqual(spellings);
    },
  );

  test("an item's number is taken literally", () => {
    expect(found('35.4.1', '35.4.1 e 35,4x1')).toEqual(['35.4.1']);
  });

  test('whatever is typed finds itself', () => {
    const unit = fc.constantFrom(...'\\^$.*+?()[]{}|/-–"“ nNrR0126aÁçÕéº°²µ≤');
    fc.assert(
      fc.property(fc.string({ unit, minLength: 1 }), (search) => {
        fc.pre(search.trim() !== '');
        expect(found(search, `— ${search} —`).length).toBeGreaterThan(0);
      }),
      { seed: 6, numRuns: 2000 },
    );
  });
});
