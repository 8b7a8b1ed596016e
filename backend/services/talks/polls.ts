import { Refusal } from '@prumo/domain/dtos/errors';
import type { Poll } from '@prumo/domain/models/poll';
import { addMonths } from '@prumo/domain/rules/dates';
import { raceMonthOf } from '@prumo/domain/rules/pollCalendar';
import { and, desc, eq } from 'drizzle-orm';
import { polls } from '../../data/tables/talks';
import type { Context } from '../context';
import { settleUpToNow } from './settlement';
import { latestUpTo, selectPolls, startedBy } from './storedPolls';

// What voters may read. A poll is hidden until its week starts.

/** The open poll, or else the last closed one. */
export async function currentPoll(context: Context): Promise<Poll> {
  const { db } = context;
  const week = await settleUpToNow(context);
  const [poll] = await selectPolls(db, latestUpTo(db, week, 1));
  if (!poll) throw new Refusal('not_found', 'Ainda não há enquete.');
  return poll;
}

export async function findPoll(context: Context, id: string): Promise<Poll> {
  const week = await settleUpToNow(context);
  const [poll] = await selectPolls(context.db, and(eq(polls.id, id), startedBy(week)));
  if (!poll) throw new Refusal('not_found', 'Enquete não encontrada.');
  return poll;
}

/** The polls that count for a month, by default the one whose race is running. */
export async function pollsOfRace(context: Context, month?: string): Promise<Poll[]> {
  const week = await settleUpToNow(context);
  const talkMonth = addMonths(month ?? raceMonthOf(week), 1);
  return selectPolls(context.db, and(eq(polls.talkMonth, talkMonth), startedBy(week)));
}

/** The months that have a race to show, newest first. */
export async function raceMonths(context: Context): Promise<string[]> {
  const week = await settleUpToNow(context);
  const rows = await context.db
    .selectDistinct({ talkMonth: polls.talkMonth })
    .from(polls)
    .where(startedBy(week))
    .orderBy(desc(polls.talkMonth));
  return rows.map(({ talkMonth }) => addMonths(talkMonth, -1));
}
