import type { EventName } from '@prumo/domain/dtos/events';
import { date, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** All that is kept of the app's statistics: how often each event came on each Brasília day. */
export const eventCounts = pgTable(
  'event_counts',
  { date: date().notNull(), name: text().$type<EventName>().notNull(), count: integer().notNull() },
  (table) => [primaryKey({ columns: [table.date, table.name] })],
);
