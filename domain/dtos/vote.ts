import { z } from 'zod';
import { uuid } from '../models/fields';
import { pollSchema } from '../models/poll';

// In lower case, as PostgreSQL writes them, so that ids can be compared as text.
export const comparableId = uuid.toLowerCase();

export const voteSchema = z.object({ installationId: comparableId, optionId: comparableId });

/** The 409. `optionId` is the choice that was counted. */
export const alreadyVotedSchema = z.object({
  code: z.literal('already_voted'),
  message: z.string(),
  poll: pollSchema,
  optionId: uuid,
});

/** The 410. */
export const pollClosedSchema = z.object({
  code: z.literal('poll_closed'),
  message: z.string(),
  poll: pollSchema,
});

export type Vote = z.infer<typeof voteSchema>;
