import { z } from 'zod';
import { isoDate, nrId, uuid, webUrl } from './fields';

/** One alert. A correction and the first official text make none. */
export const nrChangeSchema = z.object({ id: uuid, date: isoDate, summary: z.string() });

/** An NR as the list gives it, without its body. */
export const nrEntrySchema = z.object({
  id: nrId,
  number: z.int(),
  title: z.string(),
  version: z.int(),
  /** Tells bodies apart where `version` cannot: a restored backup uses version numbers again. */
  bodyHash: z.string(),
  updatedAt: isoDate,
  revoked: z.boolean(),
  /** False while the body is Prumo's own summary. */
  official: z.boolean(),
  portaria: z.string(),
  /** The Ministry's page about this NR. */
  pageUrl: webUrl,
  /** The Ministry's file of this very text, where its address is known. */
  pdfUrl: webUrl.nullable(),
  /** The day on which a new text, already waiting, replaces this one. */
  nextTextOn: isoDate.nullable(),
  /** Oldest first. */
  changes: z.array(nrChangeSchema),
});

export const nrSchema = nrEntrySchema.extend({ bodyMarkup: z.string() });

export type NrChange = z.infer<typeof nrChangeSchema>;
export type NrEntry = z.infer<typeof nrEntrySchema>;
export type Nr = z.infer<typeof nrSchema>;
