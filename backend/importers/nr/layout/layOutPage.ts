import type { Glyph } from '../pdf/drawing';
import { type Box, holdsMiddleOf, middleY } from '../pdf/geometry';
import type { Page } from '../pdf/readPages';
import { markStrikes } from '../pdf/strikes';
import { findGrids, readRuledTable } from '../tables/ruledTable';
import { readTaggedTable } from '../tables/taggedTable';
import { isLine, type PageBlock } from './blocks';
import { findFigures, labelsIn, readFigure } from './figures';
import { groupBy } from './groupBy';
import { hasInk, readLines } from './lines';

/** The list of portarias under the title is tagged as a table in some files only. */
const isHistory = (glyphs: Glyph[]) =>
  /^\s*(Publica[çc]|Altera[çc]|Atualiza[çc]|D\.O\.U|Portaria).*\d\d\/\d\d\/\d\d/.test(
    glyphs.map(({ text }) => text).join(''),
  );

/**
 * Sorts a page into tables, figures and lines, from top to bottom. Each takes its glyphs from one
 * pool and what remains becomes lines, so no text is lost or read twice.
 */
export function layOutPage(page: Page): PageBlock[] {
  markStrikes(page);
  const unread = new Set(page.glyphs);
  const take = (glyphs: Glyph[]) => glyphs.filter((glyph) => unread.delete(glyph));
  const unreadIn = (box: Box) => [...unread].filter((glyph) => holdsMiddleOf(box, glyph));
  const glyphsById = groupBy(page.glyphs, ({ contentId }) => contentId);
  const glyphsOf = (ids: number[]) => ids.flatMap((id) => glyphsById.get(id) ?? []);
  const shapesById = groupBy(page.shapes, ({ contentId }) => contentId);
  const blocks: PageBlock[] = [];

  const takeCell = (ids: number[]) => {
    const shapes = ids.flatMap((id) => shapesById.get(id) ?? []);
    for (const id of ids) shapesById.delete(id);
    const figures = findFigures(shapes).map((box) => readFigure(box, [], page));
    return { glyphs: take(glyphsOf(ids)), figures };
  };
  for (const rows of page.tags.tables) {
    if (isHistory(glyphsOf(rows.flat(2)))) continue;
    const table = readTaggedTable(
      rows.map((row) => row.map(takeCell)),
      page,
    );
    if (table.slots.length > 0) blocks.push(table);
  }
  for (const box of findFigures([...shapesById.values()].flat())) {
    blocks.push(readFigure(box, take(labelsIn(box, [...unread])), page));
  }
  for (const grid of findGrids(page)) {
    const glyphs = unreadIn(grid);
    if (glyphs.some(hasInk) && !isHistory(glyphs))
      blocks.push(readRuledTable(grid, take(glyphs), page));
  }

  const level = (block: PageBlock) => (isLine(block) ? middleY(block) : block.top);
  return [...blocks, ...readLines([...unread], page)].sort((a, b) => level(a) - level(b));
}
