import { UNBOOKED } from '@prumo/domain/dtos/talkBooking';
import { talkMonthOf, weekAt } from '@prumo/domain/rules/pollCalendar';
import { leadingOption, raceResult, standingsOf } from '@prumo/domain/rules/pollRace';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../data/database';
import { polls, talks } from '../../data/tables/talks';
import type { Context } from '../context';
import { withLock } from '../withLock';
import { selectPolls } from './storedPolls';

const awaitsResult = (week: string) => sql`(not settled and week_start < ${week})`;

const awaitsTalk = (week: string) => sql`(
  winner_option_id is not null
  and talk_month < ${talkMonthOf(week)}
  and talk_month not in (select month from talks)
)`;

async function recordWinners(tx: Database, week: string) {
  // The update waits for votes in flight and shuts out later ones, so the counts read next are final.
  const ended = await tx.update(polls).set({ settled: true }).where(awaitsResult(week)).returning();
  for (const { id } of ended) {
    const [poll] = await selectPolls(tx, eq(polls.id, id));
    const winner = poll && leadingOption(poll.options);
    if (winner) await tx.update(polls).set({ winnerOptionId: winner.id }).where(eq(polls.id, id));
  }
}

async function recordTalks(tx: Database, week: string) {
  const due = await tx
    .selectDistinct({ month: polls.talkMonth })
    .from(polls)
    .where(awaitsTalk(week));
  for (const { month } of due) {
    const result = raceResult(standingsOf(await selectPolls(tx, eq(polls.talkMonth, month))));
    if (result) await tx.insert(talks).values({ ...UNBOOKED, ...result, month });
  }
}

/**
 * Records every result that the clock has made due, and gives the running week.
 * Whatever reads polls or talks calls it first, so no timer is needed and downtime loses nothing.
 */
export async function settleUpToNow(context: Context): Promise<string> {
  const week = weekAt(context.clock());
  const due = await context.db.$count(polls, sql`${awaitsResult(week)} or ${awaitsTalk(week)}`);
  if (due > 0) {
    // Servers take turns, and the later one finds nothing left to do.
    await withLock(context, 'poll results', async ({ db: tx }) => {
      await recordWinners(tx, week);
      await recordTalks(tx, week);
    });
  }
  return week;
}
