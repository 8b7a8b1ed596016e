import { addDays, addMonths, brasiliaDayOf, brasiliaInstant, monthOf, weekdayOf } from './dates';

// A week is named by its Monday, and runs on Brasília's clocks.

const mondayOf = (day: string) => addDays(day, -((weekdayOf(day) + 6) % 7));

export const sundayOf = (weekStart: string) => addDays(weekStart, 6);

export const addWeeks = (weekStart: string, weeks: number) => addDays(weekStart, 7 * weeks);

export const weekAt = (now: Date) => mondayOf(brasiliaDayOf(now));

/** The first instant at which that week's poll takes no vote. */
export const weekEndsAt = (weekStart: string) => brasiliaInstant(addWeeks(weekStart, 1));

/** A week counts for the month of its closing Sunday. */
export const raceMonthOf = (weekStart: string) => monthOf(sundayOf(weekStart));

/** The month whose race is running. After a month's last Sunday, that is already the next one. */
export const raceMonthAt = (now: Date) => raceMonthOf(weekAt(now));

/** The four or five weeks that count for a month. */
export function weeksOfRace(month: string): string[] {
  const first = mondayOf(`${month}-01`);
  return [0, 1, 2, 3, 4]
    .map((weeks) => addWeeks(first, weeks))
    .filter((week) => raceMonthOf(week) === month);
}

/** The weeks of a month's race that have not ended, the running one included. */
export const weeksLeftInRace = (month: string, now: Date) =>
  weeksOfRace(month).filter((week) => week >= weekAt(now));

export const lastSundayOf = (month: string) => addDays(mondayOf(`${addMonths(month, 1)}-01`), -1);

/** The month of the talk whose theme that week helps to choose. */
export const talkMonthOf = (weekStart: string) => addMonths(raceMonthOf(weekStart), 1);

/** The months not yet over whose race has ended without giving them a talk. */
export function monthsLeftToEditor(talks: { month: string }[], now: Date): string[] {
  const decided = new Set([raceMonthAt(now), monthOf(brasiliaDayOf(now))]);
  return [...decided].filter((month) => !talks.some((talk) => talk.month === month));
}

/** This week and the next four, any later one already planned, and always a free one to end with. */
export function weeksToPlan(polls: { weekStart: string }[], now: Date): string[] {
  const thisWeek = weekAt(now);
  const planned = polls.map(({ weekStart }) => weekStart).filter((week) => week >= thisWeek);
  const soon = [0, 1, 2, 3, 4].map((weeks) => addWeeks(thisWeek, weeks));
  return [...new Set([...soon, ...planned, ...planned.map((week) => addWeeks(week, 1))])].sort();
}
