import type { Poll, PollOption } from '../models/poll';
import { formatShortDay } from './dates';
import { wholePercent } from './percent';
import { sundayOf } from './pollCalendar';
import { countOf } from './text';

type Counted = Pick<PollOption, 'votes'>;

/** "04/01 a 10/01". */
export const weekLabel = (weekStart: string) =>
  `${formatShortDay(weekStart)} a ${formatShortDay(sundayOf(weekStart))}`;

/** Names the last minute that takes votes: "segunda, 00h00" would read as one more day. */
export const deadlineLabel = ({ weekStart }: Pick<Poll, 'weekStart'>) =>
  `domingo, ${formatShortDay(sundayOf(weekStart))}, 23h59 (Brasília)`;

export const totalVotes = (options: Counted[]) =>
  options.reduce((total, { votes }) => total + votes, 0);

/** Each share is rounded by itself, so equal counts read the same even if the sum misses 100. */
export function votePercent(option: Counted, options: Counted[]): number {
  const total = totalVotes(options);
  return total === 0 ? 0 : wholePercent(option.votes, total);
}

export const votesLabel = (votes: number) =>
  votes === 0 ? 'Nenhum voto' : countOf(votes, 'voto', 'votos');
