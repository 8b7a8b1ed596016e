import { checkHeader, COLUMN_COUNT, realign } from './columns';
import { cutOff } from './refusals';
import { splitCells } from './splitCells';

const HEADER = /^[#"]{0,2}(?:n\S{0,5}?[ _]?)?registro[ _]?ca *"?(?<separator>[|;,\t])/i;
// A number, then a date or nothing.
const ROW_START = /^("?) *\d+ *\1(?<separator>[|;,\t])("?)[\d/:. -]*\3\k<separator>/;

// The Ministry's longest cells have 4,000 characters.
const MAX_ROW_LENGTH = 50_000;

interface RowText {
  line: number;
  text: string;
  inQuotes: boolean;
}

const hasOddQuotes = (text: string) => text.split('"').length % 2 === 0;

const goesOn = ({ text, inQuotes }: RowText, separator: string) =>
  inQuotes &&
  text.length < MAX_ROW_LENGTH &&
  (separator !== '|' || text.split('|', COLUMN_COUNT).length < COLUMN_COUNT);

function split({ line, text }: RowText, separator = '|', addedColumns = 0) {
  const { cells, badlyQuoted } = splitCells(text, separator);
  const known = cells.slice(0, Math.max(COLUMN_COUNT, cells.length - addedColumns));
  return { line, cells: realign(known, separator), badlyQuoted };
}

/**
 * Gives each row's cells and the line on which it starts. Rows are told apart before quotes are
 * read, so a quote that never closes cannot swallow the CAs after it.
 */
export async function* readRows(lines: AsyncIterable<string>) {
  let separator: string | undefined;
  let addedColumns = 0;
  let row: RowText | undefined;
  let line = 0;
  let endsInLineBreak = false;

  for await (const rawText of lines) {
    line++;
    endsInLineBreak = rawText === '';
    // PostgreSQL cannot store a NUL.
    const text = rawText.replace(/^\uFEFF+/, '').replaceAll('\0', '');
    const header = HEADER.exec(text);
    const start = header ?? ROW_START.exec(text);
    separator ??= start?.groups?.separator;

    if (row && separator && !start && goesOn(row, separator)) {
      row.text += `\n${text}`;
      row.inQuotes = !hasOddQuotes(text);
    } else if (header && separator) {
      const titles = splitCells(text, separator).cells;
      checkHeader(titles);
      addedColumns = titles.length - COLUMN_COUNT;
    } else if (/[^\s|;,"]/.test(text)) {
      if (row) yield split(row, separator, addedColumns);
      row = { line, text, inQuotes: hasOddQuotes(text) };
    }
  }

  if (!row) return;
  const last = split(row, separator, addedColumns);
  const isUnfinished = last.badlyQuoted || last.cells.length < COLUMN_COUNT;
  const stopsShort = !endsInLineBreak || row.inQuotes;
  if (isUnfinished && stopsShort && /^"?\d/.test(row.text)) throw cutOff(row.line);
  yield last;
}
