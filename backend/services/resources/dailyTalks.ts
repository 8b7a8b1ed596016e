import type { EditorTask } from '@prumo/domain/dtos/editorTask';
import type { ResourceInput } from '@prumo/domain/dtos/resources';
import { addDays, brasiliaDayOf, formatDay } from '@prumo/domain/rules/dates';
import { and, between, lte, max, sql } from 'drizzle-orm';
import { dailyTalks } from '../../data/tables/fieldwork';
import type { Context } from '../context';
import { isPublished } from './readRecords';

const WEEK_DAYS = 7;

const lastDateUpTo = ({ db }: Context, day: string) =>
  db
    .select({ date: max(dailyTalks.date) })
    .from(dailyTalks)
    .where(and(isPublished('daily-talks'), lte(dailyTalks.date, day)));

/** The coming week's talks, from the one that is current anywhere in Brazil. */
export function listCurrentDailyTalks(context: Context) {
  const today = brasiliaDayOf(context.clock());
  // After midnight in Brasília, it is still yesterday in Manaus and Rio Branco.
  const yesterday = addDays(today, -1);
  const first = sql`coalesce(${lastDateUpTo(context, yesterday)}, ${today})`;
  return context.db
    .select()
    .from(dailyTalks)
    .where(
      and(isPublished('daily-talks'), between(dailyTalks.date, first, addDays(today, WEEK_DAYS))),
    )
    .orderBy(dailyTalks.date);
}

/** Publishes each talk on the next free day from today. The unique date decides what is free. */
export async function scheduleDailyTalks(
  { db, clock }: Context,
  talks: Omit<ResourceInput<'daily-talks'>, 'date'>[],
) {
  let date = brasiliaDayOf(clock());
  for (const talk of talks) {
    let stored = [];
    while (stored.length === 0) {
      stored = await db
        .insert(dailyTalks)
        .values({ ...talk, date, published: true })
        .onConflictDoNothing({ target: dailyTalks.date })
        .returning({ id: dailyTalks.id });
      date = addDays(date, 1);
    }
  }
}

export async function findDailyTalkTasks(context: Context): Promise<EditorTask[]> {
  const today = brasiliaDayOf(context.clock());
  // A lone talk months ahead must not hide that next week has none.
  const [latest] = await lastDateUpTo(context, addDays(today, 2 * WEEK_DAYS));
  const last = latest?.date ?? '';
  if (last >= addDays(today, WEEK_DAYS)) return [];
  const message =
    last >= today
      ? `Os DDS acabam em ${formatDay(last)}. Publique os dos dias seguintes.`
      : 'Os DDS acabaram. Publique o de hoje e os dos próximos dias.';
  return [{ area: 'daily-talks', message }];
}
