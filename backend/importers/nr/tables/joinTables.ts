import { type Cell, cellText, type PageBlock, type Table } from '../layout/blocks';
import { findColumns, placeInColumns } from './columns';

type Row = (Cell | null)[];

const SAME_EDGE = 6;

const cellsOf = (row: Row = []) => [...new Set(row)].filter((cell) => cell !== null);
const rowText = (row?: Row) => cellsOf(row).map(cellText).join('|');

/** Makes one table of a table that runs over several pages. */
export function joinTables(blocks: readonly PageBlock[]): PageBlock[] {
  const joined: PageBlock[] = [];
  for (const block of blocks) {
    const before = joined.at(-1);
    if (block.kind === 'table' && before?.kind === 'table' && runsOn(before, block)) {
      joined[joined.length - 1] = { ...block, slots: joinSlots(before.slots, block.slots) };
    } else {
      joined.push(block);
    }
  }
  return joined;
}

function runsOn(before: Table, after: Table): boolean {
  if (after.page !== before.page + 1) return false;
  const edges = [...new Set(before.slots.flatMap(cellsOf).map(({ left }) => left))];
  const cells = after.slots.flatMap(cellsOf);
  const aligned = cells.filter(({ left }) =>
    edges.some((edge) => Math.abs(edge - left) < SAME_EDGE),
  );
  return aligned.length >= cells.length * 0.75;
}

function joinSlots(before: Row[], after: Row[]): Row[] {
  // Where a heading is repeated depends on the layout, so it is kept only once.
  const firstNew = after.findIndex((row, index) => rowText(row) !== rowText(before[index]));
  const rows = [...before, ...after.slice(Math.max(firstNew, 0))].map(cellsOf);
  const slots = placeInColumns(rows, findColumns(rows.flat()));
  // A merged cell that began on the earlier page leaves its slots on this one unused.
  slots.slice(before.length).forEach((row, index) => {
    const rowAbove = slots[before.length + index - 1] ?? [];
    for (const above of cellsOf(slots[before.length - 1])) {
      const [first, end] = [rowAbove.indexOf(above), rowAbove.lastIndexOf(above) + 1];
      if (first >= 0 && row.slice(first, end).every((slot) => !slot)) row.fill(above, first, end);
    }
  });
  return slots;
}
