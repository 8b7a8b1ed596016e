import { groupBy } from '@prumo/domain/rules/groupBy';
import type { Glyph, Shape } from '../pdf/drawing';
import {
  type Box,
  enclose,
  heightOf,
  holdsMiddleOf,
  touchingGroups,
  widthOf,
} from '../pdf/geometry';
import type { Page } from '../pdf/readPages';
import { paragraphOf } from '../pdf/tags';
import { type Figure, isLine, type PageBlock } from './blocks';
import { hasInk, readLines } from './lines';
import { joinSpans } from './spans';

/** In points: strokes this near are one drawing, and anything smaller is a speck or a bullet. */
const STROKE_GAP = 24;
const SMALLEST_FIGURE = 8;

const isVisible = (box: Box) => Math.min(widthOf(box), heightOf(box)) >= SMALLEST_FIGURE;

/** Straight lines alone make a table, which may have a diagonal in its corner. */
const isDrawing = (strokes: Shape[]) =>
  strokes.some(({ kind }) => kind === 'art') ||
  strokes.filter(({ kind }) => kind === 'slant').length > 1;

/** Where there are pictures or drawings. Tags are no guide: Word tags text boxes as figures too. */
export function findFigures(shapes: readonly Shape[]): Box[] {
  const ofKind = (...kinds: Shape['kind'][]) => shapes.filter(({ kind }) => kinds.includes(kind));
  const strokes = touchingGroups(ofKind('art', 'slant', 'rule'), 1)
    .filter(isDrawing)
    .map(enclose);
  const drawings = touchingGroups(strokes, STROKE_GAP).map(enclose);
  return touchingGroups([...drawings, ...ofKind('image')], 1)
    .map(enclose)
    .filter(isVisible);
}

/** The text that lies wholly in a figure. A line that only passes through is not its label. */
export function labelsIn(box: Box, glyphs: readonly Glyph[]): Glyph[] {
  const runs = groupBy(glyphs, ({ contentId, baseline }) => `${contentId} ${Math.round(baseline)}`);
  return [...runs.values()]
    .filter(
      (run) => run.some(hasInk) && run.filter(hasInk).every((glyph) => holdsMiddleOf(box, glyph)),
    )
    .flat();
}

export function readFigure(box: Box, glyphs: Glyph[], page: Page): Figure {
  const paragraphs = groupBy(glyphs, ({ contentId }) => paragraphOf(contentId, page.tags));
  const labels = [...paragraphs.values()]
    .map((label) => readLines(label, page).map(({ spans }) => spans))
    .map((lines) => joinSpans(lines, ' '));
  return { ...box, kind: 'figure', page: page.number, labels };
}

const isFraction = (above: string, below: string) =>
  /= ?[—_]{3}/.test(above) ||
  (/[=+]/.test(above) && /\p{L}/u.test(below) && !/[=:]|\p{L}{3}/u.test(below));

/** A fraction is typed as one line over another, and loses its shape as text: it gets a pointer. */
export function pointToFractions(blocks: readonly PageBlock[]): PageBlock[] {
  return blocks.flatMap((block, index): PageBlock[] => {
    const above = blocks[index - 1];
    return above && isLine(above) && isLine(block) && isFraction(above.text, block.text)
      ? [block, { ...enclose([block]), kind: 'figure', page: block.page, labels: [] }]
      : [block];
  });
}
