import type { EditorTask } from '@prumo/domain/dtos/editorTask';
import type { ResourceInput } from '@prumo/domain/dtos/resources';
import { addDays, brasiliaDayOf, formatDay } from '@prumo/domain/rules/dates';
import { and, between, gte, lte, max, sql } from 'drizzle-orm';
import { dailyTalks } from '../../data/tables/fieldwork';
import type { Context } from '../context';
import { isPublished } from './readRecords';

const WEEK_DAYS = 7;

/** The coming week's talks, from the one that is current anywhere in Brazil. */
export function listCurrentDailyTalks({ db, clock }: Context) {
  const today = brasiliaDayOf(clock());
  // After midnight in Brasília, it is still yesterday in Manaus and Rio Branco.
  const yesterday = addDays(today, -1);
  const latest = db
    .select({ date: max(dailyTalks.date) })
    .from(dailyTalks)
    .where(and(isPublished('daily-talks'), lte(dailyTalks.date, yesterday)));
  const first = sql`coalesce(${latest}, ${today})`;
  return db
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

export async function findDailyTalkTasks({ db, clock }: Context): Promise<EditorTask[]> {
  const today = brasiliaDayOf(clock());
  const week = Array.from({ length: WEEK_DAYS + 1 }, (_, days) => addDays(today, days));
  const [{ last } = { last: null }] = await db
    .select({ last: max(dailyTalks.date) })
    .from(dailyTalks)
    .where(and(isPublished('daily-talks'), gte(dailyTalks.date, today)));
  if (last && !week.includes(last)) return [];
  const state = last
    ? `Os DDS publicados acabam em ${formatDay(last)}.`
    : 'Não há DDS publicado para hoje nem para os próximos dias.';
  return [{ area: 'daily-talks', message: `${state} Publique os próximos.` }];
}
