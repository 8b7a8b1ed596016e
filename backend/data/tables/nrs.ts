import type { NrDraft, NrStage } from '@prumo/domain/dtos/nrEditing';
import type { NrChange } from '@prumo/domain/models/nr';
import type { NrCorrections } from '@prumo/domain/rules/nrParts';
import {
  boolean,
  date,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { instant, randomId, revision } from '../columns';

export const nrVersions = pgSequence('nr_versions');

export const nrs = pgTable('nrs', {
  id: text().primaryKey(),
  number: integer().notNull(),
  version: integer().notNull().unique(),
  revision: revision(),
  updatedAt: date().notNull(),
  revoked: boolean().notNull().default(false),
  pageUrl: text().notNull(),
  /** The catalogue's address of a PDF, and the DOU date of the text that it holds. */
  cataloguePdf: jsonb().$type<{ url: string; publishedOn: string }>(),
  /** The DOU date of the newest portaria that the catalogue knows. */
  catalogueDate: date(),
  changes: jsonb().$type<NrChange[]>().notNull().default([]),
  /** When the wording last changed. Checklists published before it need a review. */
  changedAt: instant(),
  /** Hashes of the imported texts that were once in force. */
  replacedSources: jsonb().$type<string[]>().notNull().default([]),
});

export const nrTexts = pgTable(
  'nr_texts',
  {
    nrId: text()
      .notNull()
      .references(() => nrs.id),
    stage: text().$type<NrStage>().notNull(),
    title: text().notNull(),
    /** As the PDF spells it. Null while the text is Prumo's summary. */
    officialTitle: text(),
    portaria: text().notNull(),
    publishedOn: date().notNull(),
    effectiveOn: date(),
    pdfUrl: text(),
    /** As imported. New files are compared with this, never with what editors made of it. */
    sourceMarkup: text().notNull(),
    corrections: jsonb().$type<NrCorrections>().notNull(),
    /** The source with its corrections. */
    bodyMarkup: text().notNull(),
    bodyHash: text().notNull(),
    /** The alert that goes out when the text goes live, if any. */
    summary: text(),
  },
  (table) => [primaryKey({ columns: [table.nrId, table.stage] })],
);

/** Files that were read and wait for an editor to publish them. */
export const nrUploads = pgTable('nr_uploads', {
  id: randomId(),
  officialTitle: text().notNull(),
  draft: jsonb().$type<NrDraft>().notNull(),
  uploadedAt: instant().notNull(),
});
