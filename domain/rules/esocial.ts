import { z } from 'zod';
import { isoDate } from '../models/fields';
import type { Holiday } from '../models/fieldwork';
import { addDays, addMonths, monthOf, weekdayName, weekdayOf } from './dates';

export const ACCIDENT = 'S-2210';

export const esocialEventSchema = z.object({
  type: z.enum([ACCIDENT, 'S-2220', 'S-2240']),
  date: isoDate,
  /** Counts only for an accident. */
  death: z.boolean(),
});

export type EsocialEvent = z.infer<typeof esocialEventSchema>;

export interface Deadline {
  day: string;
  rule: 'at-once' | 'next-business-day' | 'fifteenth';
  /** The days passed over on the way to it. */
  skipped: { day: string; reason: string }[];
  /** The holiday list does not reach the deadline's year. */
  weekendsOnly: boolean;
}

function reasonToSkip(day: string, holidays: readonly Holiday[]) {
  if (weekdayOf(day) % 6 === 0) return weekdayName(day);
  const holiday = holidays.find(({ date }) => date === day);
  return holiday && `feriado nacional, ${holiday.name}`;
}

function businessDayFrom(first: string, holidays: readonly Holiday[]) {
  const skipped: Deadline['skipped'] = [];
  for (let day = first; ; day = addDays(day, 1)) {
    const reason = reasonToSkip(day, holidays);
    if (!reason) {
      const year = day.slice(0, 4);
      return { day, skipped, weekendsOnly: !holidays.some(({ date }) => date.startsWith(year)) };
    }
    skipped.push({ day, reason });
  }
}

/** The deadlines of the eSocial manual, version S-1.3. */
export function esocialDeadline(event: EsocialEvent, holidays: readonly Holiday[]): Deadline {
  const { type, date, death } = event;
  if (type !== ACCIDENT) {
    return { rule: 'fifteenth', ...businessDayFrom(`${addMonths(monthOf(date), 1)}-15`, holidays) };
  }
  if (death) return { rule: 'at-once', day: date, skipped: [], weekendsOnly: false };
  return { rule: 'next-business-day', ...businessDayFrom(addDays(date, 1), holidays) };
}
