import { type Cell, isLine, type Line, type Table } from '../layout/blocks';
import { type Box, distinctPositions, middleY } from '../pdf/geometry';

const FEWEST_STACKED = 3;
/** In points. */
const SAME_LEVEL = 2;

const linesOf = (cell: Cell) => cell.content.filter(isLine);
const isAt = (box: Box, level: number) => Math.abs(middleY(box) - level) <= SAME_LEVEL;
const levelsOf = (lines: Line[]) => distinctPositions(lines.map(middleY), SAME_LEVEL);

/** The lines that may begin a row: all but those that carry on a sentence. */
const rowStarts = (cell: Cell) =>
  linesOf(cell).filter(({ paragraphTag, text, sideways }, index, lines) => {
    const above = lines[index - 1];
    return !sideways && !(above && above.paragraphTag === paragraphTag && /^[\p{Ll}(]/u.test(text));
  });

/** Whether a cell lists values. One range that wraps ("101", "a", "120") is no list. */
function listsValues(cell: Cell): boolean {
  const texts = linesOf(cell).map(({ text }) => text);
  const values = texts.filter((text) => /^\W*\d/.test(text));
  return values.length > texts.length / 2 && !texts.some((text) => /(^| )a$|^a /.test(text));
}

/** The heights at which two or more of the cells begin a row; none, if they are not lists. */
function sharedLevels(cells: Cell[]): number[] {
  const stacks = cells.filter((cell) => rowStarts(cell).length >= FEWEST_STACKED);
  const starts = stacks.flatMap(rowStarts);
  const levels = levelsOf(starts);
  const shared = levels.filter((level) => starts.filter((line) => isAt(line, level)).length > 1);
  // Lists that end at different heights have slipped in the original, and would pair wrongly.
  const endTogether =
    levelsOf(stacks.flatMap((cell) => linesOf(cell).slice(-1))).length < stacks.length;
  const lineUp = shared.length >= Math.max(FEWEST_STACKED, levels.length / 2);
  return lineUp && endTogether && stacks.some(listsValues) ? shared : [];
}

const between = (cell: Cell, from: number, to: number): Cell => ({
  ...cell,
  content: cell.content.filter((block) => middleY(block) >= from && middleY(block) < to),
});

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
    const levels = sharedLevels(own);
    if (levels.length === 0) return [row];

    const listed = own.filter((cell) =>
      rowStarts(cell).some((line) => levels.some((level) => isAt(line, level))),
    );
    return levels.map((level, at) => {
      const [from, to] = [at === 0 ? -Infinity : level, levels[at + 1] ?? Infinity];
      const parts = new Map(
        listed.map((cell) => [cell, between(cell, from - SAME_LEVEL, to - SAME_LEVEL)]),
      );
      return row.map((cell) => (cell && parts.get(cell)) ?? cell);
    });
  });
  return { ...table, slots };
}
