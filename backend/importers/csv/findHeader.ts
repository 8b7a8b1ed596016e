import { Refusal } from '@prumo/domain/dtos/errors';
import type { CsvColumn } from '@prumo/domain/rules/csvColumns';
import { placeLabel } from '@prumo/domain/rules/csvPlace';
import { foldText } from '@prumo/domain/rules/text';
import { theColumns } from '../wording';
import { type SplitRow, splitRows } from './splitRows';

const DELIMITERS = [';', ',', '\t', '|'];
const SEARCHED_BYTES = 64 * 1024;
const SEARCHED_ROWS = 30;

export interface Header extends SplitRow {
  delimiter: string;
  /** Where each column that the file has stands. */
  positions: Map<CsvColumn, number>;
}

const nameKey = (name: string) => foldText(name).replace(/[^a-z0-9]/g, '');

function positionsIn({ cells }: SplitRow, columns: CsvColumn[]): Header['positions'] {
  const keys = cells.map(nameKey);
  return new Map(
    columns.flatMap((column) => {
      const names = [column.label, ...(column.aliases ?? [])];
      const position = names.map((name) => keys.indexOf(nameKey(name))).find((at) => at >= 0);
      return position === undefined ? [] : [[column, position]];
    }),
  );
}

function faultOf({ cells, positions }: Header, required: CsvColumn[]) {
  const missing = required.filter((column) => !positions.has(column)).map(({ label }) => label);
  if (missing.length > 0) {
    return `${missing.length === 1 ? 'falta' : 'faltam'} ${theColumns(missing)} no cabeçalho.`;
  }
  const keys = cells.map(nameKey);
  const doubled = [...positions.values()].find((at) => keys.includes(keys[at] ?? '', at + 1));
  return doubled === undefined
    ? undefined
    : `a coluna “${cells[doubled]}” aparece duas vezes no cabeçalho. Deixe só uma.`;
}

/** The row, and the delimiter, that name the most columns. Whatever stands above it is a title. */
export async function findHeader(text: Buffer, columns: CsvColumn[]): Promise<Header> {
  let best: Header | undefined;
  for (const delimiter of DELIMITERS) {
    let searched = 0;
    for await (const row of splitRows(text.subarray(0, SEARCHED_BYTES), delimiter)) {
      const positions = positionsIn(row, columns);
      if (positions.size > (best?.positions.size ?? 0)) best = { ...row, delimiter, positions };
      if (++searched === SEARCHED_ROWS) break;
    }
  }

  const required = columns.filter((column) => column.required);
  if (!best) {
    const needed = theColumns(required.map(({ label }) => label));
    const advice = `O arquivo precisa de uma linha com ${needed}, como no modelo.`;
    throw new Refusal('invalid_file', `Cabeçalho não encontrado. ${advice}`);
  }
  const fault = faultOf(best, required);
  if (fault) throw new Refusal('invalid_file', `${placeLabel(best.place)}: ${fault}`);
  return best;
}
