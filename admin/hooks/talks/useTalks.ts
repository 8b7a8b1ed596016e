import { editorTalkSchema } from '@prumo/domain/dtos/talkBooking';
import { z } from 'zod';
import { useServerData } from '../useServerData';

const talksSchema = z.array(editorTalkSchema);

export const useTalks = () => useServerData('/talks', talksSchema);
