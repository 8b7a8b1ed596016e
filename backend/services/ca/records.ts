import type { EditorTask } from '@prumo/domain/dtos/editorTask';
import { PAGE_SIZE, type SearchQuery } from '@prumo/domain/dtos/page';
import { caNumber, type CaRecord } from '@prumo/domain/models/ca';
import { CA_DATA_FRESH_DAYS, caStatusOn, isCaDataOld } from '@prumo/domain/rules/ca';
import { brasiliaDayOf, formatDay } from '@prumo/domain/rules/dates';
import { eq, sql } from 'drizzle-orm';
import { caBase, caRecords } from '../../data/tables/ca';
import { holdsWords } from '../../data/textSearch';
import type { Context } from '../context';

export const isAmong = (numbers: number[]) => sql`${caRecords.number} = any(${sql.param(numbers)})`;

export async function readCaBase({ db }: Context) {
  const [base] = await db.select().from(caBase);
  return base ?? null;
}

/** Those of the numbers that exist, in order, each with today's status. */
export async function findCas({ db, clock }: Context, numbers: number[]): Promise<CaRecord[]> {
  const rows = await db
    .select({ ca: caRecords, dataDate: caBase.dataDate })
    .from(caRecords)
    .crossJoin(caBase)
    .where(isAmong(numbers))
    .orderBy(caRecords.number);
  const today = brasiliaDayOf(clock());
  return rows.map(({ ca, dataDate }) => ({
    ...ca,
    number: String(ca.number),
    status: caStatusOn(today, ca),
    dataDate,
  }));
}

function matching(search: string) {
  const { data: number } = caNumber.safeParse(search.replace(/^ca/i, ''));
  return number
    ? eq(caRecords.number, Number(number))
    : holdsWords([caRecords.equipment, caRecords.manufacturer, caRecords.reference], search);
}

export async function searchCas(context: Context, { search, page }: SearchQuery) {
  // One pass gives the page and the total, since a search by words reads every record.
  const found = await context.db
    .select({ number: caRecords.number, total: sql`count(*) over ()`.mapWith(Number) })
    .from(caRecords)
    .where(matching(search))
    .orderBy(caRecords.number)
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE);
  const numbers = found.map(({ number }) => number);
  const items = await findCas(context, numbers);
  return { items, total: found[0]?.total ?? 0, page, pageSize: PAGE_SIZE };
}

export async function findCaTasks(context: Context): Promise<EditorTask[]> {
  const base = await readCaBase(context);
  if (base && !isCaDataOld(base.dataDate, brasiliaDayOf(context.clock()))) return [];
  const message = base
    ? `Atualize a base de CAs: os dados, de ${formatDay(base.dataDate)}, têm mais de ${CA_DATA_FRESH_DAYS} dias.`
    : 'Importe a base de CAs: sem ela, a consulta do app fica indisponível.';
  return [{ area: 'ca', message }];
}
