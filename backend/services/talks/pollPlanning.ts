import { Refusal } from '@prumo/domain/dtos/errors';
import {
  type EditorPoll,
  hasSameOptions,
  type NewPoll,
  type PollEdit,
  themeKey,
} from '@prumo/domain/dtos/pollPlan';
import { talkMonthOf, weekAt } from '@prumo/domain/rules/pollCalendar';
import { totalVotes } from '@prumo/domain/rules/pollWording';
import { and, eq, notInArray } from 'drizzle-orm';
import type { Database } from '../../data/database';
import { pollOptions, polls } from '../../data/tables/talks';
import type { Context } from '../context';
import { withLock } from '../withLock';
import { settleUpToNow } from './settlement';
import { latestUpTo, selectPolls, type StoredPoll } from './storedPolls';
import { recordTheme } from './themes';

const OPTIONS_LOCKED =
  'A enquete já tem votos: não é possível incluir, remover ou reordenar temas, só corrigir o texto.';

const forEditor = (poll: StoredPoll, week: string): EditorPoll =>
  poll.weekStart > week ? { ...poll, status: 'planned' } : poll;

/** Latest first: every poll, or the last two up to a week, which are all that its form needs. */
export async function listPolls(context: Context, upTo?: string): Promise<EditorPoll[]> {
  const week = await settleUpToNow(context);
  const { db } = context;
  const found = await selectPolls(db, upTo ? latestUpTo(db, upTo, 2) : undefined);
  return found.map((poll) => forEditor(poll, week)).reverse();
}

/** Editors take turns, since two plans that share themes would otherwise deadlock on them. */
const withPlansLocked = <Result>(
  context: Context,
  work: (tx: Database, week: string) => Promise<Result>,
) => withLock(context, 'poll planning', ({ db, clock }) => work(db, weekAt(clock())));

async function readPoll(tx: Database, id: string, week: string) {
  const [poll] = await selectPolls(tx, eq(polls.id, id));
  if (!poll) throw new Refusal('not_found', 'Esta enquete não existe mais.');
  return forEditor(poll, week);
}

/** Holds votes off until the transaction ends, and gives the poll if it may still change. */
async function lockForChange(tx: Database, id: string, revision: number, week: string) {
  await tx.select({ id: polls.id }).from(polls).where(eq(polls.id, id)).for('update');
  const poll = await readPoll(tx, id, week);
  if (poll.status === 'closed' || poll.weekStart < week) {
    throw new Refusal('not_allowed', 'Esta enquete já foi encerrada e não muda mais.');
  }
  if (poll.revision !== revision) throw new Refusal('edit_conflict');
  return poll;
}

export const createPoll = (context: Context, { weekStart, themes }: NewPoll) =>
  withPlansLocked(context, async (tx, week) => {
    if (weekStart < week) throw new Refusal('not_allowed', 'Essa semana já terminou.');
    const [poll] = await tx
      .insert(polls)
      .values({ weekStart, talkMonth: talkMonthOf(weekStart) })
      .onConflictDoNothing()
      .returning();
    if (!poll) {
      throw new Refusal('duplicate', 'Essa semana já tem uma enquete. Recarregue para vê-la.');
    }
    for (const [sequence, choice] of themes.entries()) {
      const theme = await recordTheme(tx, choice);
      await tx.insert(pollOptions).values({ ...theme, pollId: poll.id, sequence });
    }
    return readPoll(tx, poll.id, week);
  });

/** The id that each edited option keeps, if any. */
function keptIds({ options: stored }: EditorPoll, edited: PollEdit['options']) {
  if (totalVotes(stored) === 0) {
    // Another theme gets another id, so a phone that still shows the old one cannot vote for it.
    return edited.map((option) => stored.find((old) => themeKey(old) === themeKey(option))?.id);
  }
  if (!hasSameOptions(stored, edited)) throw new Refusal('not_allowed', OPTIONS_LOCKED);
  return stored.map(({ id }) => id);
}

export const editPoll = (context: Context, pollId: string, { revision, options }: PollEdit) =>
  withPlansLocked(context, async (tx, week) => {
    const ids = keptIds(await lockForChange(tx, pollId, revision, week), options);
    const staying = ids.filter((id) => id !== undefined);
    await tx
      .delete(pollOptions)
      .where(and(eq(pollOptions.pollId, pollId), notInArray(pollOptions.id, staying)));
    for (const [sequence, option] of options.entries()) {
      const wording = { ...(await recordTheme(tx, option)), sequence };
      await tx
        .insert(pollOptions)
        .values({ ...wording, pollId, id: ids[sequence] })
        .onConflictDoUpdate({ target: [pollOptions.pollId, pollOptions.id], set: wording });
    }
    await tx
      .update(polls)
      .set({ revision: revision + 1 })
      .where(eq(polls.id, pollId));
    return readPoll(tx, pollId, week);
  });

export const deletePoll = (context: Context, id: string, revision: number) =>
  withPlansLocked(context, async (tx, week) => {
    const { options } = await lockForChange(tx, id, revision, week);
    if (totalVotes(options) > 0) {
      throw new Refusal('not_allowed', 'A enquete já tem votos e não pode ser excluída.');
    }
    await tx.delete(polls).where(eq(polls.id, id));
  });
