import { errorReplySchema } from '@prumo/domain/dtos/errors';
import { alreadyVotedSchema, pollClosedSchema, type Vote } from '@prumo/domain/dtos/vote';
import { type Poll, pollSchema } from '@prumo/domain/models/poll';
import type { ServerClient } from '../serverClient';

export type VoteOutcome =
  /** `optionId` is the choice that the server holds, which on a repeat may not be the one sent. */
  | { kind: 'counted' | 'repeated'; poll: Poll; optionId: string }
  | { kind: 'late'; poll: Poll }
  /** It may or may not have been counted. `reason` is the server's, when it gave one. */
  | { kind: 'unconfirmed'; reason?: string };

/** Believes only our server's own replies: a captive portal answers 200 to anything. */
export async function sendVote(
  server: ServerClient,
  pollId: string,
  vote: Vote,
): Promise<VoteOutcome> {
  const reply = await server.post(`/polls/${pollId}/votes`, vote).catch(() => null);
  if (!reply) return { kind: 'unconfirmed' };

  const poll = pollSchema.safeParse(reply.body).data;
  if (reply.status === 201 && poll) return { kind: 'counted', poll, optionId: vote.optionId };

  const repeat = alreadyVotedSchema.safeParse(reply.body).data;
  if (repeat) return { kind: 'repeated', poll: repeat.poll, optionId: repeat.optionId };

  const late = pollClosedSchema.safeParse(reply.body).data;
  if (late) return { kind: 'late', poll: late.poll };

  return { kind: 'unconfirmed', reason: errorReplySchema.safeParse(reply.body).data?.message };
}
