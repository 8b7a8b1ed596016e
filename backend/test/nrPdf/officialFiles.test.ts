import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { nrAnchor } from '@prumo/domain/rules/nrAnchor';
import { beforeAll, describe, expect, it } from 'vitest';
import { compareMarkup, summarizeChange } from '../../importers/nr/compareMarkup';
import { type NrDocument, readNrPdf } from '../../importers/nr/readNrPdf';
import { sanitizeMarkup } from '../../importers/nr/sanitizeMarkup';

const FOLDER = process.env.OFFICIAL_DATA_DIR ?? '';
const CHECKLISTS = new URL('../../../content/checklists/', import.meta.url);
const FOOTER = /Este texto não substitui o publicado no DOU/g;
const NR_33_HEADER = /^\f?Entra em vigor no dia .*\n.*/gm;

const nameOf = (number: number) => `nr-${String(number).padStart(2, '0')}`;
const NAMES = [
  ...Array.from({ length: 38 }, (_, index) => nameOf(index + 1)),
  ...['future/nr-10-2027', 'older/nr-35-2025', 'older/nr-35-2026'],
];

const pathOf = (name: string) => join(FOLDER, 'nr', `${name}.pdf`);
const textOf = (markup: string) =>
  markup.replace(/<\/?(strong|em|del|sup|sub)>/g, '').replace(/<[^>]+>|&\w+;/g, ' ');
const wordsOf = (text: string) => text.normalize('NFKC').match(/[\p{L}\d]+/gu) ?? [];

/** Counts each word as often as it occurs. Two halves that a narrow cell cut may be found whole. */
function shareFound(expected: string[], found: string[]): number {
  const surplus = new Map<string, number>();
  const add = (word: string, count: number) => surplus.set(word, (surplus.get(word) ?? 0) + count);
  for (const word of found) add(word, 1);
  for (const word of expected) add(word, -1);
  expected.forEach((word, index) => {
    const rest = expected[index + 1] ?? '';
    if ((surplus.get(word + rest) ?? 0) <= 0) return;
    add(word + rest, -1);
    add(word, 1);
    add(rest, 1);
  });
  const missing = [...surplus.values()].reduce((sum, count) => sum + Math.max(-count, 0), 0);
  return 1 - missing / expected.length;
}

describe.runIf(FOLDER)("the Ministry's PDFs", () => {
  const documents = new Map<string, NrDocument>();
  const markupOf = (name: string) => documents.get(name)?.markup ?? '';
  const blockOf = (name: string, id: string) =>
    markupOf(name)
      .split(` id="${id}">`)[1]
      ?.split(/<\w+ id=/)[0] ?? '';

  beforeAll(async () => {
    for (const name of NAMES) documents.set(name, await readNrPdf(readFileSync(pathOf(name))));
  }, 600_000);

  it.each(NAMES)('reads %s whole and clean', (name) => {
    const markup = markupOf(name);
    const extracted = execFileSync('pdftotext', ['-raw', pathOf(name), '-'], { encoding: 'utf8' });
    const expected = wordsOf(extracted.replace(FOOTER, '').replace(NR_33_HEADER, ''));
    const ids = markup.match(/ id="[^"]+"/g) ?? [];

    expect(name).toContain(nameOf(documents.get(name)?.number ?? 0));
    expect(shareFound(expected, wordsOf(textOf(markup)))).toBeGreaterThanOrEqual(0.99);
    expect(textOf(markup).match(FOOTER)).toBeNull();
    expect(markup.match(/[\p{Co}\uFFFD]/gu)).toBeNull();
    expect(new Set(ids).size).toBe(ids.length);
    expect(sanitizeMarkup(markup)).toBe(markup);
  });

  it('dates only the texts that state a date beside their title', () => {
    const dated = [...documents].filter(([, { effectiveOn }]) => effectiveOn);
    expect(dated.map(([name, { effectiveOn }]) => [name, effectiveOn])).toEqual([
      ['nr-33', '2022-10-03'],
      ['future/nr-10-2027', '2027-06-01'],
    ]);
  });

  it.each([
    ['nr-10', 'item-10.13.1', 'item-10.13.2'],
    ['nr-16', 'anexo-v-1_2', 'anexo-v-1'],
    ['nr-22', 'item-22.15.2', 'item-22.15.1'],
    ['nr-34', 'item-34.1.3', 'item-34.1.2'],
  ])('strikes in %s %s, and not %s', (name, revoked, live) => {
    expect(blockOf(name, revoked)).toContain('<del>');
    expect(blockOf(name, live)).toMatch(/^(?!.*<del>).+/s);
  });

  it('strikes nothing in the texts that have no revoked wording', () => {
    const struck = [...documents.values()].filter(({ markup }) => markup.includes('<del>'));
    expect([...new Set(struck.map(({ number }) => number))]).toEqual([
      2, 7, 10, 15, 16, 18, 22, 27, 32, 34, 35, 38,
    ]);
  });

  it.each([
    ['nr-10', ['≥1 e &lt;3', '0,22', '1,22']],
    ['nr-12', ['&gt; 14 ≤ 20', '80']],
    ['nr-12', ['&gt; 40', '850']],
    ['nr-15', ['85', '8 horas']],
    ['nr-15', ['0 a 1', '3']],
    ['nr-15', ['15', '2:10', ...Array.from({ length: 11 }, () => ''), '4:20', 'G']],
    ['nr-28', ['35.4.1', '135174-5', '4']],
  ])('keeps in %s the row %j', (name, cells) => {
    const upright = markupOf(name).replace(/<\/?em>/g, '');
    expect(upright.includes(`<td>${cells.join('</td><td>')}</td>`)).toBe(true);
  });

  it("tells NR-35's real change from a file that was only saved again", () => {
    const summaryFrom = (name: string) =>
      summarizeChange(compareMarkup(markupOf(name), markupOf('nr-35')));
    expect(summaryFrom('older/nr-35-2026')).toBeNull();
    expect(summaryFrom('older/nr-35-2025')).toMatch(
      /^Incluídos 35\.4\.5,.*; alterados 35\.4\.2\.1,/,
    );
  });

  it('holds the item and the alíneas that each checklist cites', () => {
    const checklists = readdirSync(CHECKLISTS).flatMap(
      (file) =>
        JSON.parse(readFileSync(new URL(file, CHECKLISTS), 'utf8')) as {
          nrId: string;
          sections: { items: { reference: string }[] }[];
        }[],
    );
    expect.hasAssertions();
    for (const { nrId, sections } of checklists) {
      for (const { reference } of sections.flatMap(({ items }) => items)) {
        const text = textOf(blockOf(nameOf(Number(nrId.slice(3))), nrAnchor(reference)));
        const cited = `${nrId} ${reference}`;
        expect(reference.split(' '), cited).toContain(/^\d+(\.\d+)*/.exec(text.trim())?.[0]);
        for (const [, letter] of reference.matchAll(/"(\w)"/g))
          expect(text, cited).toContain(`\n ${letter})`);
      }
    }
  });
});
