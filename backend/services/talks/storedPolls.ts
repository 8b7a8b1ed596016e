import type { Poll, PollOption } from '@prumo/domain/models/poll';
import { weekEndsAt } from '@prumo/domain/rules/pollCalendar';
import { desc, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../data/database';
import { pollOptions, polls } from '../../data/tables/talks';

export type StoredPoll = Poll & { revision: number };

/** Gathers rows named `poll_options` into a poll's list of options. */
export const optionList = sql<PollOption[]>`json_agg(
  json_build_object(
    'id', poll_options.id,
    'themeId', poll_options.theme_id,
    'theme', poll_options.theme,
    'description', poll_options.description,
    'votes', poll_options.votes
  ) order by poll_options.sequence
)`;

export const startedBy = (week: string) => lte(polls.weekStart, week);

export const latestUpTo = (db: Database, week: string, count: number) =>
  inArray(
    polls.id,
    db
      .select({ id: polls.id })
      .from(polls)
      .where(startedBy(week))
      .orderBy(desc(polls.weekStart))
      .limit(count),
  );

/** The polls that match, oldest first, as last settled. */
export async function selectPolls(db: Database, filter?: SQL): Promise<StoredPoll[]> {
  const rows = await db
    .select({ poll: polls, options: optionList })
    .from(polls)
    .innerJoin(pollOptions, eq(pollOptions.pollId, polls.id))
    .where(filter)
    .groupBy(polls.id)
    .orderBy(polls.weekStart);
  return rows.map(({ poll: { settled, talkMonth, ...poll }, options }) => ({
    ...poll,
    options,
    status: settled ? 'closed' : 'open',
    closesAt: weekEndsAt(poll.weekStart).toISOString(),
  }));
}
