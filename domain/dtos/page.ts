import { z } from 'zod';
import { optionalText } from '../models/fields';

export const PAGE_SIZE = 20;

export const pageQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(100_000).default(1),
});

export const searchQuerySchema = pageQuerySchema.extend({ search: optionalText(200).default('') });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), total: z.int(), page: z.int(), pageSize: z.int() });

export type SearchQuery = z.infer<typeof searchQuerySchema>;
