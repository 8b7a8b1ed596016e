import { type Cell, isLine, type Line, type PageBlock, type Table } from '../layout/blocks';
import { textOf } from '../layout/spans';
import { enclose } from '../pdf/geometry';
import { findColumns, placeInColumns } from './columns';

/** A list's marker before a tab: "a)", "1:", "34.17.2". */
const LIST_MARKER = /^([\w.]+[).:]|\d+(\.\d+){2,}|[-–•●▪])$/;

function hasColumns(block: PageBlock): block is Line {
  const [first = '', ...others] = isLine(block)
    ? block.phrases.map(({ spans }) => textOf(spans))
    : [];
  const isJustified = others.length > 2 && others.every((text) => /^\p{Ll}\S*$/u.test(text));
  return !isJustified && others.length > (LIST_MARKER.test(first) ? 1 : 0);
}

const cellsOf = (line: Line): Cell[] =>
  line.phrases.map((phrase) => ({
    left: phrase.left - line.size / 2,
    right: phrase.right + line.size / 2,
    content: [{ ...line, ...phrase, text: textOf(phrase.spans), phrases: [phrase] }],
  }));

function asTable(lines: Line[]): Table | null {
  const [first, second] = lines;
  const rows = lines.map(cellsOf);
  const columns = findColumns(rows.flat());
  const slots = placeInColumns(rows, columns);
  const linesUp = slots.every((row, index) => row.filter(Boolean).length === rows[index]?.length);
  if (!first || !second || !linesUp || !rows.some((row) => row.length === columns.length))
    return null;
  return { ...enclose(lines), kind: 'table', page: first.page, slots };
}

/** Turns neighbouring lines that are set in columns, with neither tags nor borders, into a table. */
export function gatherAlignedTables(blocks: readonly PageBlock[]): PageBlock[] {
  const runs: PageBlock[][] = [];
  for (const block of blocks) {
    const run = runs.at(-1);
    if (run?.every(hasColumns) && hasColumns(block)) run.push(block);
    else runs.push([block]);
  }
  return runs.flatMap((run) => (run.every(hasColumns) && asTable(run)) || run);
}
