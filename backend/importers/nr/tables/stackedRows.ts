import { type Cell, isLine, type Line, type Table } from '../layout/blocks';
import { distinctPositions, middleY } from '../pdf/geometry';

const FEWEST_STACKED = 3;
const SAME_LEVEL = 2;

const linesOf = (cell: Cell) => cell.content.filter(isLine);
const isAt = (line: Line, level: number) => Math.abs(middleY(line) - level) <= SAME_LEVEL;

const paragraphStarts = (cell: Cell) =>
  linesOf(cell).filter(
    ({ paragraphTag, text }, index, lines) =>
      index === 0 ||
      (paragraphTag === undefined
        ? !/^\p{Ll}/u.test(text)
        : paragraphTag !== lines[index - 1]?.paragraphTag),
  );

/**
 * Some tables are one tall row whose cells list their values side by side (85 dB beside 8 hours).
 * On a narrow screen those would slip out of line, so each level becomes a row.
 */
export function splitStackedRows(table: Table): Table {
  const slots = table.slots.flatMap((row, index) => {
    const neighbours = [...(table.slots[index - 1] ?? []), ...(table.slots[index + 1] ?? [])];
    const own = [...new Set(row)]
      .filter((cell) => cell !== null)
      .filter((cell) => !neighbours.includes(cell));
    const stacks = own.filter((cell) => paragraphStarts(cell).length >= FEWEST_STACKED);
    const starts = stacks.map(paragraphStarts);
    const levels = distinctPositions(starts.flat().map(middleY), SAME_LEVEL);
    const shared = levels.filter(
      (level) => starts.filter((lines) => lines.some((line) => isAt(line, level))).length > 1,
    );
    const isFigures = (lines: Line[]) =>
      lines.filter(({ text }) => /^\W*\d/.test(text)).length > lines.length / 2;
    if (shared.length < Math.max(FEWEST_STACKED, levels.length / 2) || !starts.some(isFigures))
      return [row];

    const cuts = [-Infinity, ...shared.map((level) => level - SAME_LEVEL), Infinity];
    const isSplit = (cell: Cell) =>
      stacks.includes(cell) ||
      (own.includes(cell) &&
        cell.content.every(
          (block) => isLine(block) && !block.sideways && levels.some((level) => isAt(block, level)),
        ));
    return cuts.slice(1).flatMap((to, at) => {
      const parts = new Map(
        own.filter(isSplit).map((cell) => [cell, between(cell, cuts[at] ?? to, to)]),
      );
      const isEmpty = [...parts.values()].every(({ content }) => content.length === 0);
      return isEmpty ? [] : [row.map((cell) => (cell && parts.get(cell)) ?? cell)];
    });
  });
  return { ...table, slots };
}

const between = (cell: Cell, from: number, to: number): Cell => ({
  ...cell,
  content: cell.content.filter((block) => middleY(block) >= from && middleY(block) < to),
});
