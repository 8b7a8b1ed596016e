import { z } from 'zod';
import { isoDate, isoInstant, uuid } from './fields';

const count = z.int().min(0);

const pollOptionSchema = z.object({
  id: uuid,
  /** The same for every option, in any poll, that names this theme. */
  themeId: uuid,
  theme: z.string(),
  description: z.string(),
  votes: count,
});

export const pollSchema = z.object({
  id: uuid,
  /** The Monday on which it opens. */
  weekStart: isoDate,
  status: z.enum(['open', 'closed']),
  /** In the order of creation, which breaks a tie. */
  options: z.array(pollOptionSchema),
  /** The first instant that takes no vote: the next Monday, 00:00 in Brasília. */
  closesAt: isoInstant,
  /** Null while the poll is open, and for good if nobody voted. */
  winnerOptionId: uuid.nullable(),
});

/** One theme's place in a month's race. */
export const standingSchema = z.object({
  themeId: uuid,
  theme: z.string(),
  wins: count,
  votes: count,
  /** The `weekStart` of the first poll that it won that month. */
  firstWinWeek: isoDate.nullable(),
});

export type PollOption = z.infer<typeof pollOptionSchema>;
export type Poll = z.infer<typeof pollSchema>;
export type Standing = z.infer<typeof standingSchema>;
