import { Refusal } from '@prumo/domain/dtos/errors';
import type { Vote } from '@prumo/domain/dtos/vote';
import type { Poll } from '@prumo/domain/models/poll';
import { weekAt, weekEndsAt } from '@prumo/domain/rules/pollCalendar';
import { and, eq, sql } from 'drizzle-orm';
import { votes } from '../../data/tables/talks';
import { createBatcher } from '../batcher';
import type { Context } from '../context';
import { findPoll } from './polls';
import { prepareVoteCount } from './voteCount';

/** Takes votes. Those that arrive together share one commit, so none queues for a counter's lock. */
export function createBallotBox(context: Context) {
  const { db, clock } = context;
  const voteCount = prepareVoteCount(db);

  const count = createBatcher(async (batch: Vote[], pollId) => {
    const week = weekAt(clock());
    const [row] = await voteCount.execute({
      pollId,
      week,
      installationIds: batch.map((vote) => vote.installationId),
      optionIds: batch.map((vote) => vote.optionId),
    });
    if (!row) return null;
    const poll: Poll = {
      id: pollId,
      weekStart: week,
      status: 'open',
      options: row.options,
      closesAt: weekEndsAt(week).toISOString(),
      winnerOptionId: null,
    };
    return { poll, receipts: new Set(row.receipts) };
  });

  const lookUp = createBatcher(async (installationIds: string[], pollId) => {
    const poll = await findPoll(context, pollId);
    const earlier = await db
      .select()
      .from(votes)
      .where(
        and(
          eq(votes.pollId, pollId),
          sql`${votes.installationId} = any(${sql.param(installationIds)})`,
        ),
      );
    const choices = new Map(earlier.map((vote) => [vote.installationId, vote.optionId]));
    return { poll, choices };
  });

  async function whyNotCounted(pollId: string, vote: Vote): Promise<Refusal> {
    const { poll, choices } = await lookUp(pollId, vote.installationId);
    if (!poll.options.some(({ id }) => id === vote.optionId)) return new Refusal('invalid_option');
    // Also after the close, so that a retry learns that its first try was counted.
    const optionId = choices.get(vote.installationId);
    if (optionId) return new Refusal('already_voted', undefined, { poll, optionId });
    if (poll.status === 'closed') return new Refusal('poll_closed', undefined, { poll });
    return new Refusal('not_found', 'A enquete ainda não estava aberta. Vote de novo.');
  }

  /** Gives the poll once the vote is committed. */
  return async function castVote(pollId: string, vote: Vote): Promise<Poll> {
    const result = await count(pollId, vote);
    // Taking the receipt leaves none for a copy of this vote in the same batch.
    if (result?.receipts.delete(`${vote.installationId} ${vote.optionId}`)) return result.poll;
    throw await whyNotCounted(pollId, vote);
  };
}
