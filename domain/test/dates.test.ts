import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, brasiliaDayOf, brasiliaInstant, formatDay, parseDay } from '../rules/dates';

const anyDay = fc.nat(20_000).map((days) => addDays('2020-01-01', days));
const SEEDED = { seed: 7, numRuns: 500 };

test('a day reads back from the way it is shown', () => {
  fc.assert(
    fc.property(anyDay, (day) => void expect(parseDay(formatDay(day))).toBe(day)),
    SEEDED,
  );
});

test('the day comes before the month, with or without leading zeros', () => {
  expect(['03/04/2027', '3/4/2027'].map(parseDay)).toEqual(['2027-04-03', '2027-04-03']);
});

test.each(['29/02/2027', '31/04/2027', '00/01/2027', '01/13/2027', '1/1/27', '2027-01-01', ''])(
  '"%s" names no day',
  (text) => expect(parseDay(text)).toBeNull(),
);

test('a day in Brasília starts at 03:00 UTC and not a moment sooner', () => {
  const holds = fc.property(anyDay, (day) => {
    const midnight = brasiliaInstant(day);
    expect(midnight.toISOString()).toBe(`${day}T03:00:00.000Z`);
    expect(brasiliaDayOf(midnight)).toBe(day);
    expect(brasiliaDayOf(new Date(midnight - 1))).toBe(addDays(day, -1));
  });
  fc.assert(holds, SEEDED);
});
