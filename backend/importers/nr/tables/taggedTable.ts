import { type Cell, cellsOf, type Figure, type Row, type Table } from '../layout/blocks';
import { hasInk, readLines } from '../layout/lines';
import type { Glyph } from '../pdf/drawing';
import { type Box, enclose, middleX, middleY } from '../pdf/geometry';
import type { Page } from '../pdf/readPages';
import { anyBetween, Borders } from './borders';
import { findColumns, placeInColumns } from './columns';

/** In points. A blank cell narrower than this only pads the two beside it. */
const NARROWEST_COLUMN = 12;

interface CellContent {
  glyphs: Glyph[];
  figures: Figure[];
}

/** An empty cell still holds a space, which tells where it is. */
function contentBox({ glyphs, figures }: CellContent): Box {
  const visible = [...glyphs.filter(hasInk), ...figures];
  return enclose(visible.length > 0 ? visible : glyphs.slice(0, 1));
}

const withoutPadding = (row: Cell[]) =>
  row.filter(
    ({ content, left, right }, index) =>
      content.length > 0 ||
      right - left >= NARROWEST_COLUMN ||
      index === 0 ||
      index === row.length - 1,
  );

/** The height of a row's first line. */
const levelOf = (row: CellContent[]) =>
  Math.min(
    ...row.flatMap(({ glyphs, figures }) => [...glyphs.slice(0, 1), ...figures]).map(middleY),
  );

/** The tags give rows and cells. pdf.js gives no spans, so merges are read from the borders. */
export function readTaggedTable(tagged: CellContent[][], page: Page): Table {
  const rows = tagged
    .map((row) => row.filter(({ glyphs, figures }) => glyphs.length + figures.length > 0))
    .filter((row) => row.length > 0)
    // The tags do not always list a row's cells from left to right.
    .map((row) => row.sort((a, b) => middleX(contentBox(a)) - middleX(contentBox(b))));
  const borders = new Borders(page.shapes);
  const bounds = enclose(rows.flat().map(contentBox));
  const cells = rows.map((row) => withoutPadding(measureRow(row, bounds, borders, page)));
  // Rows that all have as many cells line up by their order, even if one is drawn out of place.
  const isRegular = cells.length > 3 && new Set(cells.map(({ length }) => length)).size === 1;
  const columns = findColumns((isRegular ? cells.slice(0, 1) : cells).flat());
  const slots: Row[] = isRegular ? cells : placeInColumns(cells, columns);

  const bordersByColumn = columns.map((x) => borders.down(x));
  slots.forEach((row, index) => {
    const [rowAbove, tags, tagsAbove] = [slots[index - 1], rows[index], rows[index - 1]];
    if (!rowAbove || !tags || !tagsAbove) return;
    const [from, to] = [levelOf(tagsAbove), levelOf(tags)];
    const divided = bordersByColumn.map((ys) => anyBetween(ys, from, to));
    // Between rows with no border at all, only a cell missing from the tags shows a merge.
    if (divided.includes(true) || tags.length < cellsOf(rowAbove).length) {
      mergeDownwards(rowAbove, row, divided);
    }
  });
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
    const halfwayLeft = before ? (before.right + box.left) / 2 : box.left;
    const halfwayRight = after ? (box.right + after.left) / 2 : table.right;
    return {
      content: [...readLines(cell.glyphs, page), ...cell.figures],
      left: Number.isFinite(left) ? left : halfwayLeft,
      right: Number.isFinite(right) ? right : halfwayRight,
    };
  });
}

/** A cell runs on into the slot below if that is unused or blank and no border comes between. */
function mergeDownwards(rowAbove: Row, row: Row, divided: boolean[]) {
  for (const above of cellsOf(rowAbove)) {
    const [first, end] = [rowAbove.indexOf(above), rowAbove.lastIndexOf(above) + 1];
    const isBlank = (cell: Cell) =>
      cell.content.length === 0 && row.indexOf(cell) >= first && row.lastIndexOf(cell) < end;
    const isFree = row
      .slice(first, end)
      .every((cell) => !cell || (isBlank(cell) && divided.includes(true)));
    if (isFree && !divided.slice(first, end).includes(true)) row.fill(above, first, end);
  }
}
