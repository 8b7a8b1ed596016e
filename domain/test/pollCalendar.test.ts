import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMonths } from '../rules/dates';
import {
  lastSundayOf,
  monthsLeftToEditor,
  sundayOf,
  talkMonthOf,
  weekAt,
  weekEndsAt,
  weeksLeftInRace,
  weeksOfRace,
  weeksToPlan,
} from '../rules/pollCalendar';

const SEEDED = { seed: 2027, numRuns: 300 };

const brasiliaClock = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'America/Sao_Paulo',
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
});

test('every instant is in one week, which ends with Sunday 23:59:59 in Brasília', () => {
  // The early years had daylight saving time, which may come back.
  const instants = fc.date({
    min: new Date('2015-01-01'),
    max: new Date('2060-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, (now) => {
      const end = weekEndsAt(weekAt(now));
      const lastMoment = new Date(end.getTime() - 1);
      expect(brasiliaClock.format(lastMoment)).toMatch(/^Sun,? 23:59:59$/);
      expect(now < end).toBe(true);
      expect(weekAt(lastMoment)).toBe(weekAt(now));
      expect(weekAt(end)).not.toBe(weekAt(now));
    }),
    SEEDED,
  );
});

test('a month’s race has one week for each of its Sundays, and chooses the next month’s talk', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 600 }), (offset) => {
      const month = addMonths('2020-01', offset);
      const sundays = Array.from(
        { length: 31 },
        (_, day) => new Date(Date.UTC(2020, offset, day + 1)),
      )
        .filter((day) => day.getUTCDay() === 0 && day.getUTCMonth() === offset % 12)
        .map((day) => day.toISOString().slice(0, 10));
      const nextMonth = new Date(Date.UTC(2020, offset + 1)).toISOString().slice(0, 7);

      expect(weeksOfRace(month).map(sundayOf)).toEqual(sundays);
      expect(lastSundayOf(month)).toBe(sundays.at(-1));
      expect(new Set(weeksOfRace(month).map(talkMonthOf))).toEqual(new Set([nextMonth]));
    }),
    SEEDED,
  );
});

test('January 2027 has five weeks, the first of which starts in 2026', () => {
  expect(weeksOfRace('2027-01')).toEqual([
    '2026-12-28',
    '2027-01-04',
    '2027-01-11',
    '2027-01-18',
    '2027-01-25',
  ]);
  expect(talkMonthOf('2026-12-21')).toBe('2027-01');
  expect(weeksLeftInRace('2027-01', new Date('2027-02-01T02:59:59Z'))).toEqual(['2027-01-25']);
  expect(weeksLeftInRace('2027-01', new Date('2027-02-01T03:00:00Z'))).toEqual([]);
});

test('a month is left to the editor only once its race has ended', () => {
  const talks = [{ month: '2026-12' }];
  expect(monthsLeftToEditor(talks, new Date('2026-12-28T02:59:59Z'))).toEqual([]);
  expect(monthsLeftToEditor(talks, new Date('2026-12-28T03:00:00Z'))).toEqual(['2027-01']);
  expect(monthsLeftToEditor([], new Date('2026-12-28T03:00:00Z'))).toEqual(['2027-01', '2026-12']);
});

test('there is always one more week to plan', () => {
  const polls = [{ weekStart: '2026-12-21' }, { weekStart: '2027-02-01' }];
  const weeks = weeksToPlan(polls, new Date('2027-01-07T12:00:00Z'));
  expect([weeks.length, weeks[0], weeks.at(-1)]).toEqual([6, '2027-01-04', '2027-02-08']);
});
