import { type Term, termSchema } from '@prumo/domain/models/study';
import { CSV_COLUMNS } from '@prumo/domain/rules/csvColumns';
import type { Sheet } from '../sheet';

export const termSheet: Sheet<Omit<Term, 'id'>> = {
  columns: CSV_COLUMNS.terms,
  schema: termSchema.omit({ id: true }),
  identity: ({ term }) => [term],
  substance: { label: 'outra definição', of: ({ definition }) => [definition] },
  describe: ({ term, definition }) => ({ title: term, caption: '', details: [definition] }),
};
