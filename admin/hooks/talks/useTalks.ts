import { editorTalkSchema } from '@prumo/domain/dtos/talkBooking';
import { z } from 'zod';
import { useServerData } from '../useServerData';

const talksSchema = z.array(editorTalkSchema);

/** Every talk, latest first, or only that month's. */
export const useTalks = (month?: string) =>
  useServerData(month ? `/talks?month=${month}` : '/talks', talksSchema);
