import fc from 'fast-check';
import { expect, test } from 'vitest';
import holidays from '../../content/holidays/holidays.json';
import { addDays } from '../rules/dates';
import { esocialDeadline } from '../rules/esocial';

const deadlineOf = (type, date, death = false) => esocialDeadline({ type, date, death }, holidays);

test.each([
  ['S-2210', '2027-01-08', '2027-01-11'],
  ['S-2210', '2027-03-25', '2027-03-29'],
  ['S-2210', '2027-02-05', '2027-02-08'],
  ['S-2210', '2026-12-31', '2027-01-04'],
  ['S-2240', '2027-03-03', '2027-04-15'],
  ['S-2240', '2027-04-30', '2027-05-17'],
  ['S-2220', '2027-10-01', '2027-11-16'],
  ['S-2220', '2027-01-31', '2027-02-15'],
  ['S-2220', '2026-12-20', '2027-01-15'],
])('%s dated %s is due on %s', (type, date, day) => {
  expect(deadlineOf(type, date)).toMatchObject({ day, weekendsOnly: false });
});

test('a death is due that day, even on a Sunday, and matters only in an accident', () => {
  expect(deadlineOf('S-2210', '2027-01-10', true).day).toBe('2027-01-10');
  expect(deadlineOf('S-2220', '2027-01-10', true).day).toBe('2027-02-15');
});

test('a year with no holiday list counts only weekends, and says so', () => {
  expect(deadlineOf('S-2210', '2035-12-31')).toMatchObject({
    day: '2036-01-01',
    weekendsOnly: true,
  });
});

test('a deadline is the first business day from its start, and lists every day before it', () => {
  const isBusinessDay = (day) =>
    !/^(Sat|Sun)/.test(new Date(day).toUTCString()) && !holidays.some(({ date }) => date === day);
  const anyDay = fc.nat(4000).map((days) => addDays('2024-01-01', days));

  const holds = fc.property(fc.constantFrom('S-2210', 'S-2220', 'S-2240'), anyDay, (type, date) => {
    const [year, month, dayOfMonth] = date.split('-').map(Number);
    const start =
      type === 'S-2210' ? Date.UTC(year, month - 1, dayOfMonth + 1) : Date.UTC(year, month, 15);
    const { day, skipped } = deadlineOf(type, date);
    const walked = [...skipped.map((passed) => passed.day), day];

    expect(walked.map(Date.parse)).toEqual(walked.map((_, step) => start + step * 86_400_000));
    expect(walked.filter(isBusinessDay)).toEqual([day]);
  });
  fc.assert(holds, { seed: 2210, numRuns: 1000 });
});
