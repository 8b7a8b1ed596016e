import { nrAnchor } from '@prumo/domain/rules/nrAnchor';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compareMarkup, summarizeChange } from '../../importers/nr/compareMarkup';

const NO_CHANGE = { added: [], changed: [], removed: [] };
const SEEDED = { seed: 35 };

const item = (wording: string, reference = '35.1.1') =>
  `<section id="${nrAnchor(reference)}"><p>${wording}</p></section>`;

const references = fc.constantFrom(
  '35.1',
  '35.1.1',
  '35.4.2.1',
  'Anexo II',
  'Anexo II 3.1',
  'Anexo 13-A 2',
  'Glossário',
);
const texts = fc.dictionary(
  references,
  fc.array(fc.constantFrom('regar', 'não', 'horta', '2', '20'), { minLength: 1, maxLength: 3 }),
);
const render = (text: Record<string, string[]>, space = ' ') =>
  Object.entries(text)
    .map(([reference, words]) => item(words.join(space), reference))
    .join('\n');

describe('compareMarkup', () => {
  it.each([
    ['Portaria n.º 7', 'Portaria nº 7'],
    ['Portaria n.<sup>o</sup> 7', 'Portaria n° 7'],
    ['35.1.1. Regar', '35.1.1 Regar'],
    ['35.1.1 - Regar', '35.1.1 Regar'],
    ['a “horta” – toda', 'a "horta" - toda'],
    ['a', 'a</p><p class="contents">35.1 Objetivo'],
    ['regar <strong>sempre</strong>', 'regar sempre'],
    [
      'a</p><p class="figure" data-page="2">página 2',
      'a</p><p class="figure" data-page="3">página 3',
    ],
    ['a</p><p class="history">Portaria 1', 'a</p><p class="history">Portaria 2'],
  ])('sees no change from %s to %s', (before, after) => {
    expect(compareMarkup(item(before), item(after))).toEqual(NO_CHANGE);
  });

  it.each([
    ['regar à noite', 'regar <del>à noite</del>'],
    ['&lt; 2 m', '≤ 2 m'],
    ['&lt; 2 m', '&gt; 2 m'],
    ['1,5 m', '15 m'],
    ['10<sup>3</sup>', '103'],
    ['<table><tr><td>1</td><td></td></tr></table>', '<table><tr><td></td><td>1</td></tr></table>'],
    ['a', 'a</p><p class="figure" data-page="2">página 2'],
  ])('sees a change from %s to %s', (before, after) => {
    expect(compareMarkup(item(before), item(after))).toEqual({ ...NO_CHANGE, changed: ['35.1.1'] });
  });

  it('names text outside any item', () => {
    const { changed } = compareMarkup('<h1>Hortas</h1><p>Um</p>', '<h1>Pomares</h1><p>Dois</p>');
    expect(changed).toEqual(['Título', 'Preâmbulo']);
  });

  it('names exactly the items that differ', () => {
    const property = fc.property(texts, texts, (before, after) => {
      expect(compareMarkup(render(before), render(after))).toEqual({
        added: Object.keys(after).filter((key) => !before[key]),
        changed: Object.keys(after).filter(
          (key) => before[key] && String(before[key]) !== String(after[key]),
        ),
        removed: Object.keys(before).filter((key) => !after[key]),
      });
    });
    fc.assert(property, SEEDED);
  });

  it('ignores how the words are laid out', () => {
    const spaces = fc.constantFrom('  ', '\n', '&nbsp;', '<br />', '</p><p class="alinea">');
    const property = fc.property(texts, spaces, (text, space) => {
      expect(compareMarkup(render(text), render(text, space))).toEqual(NO_CHANGE);
    });
    fc.assert(property, SEEDED);
  });
});

describe('summarizeChange', () => {
  it('names the items, or gives null for no change', () => {
    const change = { added: ['35.4.5'], changed: ['35.4.2.1', 'Glossário'], removed: ['35.9'] };
    expect(summarizeChange(change)).toBe(
      'Incluído 35.4.5; alterados 35.4.2.1, Glossário; excluído 35.9',
    );
    expect(summarizeChange(NO_CHANGE)).toBeNull();
  });

  it('fits an alert, and counts each item that it cannot name', () => {
    const lists = fc.array(references, { minLength: 1, maxLength: 200, size: 'max' });
    const property = fc.property(lists, lists, lists, (added, changed, removed) => {
      const summary = summarizeChange({ added, changed, removed }) ?? '';
      const counts = summary
        .split('; ')
        .map((part) => part.split(', ').length + Number(/e mais (\d+)/.exec(part)?.[1] ?? 0));
      expect(summary.length).toBeLessThanOrEqual(500);
      expect(counts).toEqual([added.length, changed.length, removed.length]);
    });
    fc.assert(property, SEEDED);
  });
});
