import type { Glyph } from '../pdf/drawing';
import { holdsMiddleOf, middleY } from '../pdf/geometry';
import type { Page } from '../pdf/readPages';
import { markStrikes } from '../pdf/strikes';
import { isFrame } from '../pdf/tags';
import { findGrids, readRuledTable } from '../tables/ruledTable';
import { readTaggedTable } from '../tables/taggedTable';
import { type Figure, isLine, type PageBlock, type Table } from './blocks';
import { findFigures, labelsIn, readFigure } from './figures';
import { hasInk, readLines } from './lines';
import { Pool } from './pool';

/** The list of portarias under the title is a table in some files only. */
const isHistory = (glyphs: Glyph[], { number }: Page) =>
  number <= 2 &&
  /^\s*(Publica[çc]|Altera[çc]|Atualiza[çc]|D\.O\.U|Portaria).*\d\d\/\d\d\/\d\d/.test(
    glyphs.map(({ text }) => text).join(''),
  );

/** Sorts a page into tables, figures and lines, from top to bottom. */
export function layOutPage(page: Page): PageBlock[] {
  markStrikes(page);
  const pool = new Pool(page);
  const level = (block: PageBlock) => (isLine(block) ? middleY(block) : block.top);
  return [
    ...takeTaggedTables(pool, page),
    ...takeFigures(pool, page),
    ...takeRuledTables(pool, page),
    ...readLines(pool.glyphs, page),
  ].sort((a, b) => level(a) - level(b));
}

function takeTaggedTables(pool: Pool, page: Page): Table[] {
  return page.tags.tables.flatMap((rows) => {
    // One cell that opens a page may be the end of a wider table.
    const mayRunOn = page.number > 1 && rows.flat(2).includes(0);
    if ((isFrame(rows) && !mayRunOn) || isHistory(pool.glyphsOf(rows.flat(2)), page)) return [];

    const takeCell = (ids: number[]) => ({
      glyphs: pool.take(pool.glyphsOf(ids)),
      figures: findFigures(pool.take(pool.shapesOf(ids))).map((box) => readFigure(box, [], page)),
    });
    const table = readTaggedTable(
      rows.map((row) => row.map(takeCell)),
      page,
    );
    return table.slots.length > 0 ? [table] : [];
  });
}

function takeFigures(pool: Pool, page: Page): Figure[] {
  // What a tagged page leaves out of its tags is its footer, which a figure may overlap.
  const isContent = ({ contentId }: Glyph) => contentId !== null || page.tags.paragraphs.size === 0;
  return findFigures(pool.shapes).map((box) => {
    pool.take(pool.shapes.filter((shape) => holdsMiddleOf(box, shape)));
    return readFigure(box, pool.take(labelsIn(box, pool.glyphs.filter(isContent))), page);
  });
}

function takeRuledTables(pool: Pool, page: Page): Table[] {
  return findGrids(pool.shapes).flatMap((grid) => {
    const glyphs = pool.glyphs.filter((glyph) => holdsMiddleOf(grid, glyph));
    if (!glyphs.some(hasInk) || isHistory(glyphs, page)) return [];
    return [readRuledTable(grid, pool.take(glyphs), page)];
  });
}
