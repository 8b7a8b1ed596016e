import type { Poll } from '../models/poll';
import { totalVotes, votePercent, votesLabel } from './pollWording';
import { timeUntil } from './timeSpan';

/** `expired` is past its deadline, with a result that the server has yet to tell. */
export type PollPhase = Poll['status'] | 'expired';

/** The server's word decides. A device's clock may be wrong, so it counts only without that word. */
export function pollPhase(poll: Poll, now: Date, serverReached: boolean): PollPhase {
  const overdue = poll.status === 'open' && now >= new Date(poll.closesAt);
  return overdue && !serverReached ? 'expired' : poll.status;
}

/** `other` where it is a later copy of that poll. Counts only grow, and a closed poll stays closed. */
export function laterCopy(poll: Poll, other: Poll | null | undefined): Poll {
  if (other?.id !== poll.id || poll.status === 'closed') return poll;
  const isLater = other.status === 'closed' || totalVotes(other.options) > totalVotes(poll.options);
  return isLater ? other : poll;
}

/** A closed poll's winning theme and how it won, or null when it has none. */
export function pollWinner({ options, winnerOptionId }: Poll) {
  const winner = options.find(({ id }) => id === winnerOptionId);
  if (!winner) return null;
  const tied = options.some((other) => other !== winner && other.votes === winner.votes);
  const share = `${votesLabel(winner.votes)} (${votePercent(winner, options)}%)`;
  return {
    theme: winner.theme,
    reason: tied ? `Empatou com ${share} e venceu por vir antes na lista` : `Venceu com ${share}`,
  };
}

/** For an open poll. A clock that is already past its deadline cannot tell how long is left. */
export function timeLeftLabel({ closesAt }: Poll, now: Date): string {
  const left = timeUntil(closesAt, now);
  return left ? `Encerra em ${left}` : 'Votação aberta';
}
