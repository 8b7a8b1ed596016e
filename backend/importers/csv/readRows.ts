import type { CsvPlace, CsvRowText } from '@prumo/domain/dtos/csvImport';
import type { z } from 'zod';
import { quoted, theColumns } from '../wording';
import { decodeCsv } from './decodeCsv';
import { findHeader, type Header } from './findHeader';
import type { Cells, Sheet } from './sheet';
import { type SplitRow, splitRows } from './splitRows';

// A lost character, UTF-8 once read as Windows-1252, or the accents of an MS-DOS or Macintosh CSV.
const GARBLED = /[\ufffd\x80-\x9f]|Ã[¡¢£§©ª³µº]|\p{L}[‡‚‹Æ]\p{L}|\p{Ll}Ž/u;

type Reading<Item> = { item: Item } | { annulled: CsvRowText } | { problem: string };

function shapeProblem({ cells, unclosedQuote }: SplitRow, header: Header) {
  if (unclosedQuote) return 'Uma célula abre aspas (") e não as fecha. Feche-as ou apague-as.';
  const stray = cells.slice(header.cells.findLastIndex(Boolean) + 1).find(Boolean);
  const advice = 'Um texto que contém o separador precisa estar entre aspas.';
  return stray && `${quoted(stray)} ficou além da última coluna do cabeçalho. ${advice}`;
}

function garbledProblem(cells: Cells) {
  const text = Object.values(cells).find((cell) => GARBLED.test(cell));
  const word = text?.split(/\s/).find((word) => GARBLED.test(word));
  const advice = 'Corrija o texto e salve a planilha como “CSV UTF-8”.';
  return word && `Os acentos de ${quoted(word)} estão ilegíveis. ${advice}`;
}

function valueProblem(columns: Sheet<unknown>['columns'], cells: Cells, { issues }: z.ZodError) {
  const causes: string[] = [];
  const empty: string[] = [];
  for (const [key, { label }] of Object.entries(columns)) {
    const issue = issues.find(({ path }) => path[0] === key);
    if (issue && cells[key]) causes.push(`${label} ${quoted(cells[key])}: ${issue.message}`);
    else if (issue) empty.push(label);
  }
  if (empty.length > 0) causes.push(`Preencha ${theColumns(empty)}.`);
  return causes.join(' ');
}

function readRow<Item>(sheet: Sheet<Item>, header: Header, row: SplitRow): Reading<Item> {
  const cells: Cells = {};
  for (const [key, column] of Object.entries(sheet.columns)) {
    cells[key] = row.cells[header.positions.get(column) ?? row.cells.length] ?? '';
  }
  const problem = shapeProblem(row, header) ?? garbledProblem(cells);
  if (problem) return { problem };
  const annulled = sheet.annulled?.(cells);
  if (annulled) return { annulled };
  const { data, error } = sheet.schema.safeParse(cells);
  return error ? { problem: valueProblem(sheet.columns, cells, error) } : { item: data };
}

/** Refuses a file with no usable header. Otherwise gives, for each row, its record or why there is none. */
export async function readRows<Item>(sheet: Sheet<Item>, file: Buffer) {
  const text = Buffer.from(decodeCsv(file));
  const header = await findHeader(text, Object.values(sheet.columns));
  const read = new Set(header.positions.values());
  // Tables that were pasted one under the other repeat their header.
  const isHeader = ({ cells }: SplitRow) => header.cells.every((name, at) => name === cells[at]);

  async function* rows(): AsyncGenerator<{ place: CsvPlace } & Reading<Item>> {
    for await (const row of splitRows(text, header.delimiter)) {
      if (row.place.line <= header.place.line || isHeader(row)) continue;
      yield { place: row.place, ...readRow(sheet, header, row) };
    }
  }
  return { rows: rows(), ignoredColumns: header.cells.filter((name, at) => name && !read.has(at)) };
}
