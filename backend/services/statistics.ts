import type { DailyUsage, EventName } from '@prumo/domain/dtos/events';
import { addDays, brasiliaDayOf } from '@prumo/domain/rules/dates';
import { inArray, sql } from 'drizzle-orm';
import { eventCounts } from '../data/tables/statistics';
import { createBatcher } from './batcher';
import type { Context } from './context';

const DAYS_LISTED = 28;

/** Counts events. Those that arrive together share one write, so none queues for the day's row. */
export function createEventCounter({ db, clock }: Context) {
  const add = createBatcher(async (batch: [EventName, ...EventName[]]) => {
    await db
      .insert(eventCounts)
      .values({ date: brasiliaDayOf(clock()), name: batch[0], count: batch.length })
      .onConflictDoUpdate({
        target: [eventCounts.date, eventCounts.name],
        set: { count: sql`${eventCounts.count} + ${batch.length}` },
      });
  });
  return (name: EventName) => add(name, name);
}

/** Each of the last days, newest first. */
export async function listDailyUsage({ db, clock }: Context): Promise<DailyUsage[]> {
  const today = brasiliaDayOf(clock());
  const dates = Array.from({ length: DAYS_LISTED }, (_, age) => addDays(today, -age));
  const rows = await db.select().from(eventCounts).where(inArray(eventCounts.date, dates));
  return dates.map((date) => ({
    date,
    counts: Object.fromEntries(
      rows.filter((row) => row.date === date).map(({ name, count }) => [name, count]),
    ),
  }));
}
