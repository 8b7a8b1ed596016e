import {
  type Cell,
  cellsOf,
  cellText,
  type PageBlock,
  type Row,
  type Table,
} from '../layout/blocks';
import { awaitsMore } from '../layout/markers';
import { isFrame } from '../pdf/tags';
import { findColumns, placeInColumns } from './columns';

/** In points. */
const SAME_EDGE = 6;

const near = (a: number, b: number) => Math.abs(a - b) < SAME_EDGE;
const rowText = (row?: Row) => cellsOf(row).map(cellText).join('|');
const cellOver = (cell: Cell, rowAbove: Row | undefined) =>
  cellsOf(rowAbove).find(({ left, right }) => near(left, cell.left) && near(right, cell.right));

/** Makes one table of a table that runs over several pages, as if no page had ended in it. */
export function joinTables(blocks: readonly PageBlock[]): PageBlock[] {
  const joined: PageBlock[] = [];
  for (const block of blocks) {
    const before = joined.at(-1);
    if (block.kind !== 'table') {
      joined.push(block);
    } else if (before?.kind === 'table' && runsOn(before, block)) {
      joined[joined.length - 1] = { ...block, slots: joinSlots(before.slots, block.slots) };
    } else {
      const content = block.slots.flatMap(cellsOf).flatMap((cell) => cell.content);
      joined.push(...(isFrame(block.slots) ? new Set(content) : [block]));
    }
  }
  return joined;
}

function runsOn(before: Table, after: Table): boolean {
  if (after.page !== before.page + 1) return false;
  const cells = after.slots.flatMap(cellsOf);
  if (isFrame(after.slots)) {
    const lastRow = before.slots.at(-1);
    return cellsOf(lastRow).length > 1 && cells.every((cell) => cellOver(cell, lastRow));
  }
  const edges = [...new Set(before.slots.flatMap(cellsOf).map(({ left }) => left))];
  const aligned = cells.filter(({ left }) => edges.some((edge) => near(edge, left)));
  return aligned.length >= cells.length * 0.75;
}

/** Whether a page's first row is the rest of a row that the page break cut. */
function isRemainder(row: Row | undefined, rowAbove: Row | undefined): boolean {
  const filled = (cells: Row | undefined) =>
    cellsOf(cells).filter(({ content }) => content.length > 0);
  const cells = filled(row);
  if (cells.length >= filled(rowAbove).length || !cells.every((cell) => cellOver(cell, rowAbove)))
    return false;
  const readsOn = (cell: Cell) => {
    const above = cellText(cellOver(cell, rowAbove));
    return /^\p{Ll}/u.test(cellText(cell)) || above.endsWith(',') || awaitsMore(above);
  };
  return cellsOf(row).length === 1 || (cells.length > 0 && cells.every(readsOn));
}

function joinSlots(before: Row[], after: Row[]): Row[] {
  const repeatedHeadings = after.findIndex((row, index) => rowText(row) !== rowText(before[index]));
  const added = after.slice(Math.max(repeatedHeadings, 0));
  const lastRow = before.at(-1);
  if (isRemainder(added[0], lastRow)) {
    for (const cell of cellsOf(added.shift()))
      cellOver(cell, lastRow)?.content.push(...cell.content);
  }
  const rows = [...before, ...added].map(cellsOf);
  const slots = placeInColumns(rows, findColumns(rows.flat()));
  // A merged cell that began on the earlier page leaves its slots on this one unused.
  slots.slice(before.length).forEach((row, index) => {
    const rowAbove = slots[before.length + index - 1] ?? [];
    for (const above of cellsOf(lastRow)) {
      const [first, end] = [rowAbove.indexOf(above), rowAbove.lastIndexOf(above) + 1];
      if (first >= 0 && row.slice(first, end).every((slot) => !slot)) row.fill(above, first, end);
    }
  });
  return slots;
}
