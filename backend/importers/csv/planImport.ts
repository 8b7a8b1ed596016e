import type { CsvPlace, CsvPreview, CsvRowStatus, CsvRowText } from '@prumo/domain/dtos/csvImport';
import { Refusal } from '@prumo/domain/dtos/errors';
import { placeLabel } from '@prumo/domain/rules/csvPlace';
import { foldText } from '@prumo/domain/rules/text';
import { readRows } from './readRows';
import type { Sheet } from './sheet';

const MAX_PROBLEMS = 100;
const ROWS_SHOWN_PER_STATUS = 200;

/** The substance of each stored record, under its identity. */
export type Fingerprints = Map<string, string>;

export function fingerprintOf<Item>(sheet: Sheet<Item>, item: Item): [string, string] {
  const fold = (parts: unknown[] = []) => foldText(parts.join('\0'));
  return [fold(sheet.identity(item)), fold(sheet.substance?.of(item))];
}

/** Reads a file against what is stored. `items` has each of its records once, in the file's order. */
export async function planImport<Item>(
  sheet: Sheet<Item>,
  file: Buffer,
  stored: Fingerprints,
  whenDifferent: 'differs' | 'changed' = 'differs',
) {
  const { rows, ignoredColumns } = await readRows(sheet, file);
  const counts = { new: 0, changed: 0, differs: 0, existing: 0, repeated: 0, annulled: 0 };
  const preview: CsvPreview = {
    counts,
    rows: [],
    problems: [],
    stoppedEarly: false,
    ignoredColumns,
  };
  const items: Item[] = [];
  const newItems: Item[] = [];
  const seen = new Map<string, { place: CsvPlace; substance: string }>();

  function tally(place: CsvPlace, status: CsvRowStatus, describe: () => CsvRowText) {
    if (++counts[status] > ROWS_SHOWN_PER_STATUS) return;
    preview.rows.push({ ...place, status, ...describe() });
  }

  function compare(place: CsvPlace, item: Item) {
    const countAs = (status: CsvRowStatus) => tally(place, status, () => sheet.describe(item));
    const [identity, substance] = fingerprintOf(sheet, item);
    const earlier = seen.get(identity);
    if (earlier?.substance === substance) return countAs('repeated');
    if (earlier) {
      const other = placeLabel(earlier.place).toLowerCase();
      const message = `Repete a ${other} com ${sheet.substance?.label}. Deixe só uma das duas.`;
      return void preview.problems.push({ ...place, message });
    }
    seen.set(identity, { place, substance });
    items.push(item);
    if (stored.get(identity) === substance) return countAs('existing');
    if (stored.has(identity)) return countAs(whenDifferent);
    newItems.push(item);
    countAs('new');
  }

  for await (const row of rows) {
    preview.stoppedEarly = preview.problems.length === MAX_PROBLEMS;
    if (preview.stoppedEarly) break;
    if ('item' in row) compare(row.place, row.item);
    else if ('annulled' in row) tally(row.place, 'annulled', () => row.annulled);
    else preview.problems.push({ ...row.place, message: row.problem });
  }
  if (preview.rows.length + preview.problems.length === 0) {
    throw new Refusal('invalid_file', 'O arquivo não tem nenhuma linha abaixo do cabeçalho.');
  }
  return { preview, items, newItems };
}

/** One bad row stops the whole file. */
export function refuseProblems({ problems }: CsvPreview) {
  const [first] = problems;
  if (!first) return;
  const message = `Nada foi importado. ${placeLabel(first)}: ${first.message}`;
  throw new Refusal('invalid_file', message, { problems });
}
