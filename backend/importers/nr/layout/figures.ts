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
import type { Figure } from './blocks';
import { groupBy } from './groupBy';
import { hasInk, readLines } from './lines';
import { joinSpans } from './spans';

/** In points: strokes this near are one drawing, and anything smaller is a speck or a bullet. */
const STROKE_GAP = 24;
const SMALLEST_FIGURE = 8;

const isVisible = (box: Box) => Math.min(widthOf(box), heightOf(box)) >= SMALLEST_FIGURE;

/** Where there are pictures or drawings. Tags are no guide: Word tags text boxes as figures too. */
export function findFigures(shapes: readonly Shape[]): Box[] {
  const ofKind = (...kinds: Shape['kind'][]) => shapes.filter(({ kind }) => kinds.includes(kind));
  // Straight lines count only where they touch a curve or a slant, as in a flowchart.
  const strokes = touchingGroups(ofKind('art', 'rule'), 1)
    .filter((group) => group.some(({ kind }) => kind === 'art'))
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
