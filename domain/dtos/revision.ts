import { z } from 'zod';

/** A deletion names the copy that the editor saw, so that it cannot take a colleague's edit with it. */
export const revisionQuerySchema = z.object({ revision: z.coerce.number().int() });
