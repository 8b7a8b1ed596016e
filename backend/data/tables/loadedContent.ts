import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** The starter records loaded so far. A key stays after its record is edited or deleted. */
export const loadedContent = pgTable(
  'loaded_content',
  { kind: text().notNull(), key: text().notNull() },
  (table) => [primaryKey({ columns: [table.kind, table.key] })],
);
