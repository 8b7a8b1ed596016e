import { groupBy } from '@prumo/domain/rules/groupBy';
import type { Glyph } from '../pdf/drawing';
import { enclose } from '../pdf/geometry';
import type { Page } from '../pdf/readPages';
import { paragraphOf } from '../pdf/tags';
import type { Line, Phrase } from './blocks';
import { append, joinSpans, type Span, textOf } from './spans';

// Distances, in font sizes.
const SAME_BASELINE = 0.3;
const SCRIPT_REACH = 0.55;
const SCRIPT_SHIFT = 0.04;
const SCRIPT_SIZE = 0.85;
const UNWRITTEN_SPACE = 0.17;
const COLUMN_GAP = 2;

interface Row {
  /** A letter of the row's full-size text. */
  lead: Glyph;
  glyphs: Glyph[];
}

export const hasInk = (glyph: Glyph) => glyph.text.trim() !== '';

/** Reads glyphs into lines, from top to bottom, whatever order they were painted in. */
export function readLines(glyphs: readonly Glyph[], page: Page): Line[] {
  return gatherRows(glyphs)
    .sort((a, b) => a.lead.turns - b.lead.turns || a.lead.baseline - b.lead.baseline)
    .map((row) => readLine(row, page));
}

const isSmall = (glyph: Glyph, lead: Glyph) => glyph.size < lead.size * SCRIPT_SIZE;

function gatherRows(glyphs: readonly Glyph[]): Row[] {
  const runs = groupBy(
    glyphs,
    ({ turns, baseline, size }) => `${turns} ${Math.round(baseline * 2)} ${Math.round(size)}`,
  );
  const inkSize = (run: Glyph[]) => Math.round(run.find(hasInk)?.size ?? 0);
  const largestFirst = [...runs.values()].sort(
    (a, b) => inkSize(b) - inkSize(a) || b.length - a.length,
  );

  const rows: Row[] = [];
  for (const run of largestFirst) {
    const glyph = run.find(hasInk) ?? run[0];
    if (!glyph) continue;
    const distance = ({ lead }: Row) => Math.abs(lead.baseline - glyph.baseline) / lead.size;
    const [nearest] = rows
      .filter((row) => row.lead.turns === glyph.turns)
      .filter((row) => distance(row) < (isSmall(glyph, row.lead) ? SCRIPT_REACH : SAME_BASELINE))
      .sort((a, b) => distance(a) - distance(b));
    if (nearest) nearest.glyphs = nearest.glyphs.concat(run);
    else if (hasInk(glyph)) rows.push({ lead: glyph, glyphs: run });
  }
  return rows;
}

function splitWords(glyphs: Glyph[]): Glyph[][] {
  const words: Glyph[][] = [];
  let space: Glyph | undefined;
  for (const glyph of glyphs) {
    if (hasInk(glyph)) {
      const word = words.at(-1);
      const gap = (glyph.start - (word?.at(-1)?.end ?? -Infinity)) / glyph.size;
      // An empty paragraph's space may lie under a word, and does not part it.
      const spaced = space && (space.contentId === glyph.contentId || gap > UNWRITTEN_SPACE / 3);
      if (word && !spaced && gap < UNWRITTEN_SPACE) word.push(glyph);
      else words.push([glyph]);
    }
    space = hasInk(glyph) ? undefined : glyph;
  }
  return words;
}

function readWord(glyphs: Glyph[], lead: Glyph): Phrase {
  const spans: Span[] = [];
  for (const glyph of glyphs) {
    const { text, bold, italic, struck } = glyph;
    const drop = (glyph.baseline - lead.baseline) / lead.size;
    const shifted = isSmall(glyph, lead) && Math.abs(drop) > SCRIPT_SHIFT;
    const script = drop < 0 ? 'sup' : 'sub';
    append(spans, { text, bold, italic, struck, script: shifted ? script : null });
  }
  return { ...enclose(glyphs), spans };
}

const joinPhrases = (phrases: Phrase[]): Phrase => ({
  ...enclose(phrases),
  spans: joinSpans(
    phrases.map(({ spans }) => spans),
    ' ',
  ),
});

function readLine({ lead, glyphs }: Row, page: Page): Line {
  glyphs.sort((a, b) => a.start - b.start);
  const words = splitWords(glyphs).map((word) => readWord(word, lead));
  const stretches: Phrase[][] = [];
  words.forEach((word, index) => {
    const gap = word.left - (words[index - 1]?.right ?? -Infinity);
    if (gap > lead.size * COLUMN_GAP) stretches.push([]);
    stretches.at(-1)?.push(word);
  });
  const phrases = stretches.map(joinPhrases);
  const whole = joinPhrases(phrases);
  return {
    ...whole,
    kind: 'line',
    page: page.number,
    text: textOf(whole.spans),
    phrases,
    size: lead.size,
    sideways: lead.turns !== 0,
    firstWordWidth: (words[0]?.right ?? whole.right) - whole.left,
    endsInSpace: glyphs.at(-1)?.text === ' ',
    paragraphTag: paragraphOf(lead.contentId, page.tags),
  };
}
