import { uuid } from '@prumo/domain/models/fields';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: uuid });

/** A deletion names the copy that the editor saw, so that it cannot take a colleague's edit with it. */
export const revisionQuerySchema = z.object({ revision: z.coerce.number().int() });
