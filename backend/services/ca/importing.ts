import type { CaImportReport } from '@prumo/domain/dtos/caBase';
import { Refusal } from '@prumo/domain/dtos/errors';
import { brasiliaDayOf } from '@prumo/domain/rules/dates';
import { countOf, formatNumber } from '@prumo/domain/rules/text';
import { getTableColumns, sql } from 'drizzle-orm';
import { caBase, caRecords, type StoredCa } from '../../data/tables/ca';
import { readExport } from '../../importers/ca/readExport';
import type { Context } from '../context';
import { isAmong, readCaBase } from './records';

type Reading = Omit<CaImportReport, 'casRemoved'>;

/** One transaction, after any other writer's. Lookups go on, and see the old base until it commits. */
export function withCaBaseLocked<Result>(
  context: Context,
  work: (locked: Context) => Promise<Result>,
) {
  return context.db.transaction(async (db) => {
    await db.execute(sql`lock table ${caBase} in exclusive mode`);
    return work({ ...context, db });
  });
}

async function putCas({ db }: Context, cas: StoredCa[]) {
  await db.delete(caRecords).where(isAmong(cas.map(({ number }) => number)));
  // One parameter for the whole batch: building one for each cell takes longer than the insert.
  const fields = Object.entries(getTableColumns(caRecords)).map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  await db
    .insert(caRecords)
    .select(
      sql`select * from json_to_recordset(${JSON.stringify(cas)}) as (${sql.raw(fields.join())})`,
    );
}

function tooFew({ casStored, rowsRefused, refusals: [first] }: Reading, storedBefore: number) {
  const found = countOf(casStored, 'CA', 'CAs');
  const advice = first
    ? `${countOf(rowsRefused, 'linha foi recusada', 'linhas foram recusadas')}. Linha ${first.line}: ${first.cause}`
    : 'Ele deve estar incompleto: baixe-o de novo.';
  return new Refusal(
    'invalid_file',
    `O arquivo tem ${found}, menos da metade dos ${formatNumber(storedBefore)} da base atual. ${advice}`,
  );
}

/** Replaces the stored CAs with an export's. A refusal or a failure changes nothing. */
export function importCaExport(
  context: Context,
  path: string,
  onProgress?: (rowsRead: number) => void,
): Promise<CaImportReport> {
  return withCaBaseLocked(context, async (locked) => {
    const { db, clock } = locked;
    const previous = await readCaBase(locked);
    const deleted = await db.delete(caRecords).returning({ number: caRecords.number });
    const before = previous?.provisional ? [] : deleted.map(({ number }) => number);

    const reading = await readExport(path, brasiliaDayOf(clock()), async (cas, rowsRead) => {
      await putCas(locked, cas);
      onProgress?.(rowsRead);
    });
    const { dataDate, casStored: size } = reading;
    if (size < before.length / 2) throw tooFew(reading, before.length);

    await db.delete(caBase);
    await db.insert(caBase).values({ dataDate, size, importedAt: clock().toISOString() });
    const kept = await db.$count(caRecords, isAmong(before));
    return { ...reading, casRemoved: before.length - kept };
  });
}
