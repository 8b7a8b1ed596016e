import type { CaStatus } from '@prumo/domain/models/ca';
import { boolean, date, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../columns';

export const caRecords = pgTable('ca_records', {
  number: integer().primaryKey(),
  /** As the export had it. `caStatusOn` gives today's. */
  status: text().$type<CaStatus>().notNull(),
  validUntil: date(),
  equipment: text().notNull(),
  manufacturer: text().notNull(),
  approvedFor: text().notNull(),
  restriction: text().notNull(),
  reference: text().notNull(),
  description: text().notNull(),
  remarks: text().notNull(),
});

export type StoredCa = typeof caRecords.$inferSelect;

/** One row that describes the stored records, or none. Each import gives it a new id. */
export const caBase = pgTable('ca_base', {
  id: randomId(),
  dataDate: date().notNull(),
  importedAt: instant().notNull(),
  size: integer().notNull(),
  /** A base that any export may replace, however small. */
  provisional: boolean().notNull().default(false),
});
