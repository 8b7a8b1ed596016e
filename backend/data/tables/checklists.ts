import type { ChecklistItem } from '@prumo/domain/models/checklist';
import { integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** One row for each published version. Rows are never updated. */
export const checklists = pgTable(
  'checklists',
  {
    id: uuid().notNull(),
    version: integer().notNull(),
    nrId: text().notNull(),
    title: text().notNull(),
    items: jsonb().$type<ChecklistItem[]>().notNull(),
    publishedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.version] })],
);
