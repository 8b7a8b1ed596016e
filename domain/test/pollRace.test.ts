import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addWeeks } from '../rules/pollCalendar';
import { leadingOption, raceResult, standingsOf } from '../rules/pollRace';
import { deadlineLabel, votePercent, votesLabel } from '../rules/pollWording';
import { whyThemeWon } from '../rules/talkWording';

/** January 2027's closed polls, from each week's votes by theme. */
const pollsOf = (weeks) =>
  weeks.map((votesByTheme, index) => {
    const options = Object.entries(votesByTheme).map(([theme, votes]) => ({
      id: `${theme}${index}`,
      themeId: theme,
      theme,
      votes,
    }));
    const winnerOptionId = leadingOption(options)?.id ?? null;
    return { weekStart: addWeeks('2026-12-28', index), status: 'closed', options, winnerOptionId };
  });

const resultOf = (weeks) => raceResult(standingsOf(pollsOf(weeks)));

test.each([
  [
    [
      { A: 10, B: 9 },
      { A: 2, B: 20 },
      { A: 0, B: 0 },
      { A: 5, B: 5 },
      { A: 1, B: 3 },
    ],
    'B',
    'Empatou com “A” em 2 vitórias semanais e ganhou no desempate por ter mais votos em janeiro: 37 a 18.',
  ],
  [
    [{ A: 0, B: 100 }, ...Array(3).fill({ A: 2, B: 1 })],
    'A',
    'Teve 3 vitórias semanais em janeiro, mais do que qualquer outro tema.',
  ],
  [
    [
      { A: 0, C: 3 },
      { A: 3, B: 0 },
      { A: 0, B: 3 },
      { A: 0, D: 1 },
    ],
    'C',
    'Empatou com “A” e “B” em 1 vitória semanal e 3 votos em janeiro, e ganhou no desempate por ter vencido primeiro, em 03/01.',
  ],
])('%j chooses %s', (weeks, theme, reason) => {
  const result = resultOf(weeks);
  expect(result.theme).toBe(theme);
  expect(whyThemeWon({ ...result, month: '2027-02' })).toBe(reason);
});

test('an open poll counts for nothing yet', () => {
  const [closed, open] = pollsOf([
    { A: 1, B: 0 },
    { A: 0, B: 9 },
  ]);
  expect(standingsOf([closed, { ...open, status: 'open' }])).toEqual(standingsOf([closed]));
});

/** The rules as they are told to voters, by elimination. */
function expectedResult(weeks) {
  const winners = weeks.flatMap((week) => {
    const [top] = Object.keys(week).sort((a, b) => week[b] - week[a]);
    return week[top] > 0 ? [top] : [];
  });
  const scores = {
    wins: (theme) => winners.filter((winner) => winner === theme).length,
    votes: (theme) => weeks.reduce((sum, week) => sum + (week[theme] ?? 0), 0),
    first_win: (theme) => -winners.indexOf(theme),
  };
  let left = [...new Set(winners)];
  for (const [decidedBy, score] of Object.entries(scores)) {
    const best = Math.max(...left.map(score));
    left = left.filter((theme) => score(theme) === best);
    if (left.length === 1) return { theme: left[0], decidedBy };
  }
  return {};
}

test('wins, then votes, then the first win decide, in whatever order the polls come', () => {
  const option = fc.tuple(fc.constantFrom('A', 'B', 'C', 'D'), fc.nat(2));
  const week = fc
    .uniqueArray(option, { minLength: 2, selector: ([theme]) => theme })
    .map(Object.fromEntries);
  const reached = new Set();
  fc.assert(
    fc.property(fc.array(week, { maxLength: 5 }), (weeks) => {
      const { theme, decidedBy } = raceResult(standingsOf(pollsOf(weeks).reverse())) ?? {};
      expect({ theme, decidedBy }).toEqual(expectedResult(weeks));
      reached.add(decidedBy);
    }),
    { seed: 2027, numRuns: 2000 },
  );
  expect(reached).toEqual(new Set(['wins', 'votes', 'first_win', undefined]));
});

test.each([
  ['4/4/6', '29/29/43'],
  ['1/1/1', '33/33/33'],
  ['0/0/0', '0/0/0'],
])('votes %s read as %s per cent', (counts, percents) => {
  const options = counts.split('/').map((votes) => ({ votes: Number(votes) }));
  expect(options.map((option) => votePercent(option, options)).join('/')).toBe(percents);
});

test('counts and the deadline read as people say them', () => {
  expect([0, 1, 1200].map(votesLabel)).toEqual(['Nenhum voto', '1 voto', '1.200 votos']);
  expect(deadlineLabel({ weekStart: '2027-01-04' })).toBe('domingo, 10/01, 23h59 (Brasília)');
});
