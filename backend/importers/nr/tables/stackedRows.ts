import { type Cell, cellsOf, isLine, type Line, type Table } from '../layout/blocks';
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

/** Each cell that is split, with its content for each new row. */
type Split = Map<Cell, Cell['content'][]>;

/** Lists that end in as many numbers each pair in order, even where one has slipped by a line. */
function splitInOrder(stacks: Cell[]): Split | null {
  const counts = stacks
    .map(linesOf)
    .map((lines) => lines.length - 1 - lines.findLastIndex(({ text }) => !/\d$/.test(text)));
  if (new Set(counts).size > 1 || Math.min(...counts) < FEWEST_STACKED) return null;
  const length = Math.max(...stacks.map(({ content }) => content.length));
  const parts = ({ content }: Cell) => [
    ...Array.from({ length: length - content.length }, () => []),
    ...content.map((block) => [block]),
  ];
  return new Map(stacks.map((cell) => [cell, parts(cell)]));
}

/** Cuts the cells at each height where two or more of the lists begin a row. */
function splitByLevel(stacks: Cell[], cells: Cell[]): Split | null {
  const starts = stacks.flatMap(rowStarts);
  const levels = levelsOf(starts);
  const shared = levels.filter((level) => starts.filter((line) => isAt(line, level)).length > 1);
  if (shared.length < Math.max(FEWEST_STACKED, levels.length / 2)) return null;
  const rowOf = (block: Box) =>
    Math.max(
      shared.findLastIndex((level) => middleY(block) >= level - SAME_LEVEL),
      0,
    );
  const parts = ({ content }: Cell) =>
    shared.map((_, at) => content.filter((block) => rowOf(block) === at));
  const listed = cells.filter((cell) =>
    rowStarts(cell).some((line) => shared.some((level) => isAt(line, level))),
  );
  return new Map(listed.map((cell) => [cell, parts(cell)]));
}

function splitCells(cells: Cell[]): Split | null {
  const stacks = cells.filter((cell) => rowStarts(cell).length >= FEWEST_STACKED);
  if (stacks.length < 2 || !stacks.some(listsValues)) return null;
  const endTogether =
    levelsOf(stacks.flatMap((cell) => linesOf(cell).slice(-1))).length < stacks.length;
  return endTogether ? splitByLevel(stacks, cells) : splitInOrder(stacks);
}

/** Two lines could be one value that wraps, so they count as a list only if both are bare numbers. */
function splitPairs(cells: Cell[]): Split | null {
  const isPair = ({ content }: Cell) =>
    content.length === 2 &&
    content.every((block) => isLine(block) && /^\P{L}*\d$/u.test(block.text));
  return cells.length > 1 && cells.every(isPair)
    ? new Map(cells.map((cell) => [cell, cell.content.map((line) => [line])]))
    : null;
}

/**
 * Some tables are one tall row whose cells list their values side by side (85 dB beside 8 hours).
 * On a narrow screen those would slip out of line, so each level becomes a row.
 */
export function splitStackedRows(table: Table): Table {
  let followsLists = false;
  const slots = table.slots.flatMap((row, index) => {
    const neighbours = [...(table.slots[index - 1] ?? []), ...(table.slots[index + 1] ?? [])];
    const cells = cellsOf(row).filter((cell) => !neighbours.includes(cell));
    const split = splitCells(cells) ?? (followsLists ? splitPairs(cells) : null);
    followsLists = split !== null;
    if (!split) return [row];
    const [newRows = []] = split.values();
    return newRows.map((_, at) => {
      const parts = new Map(
        [...split].map(([cell, contents]) => [cell, { ...cell, content: contents[at] ?? [] }]),
      );
      return row.map((cell) => (cell && parts.get(cell)) ?? cell);
    });
  });
  return { ...table, slots };
}
