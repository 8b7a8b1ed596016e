import type { EditorPoll } from '../dtos/pollPlan';
import type { Poll, PollOption, Standing } from '../models/poll';
import type { Talk } from '../models/talk';

/** The top option, or the earliest of those tied. Takes the options in the order of creation. */
export function leadingOption<Option extends Pick<PollOption, 'votes'>>(options: Option[]) {
  const most = Math.max(0, ...options.map(({ votes }) => votes));
  return options.find(({ votes }) => votes === most && votes > 0);
}

const byRank = (a: Standing, b: Standing) =>
  b.wins - a.wins ||
  b.votes - a.votes ||
  (a.firstWinWeek ?? '').localeCompare(b.firstWinWeek ?? '');

/** Wins and votes by theme over one month's closed polls, the leader first. */
export function standingsOf(polls: (Poll | EditorPoll)[]): Standing[] {
  const closed = polls
    .filter(({ status }) => status === 'closed')
    .sort((a, b) => a.weekStart.localeCompare(b.weekStart));
  const byTheme = new Map<string, Standing>();
  for (const { options, weekStart, winnerOptionId } of closed) {
    for (const { id, themeId, theme, votes } of options) {
      const before = byTheme.get(themeId) ?? { wins: 0, votes: 0, firstWinWeek: null };
      const won = id === winnerOptionId;
      byTheme.set(themeId, {
        themeId,
        theme,
        wins: before.wins + Number(won),
        votes: before.votes + votes,
        firstWinWeek: before.firstWinWeek ?? (won ? weekStart : null),
      });
    }
  }
  return [...byTheme.values()].sort(byRank);
}

type RaceResult = Pick<Talk, 'theme' | 'decidedBy' | 'contenders'>;

function decidingRule(winner: Standing, runnerUp?: Standing): Talk['decidedBy'] {
  if (winner.wins !== runnerUp?.wins) return 'wins';
  return winner.votes === runnerUp.votes ? 'first_win' : 'votes';
}

/** The theme that ranked standings choose, and why. Null when no week had a winner. */
export function raceResult(standings: Standing[]): RaceResult | null {
  const contenders = standings.filter(({ wins }) => wins > 0);
  const [winner, runnerUp] = contenders;
  if (!winner) return null;
  return { theme: winner.theme, decidedBy: decidingRule(winner, runnerUp), contenders };
}
