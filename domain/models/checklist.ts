import { z } from 'zod';
import { isoDate, nrId, requiredText, uuid, wholeNumber } from './fields';

export const MAX_CHECKLIST_ITEMS = 1000;

export const checklistItemInputSchema = z.object({
  section: requiredText(120),
  text: requiredText(500),
  reference: requiredText(60),
  infractionCode: z
    .string()
    .regex(/^\d{6}-\d$/, 'Use o formato da NR-28, como 135174-5.')
    .nullable(),
  infractionGrade: wholeNumber(1, 4).nullable(),
});

export const checklistInputSchema = z.object({
  nrId,
  title: requiredText(120),
  items: z
    .array(checklistItemInputSchema)
    .min(1, 'Inclua pelo menos um item.')
    .max(MAX_CHECKLIST_ITEMS, `Use no máximo ${MAX_CHECKLIST_ITEMS} itens.`),
});

const checklistItemSchema = checklistItemInputSchema.extend({
  id: uuid,
  checklistId: uuid,
  order: z.int(),
});

export const checklistSchema = checklistInputSchema.extend({
  id: uuid,
  version: z.int(),
  items: z.array(checklistItemSchema).min(1),
});

/** An edit, with the version that it was based on. */
export const checklistEditSchema = checklistInputSchema.extend({ version: z.int() });

/** A row of the admin's list. */
export const checklistSummarySchema = checklistSchema.omit({ items: true }).extend({
  itemCount: z.int(),
  publishedOn: isoDate,
  /** Set when the NR has changed since this version was published. */
  nrChangedOn: isoDate.nullable(),
});

export type ChecklistEdit = z.infer<typeof checklistEditSchema>;
export type ChecklistSummary = z.infer<typeof checklistSummarySchema>;
export type ChecklistInput = z.infer<typeof checklistInputSchema>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export type Checklist = z.infer<typeof checklistSchema>;
