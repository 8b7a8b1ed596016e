import { nrEntrySchema } from '@prumo/domain/models/nr';
import { z } from 'zod';
import { useServerData } from '../useServerData';

const entriesSchema = z.array(nrEntrySchema);

export const useNrEntries = () => useServerData('/nrs', entriesSchema);
