import { addDays } from './dates';

const MAX_AGE_DAYS = 30;

/** A vacancy posted before this day is more than 30 days old, and hidden. */
export const oldestVisiblePosting = (today: string) => addDays(today, -MAX_AGE_DAYS);
