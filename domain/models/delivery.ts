import { z } from 'zod';
import { wholeNumber } from './fields';

export const deliveryInputSchema = z.object({ headcount: wholeNumber(1, 999) });

export const deliveryLogSchema = z.object({
  id: z.string(),
  talkId: z.string(),
  /** Copied, because the phone keeps only the current week's talks. */
  title: z.string(),
  date: z.string(),
  headcount: z.int(),
});

export type DeliveryLog = z.infer<typeof deliveryLogSchema>;
