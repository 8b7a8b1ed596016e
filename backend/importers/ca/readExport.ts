import type { CaImportReport } from '@prumo/domain/dtos/caBase';
import type { StoredCa } from '../../data/tables/ca';
import { createExportDating } from './exportDay';
import { readCa } from './readCa';
import { readLines } from './readLines';
import { readRows } from './readRows';
import { notAnExport } from './refusals';

const BATCH_CHARACTERS = 250_000;
const MOST_REFUSALS_LISTED = 200;
// So many rows with no CA among them are some other file, which is not worth reading to its end.
const MOST_ROWS_BEFORE_A_CA = 1000;

/** Takes the next CAs. One that comes again in a later batch replaces its earlier self. */
type Store = (cas: StoredCa[], rowsRead: number) => Promise<void>;

/** Streams the Ministry's export into `store`, keeping in memory only each CA's best precedence. */
export async function readExport(path: string, today: string, store: Store) {
  const best = new Map<number, string>();
  const batch = new Map<number, StoredCa>();
  const dating = createExportDating(today);
  const refusals: CaImportReport['refusals'] = [];
  let rowsRead = 0;
  let rowsRefused = 0;
  let batchCharacters = 0;

  async function flush() {
    await store([...batch.values()], rowsRead);
    batch.clear();
    batchCharacters = 0;
  }

  for await (const { line, cells } of readRows(readLines(path))) {
    rowsRead++;
    const reading = readCa(cells);
    if ('cause' in reading) {
      if (++rowsRefused <= MOST_REFUSALS_LISTED) refusals.push({ line, cause: reading.cause });
      if (best.size === 0 && rowsRead > MOST_ROWS_BEFORE_A_CA) break;
      continue;
    }
    const { ca, precedence } = reading;
    dating.add(ca);
    if (precedence <= (best.get(ca.number) ?? '')) continue;
    best.set(ca.number, precedence);
    batch.set(ca.number, ca);
    batchCharacters += cells.reduce((sum, cell) => sum + cell.length, 0);
    if (batchCharacters >= BATCH_CHARACTERS) await flush();
  }

  if (best.size === 0) {
    const [first] = refusals;
    throw notAnExport(first ? `Linha ${first.line}: ${first.cause}` : 'Ele não tem nenhum CA.');
  }
  if (batch.size > 0) await flush();
  return { dataDate: dating.day(), rowsRead, casStored: best.size, rowsRefused, refusals };
}
