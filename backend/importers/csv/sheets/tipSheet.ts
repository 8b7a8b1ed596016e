import { type Tip, tipSchema } from '@prumo/domain/models/study';
import { CSV_COLUMNS } from '@prumo/domain/rules/csvColumns';
import type { Sheet } from '../sheet';
import { blankOr } from './cells';

export const tipSheet: Sheet<Omit<Tip, 'id'>> = {
  columns: CSV_COLUMNS.tips,
  schema: tipSchema.omit({ id: true }).extend({ topic: blankOr(tipSchema.shape.topic, '') }),
  // The topic stays out, so that another default topic makes no second copy.
  identity: ({ title, body }) => [title, body],
  describe: ({ topic, title, body }) => ({ title, caption: topic, details: [body] }),
};
