import type { Cell, Figure, Table } from '../layout/blocks';
import { hasInk, readLines } from '../layout/lines';
import type { Glyph } from '../pdf/drawing';
import { type Box, enclose, middleX, middleY } from '../pdf/geometry';
import type { Page } from '../pdf/readPages';
import { anyBetween, Borders } from './borders';
import { findColumns, placeInColumns } from './columns';

export interface CellContent {
  glyphs: Glyph[];
  figures: Figure[];
}

/** An empty cell still holds a space, which tells where it is. */
function contentBox({ glyphs, figures }: CellContent): Box {
  const visible = [...glyphs.filter(hasInk), ...figures];
  return enclose(visible.length > 0 ? visible : glyphs.slice(0, 1));
}

/** The tags give rows and cells. pdf.js gives no spans, so merges are read from the borders. */
export function readTaggedTable(tagged: CellContent[][], page: Page): Table {
  const rows = tagged
    .map((row) => row.filter(({ glyphs, figures }) => glyphs.length + figures.length > 0))
    .filter((row) => row.length > 0)
    // The tags do not always list a row's cells from left to right.
    .map((row) => row.sort((a, b) => middleX(contentBox(a)) - middleX(contentBox(b))));
  const borders = new Borders(page.shapes);
  const bounds = enclose(rows.flat().map(contentBox));
  const cells = rows.map((row) => measureRow(row, bounds, borders, page));
  const columns = findColumns(cells.flat());
  const slots = placeInColumns(cells, columns);
  const levels = rows.map((row) =>
    Math.min(
      ...row.flatMap(({ glyphs, figures }) => [...glyphs.slice(0, 1), ...figures]).map(middleY),
    ),
  );
  mergeDownwards(
    slots,
    levels,
    columns.map((x) => borders.down(x)),
  );
  return { ...bounds, kind: 'table', page: page.number, slots };
}

/** A cell reaches its borders; where there are none, halfway to its neighbour. */
function measureRow(row: CellContent[], table: Box, borders: Borders, page: Page): Cell[] {
  const boxes = row.map(contentBox);
  return row.map((cell, index) => {
    const [before, box, after] = [boxes[index - 1], contentBox(cell), boxes[index + 1]];
    // Word clips a cell's text to the cell, which shows the edges that have no border.
    const clips = cell.glyphs.slice(0, 1).flatMap(({ clip }) => [clip.left, clip.right]);
    const edges = [...borders.across(middleY(box)), ...clips].filter(
      (x) =>
        x > (before ? middleX(before) : 1) && x < (after ? middleX(after) : page.bounds.right - 1),
    );
    const left = Math.max(...edges.filter((x) => x < Math.min(box.left + 2, middleX(box))));
    const right = Math.min(...edges.filter((x) => x > Math.max(box.right - 2, middleX(box))));
    return {
      content: [...readLines(cell.glyphs, page), ...cell.figures],
      left: Number.isFinite(left)
        ? left
        : before
          ? (before.right + box.left) / 2
          : Math.max(table.left, box.left),
      right: Number.isFinite(right) ? right : after ? (box.right + after.left) / 2 : table.right,
    };
  });
}

/** A cell runs on into the slot below if that is unused or blank and no border comes between. */
function mergeDownwards(slots: Table['slots'], levels: number[], bordersByColumn: number[][]) {
  slots.forEach((row, index) => {
    const [from = 0, to = 0] = [levels[index - 1], levels[index]];
    const divided = bordersByColumn.map((borders) => anyBetween(borders, from, to));
    const rowAbove = slots[index - 1] ?? [];
    for (const above of new Set(rowAbove)) {
      const [first, end] = [rowAbove.indexOf(above), rowAbove.lastIndexOf(above) + 1];
      const isFree = (cell: Cell | null) =>
        !cell ||
        (cell.content.length === 0 &&
          divided.includes(true) &&
          row.indexOf(cell) >= first &&
          row.lastIndexOf(cell) < end);
      if (
        above &&
        row.slice(first, end).every(isFree) &&
        !divided.slice(first, end).includes(true)
      ) {
        row.fill(above, first, end);
      }
    }
  });
}
