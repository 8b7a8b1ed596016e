import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { CsvPlace } from '@prumo/domain/dtos/csvImport';
import { Refusal } from '@prumo/domain/dtos/errors';
import { formatNumber } from '@prumo/domain/rules/text';
import { type Info, parse } from 'csv-parse';

const BYTES_A_TURN = 8 * 1024;
const EXCEL_COLUMNS = 16_384;
// Time and memory go by the row, and 10 MB can hold millions of them.
const MAX_ROWS = 50_000;
const TOO_MANY_ROWS = `O arquivo passa de ${formatNumber(MAX_ROWS)} linhas. Exclua as linhas vazias entre os dados, ou divida a planilha e importe cada parte.`;
const LINE_BREAK = /\r\n?|\n/g;

export interface SplitRow {
  place: CsvPlace;
  cells: string[];
  /** A quote opens here and does not close, so the cells are not to be trusted. */
  unclosedQuote: boolean;
}

interface ParsedRecord {
  record: string[];
  raw: string;
  info: Info;
}

/** A spreadsheet saves every row that was ever formatted, up to a million, as a row of delimiters. */
function withoutBlankEnd(text: Buffer, delimiter: string) {
  const blanks = new Set(Buffer.from(`${delimiter} \r\n`));
  return text.subarray(0, text.findLastIndex((byte) => !blanks.has(byte)) + 1);
}

/** Lets the server answer others between one piece and the next. */
async function* piecesOf(bytes: Buffer) {
  for (let start = 0; start < bytes.length; start += BYTES_A_TURN) {
    yield bytes.subarray(start, start + BYTES_A_TURN);
    await nextTurn();
  }
}

// Relaxed quoting keeps the opening quote of a cell that never closed, and the lines that it swallowed.
const swallowsLines = ({ record, raw }: ParsedRecord) =>
  record.some((cell) => /^".*[\r\n]/.test(cell) && !raw.includes(cell.replaceAll('"', '""')));

const tidy = (cell: string) =>
  cell.replace(LINE_BREAK, '\n').replaceAll('\u00a0', ' ').normalize().trim();

/** The rows of a UTF-8 text that hold anything. */
export async function* splitRows(text: Buffer, delimiter: string): AsyncGenerator<SplitRow> {
  let endsInQuote = false;
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ignore_last_delimiters: EXCEL_COLUMNS,
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_error: true,
    info: true,
    raw: true,
  }).on('skip', () => (endsInQuote = true));
  const pieces = piecesOf(withoutBlankEnd(text, delimiter));
  const records: AsyncIterable<ParsedRecord> = Readable.from(pieces).pipe(parser);

  let rowsRead = 0;
  let breaksInCells = 0;
  function nextPlace({ empty_lines }: Info): CsvPlace {
    if (++rowsRead > MAX_ROWS) throw new Refusal('too_large', TOO_MANY_ROWS);
    const sheetRow = rowsRead + empty_lines;
    return { line: sheetRow + breaksInCells, sheetRow };
  }

  for await (const parsed of records) {
    const place = nextPlace(parsed.info);
    const content = parsed.record.join(' ');
    breaksInCells += content.match(LINE_BREAK)?.length ?? 0;
    if (content.trim() === '') continue;
    yield { place, cells: parsed.record.map(tidy), unclosedQuote: swallowsLines(parsed) };
  }
  if (endsInQuote) yield { place: nextPlace(parser.info), cells: [], unclosedQuote: true };
}
