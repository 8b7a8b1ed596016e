import { z } from 'zod';
import { isoInstant, isoMonth, uuid, webUrl } from './fields';
import { standingSchema } from './poll';

export const talkSchema = z.object({
  id: uuid,
  /** The month in which it is held. The race of the month before chose its theme. */
  month: isoMonth,
  theme: z.string(),
  /** What decided: most weekly wins, either tie-break, or the editor in a month with no winner. */
  decidedBy: z.enum(['wins', 'votes', 'first_win', 'editor']),
  /** The themes that won a week of that race, the chosen one first. Empty for an editor's choice. */
  contenders: z.array(standingSchema),
  speaker: z.string(),
  credentials: z.string(),
  startsAt: isoInstant.nullable(),
  durationMinutes: z.int().positive(),
  streamUrl: webUrl.nullable(),
  recordingUrl: webUrl.nullable(),
  status: z.enum(['unscheduled', 'scheduled', 'live', 'awaiting_recording', 'recorded']),
  /** The stream until the talk ends, then the recording. */
  link: webUrl.nullable(),
});

export type Talk = z.infer<typeof talkSchema>;
export type TalkStatus = Talk['status'];
