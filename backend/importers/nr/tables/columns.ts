import type { Cell, Row } from '../layout/blocks';

/** Cells may overlap by this many points and still be in different columns. */
const EDGE_SLACK = 2;

/** The fewest x positions such that each cell holds one. A merged cell holds several. */
export function findColumns(cells: readonly Cell[]): number[] {
  const columns: { left: number; right: number }[] = [];
  for (const { left, right } of cells.toSorted((a, b) => a.right - b.right)) {
    const [before, last] = [columns.at(-2), columns.at(-1)];
    if (!last || left > last.right - EDGE_SLACK) columns.push({ left, right });
    else if (!before || left > before.right - EDGE_SLACK) last.left = Math.max(last.left, left);
  }
  return columns.map(({ left, right }) => (left + right) / 2);
}

/** Puts each row's cells in the columns that they cover. No cell is ever left out. */
export function placeInColumns(rows: readonly Cell[][], columns: number[]): Row[] {
  return rows.map((cells) => {
    const slots = columns.map(
      (x) => cells.find(({ left, right }) => left <= x && x <= right) ?? null,
    );
    return cells.every((cell) => slots.includes(cell)) ? slots : [...cells];
  });
}
