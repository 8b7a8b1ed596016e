import { z } from 'zod';
import { isoDate, optionalText, requiredText } from './fields';

export const MAX_PHOTOS = 3;
export const MAX_LENGTH = { site: 80, auditor: 60, note: 500, action: 500, responsible: 60 };

export const auditDetailsSchema = z.object({
  site: requiredText(MAX_LENGTH.site),
  auditor: optionalText(MAX_LENGTH.auditor).nullable(),
  date: isoDate,
});

export const newAuditSchema = auditDetailsSchema.extend({
  checklistId: z.string().min(1, 'Escolha um checklist.'),
});

// The stored shapes below check no limits, so that a later, stricter limit cannot lock an audit away.

const answerSchema = z.enum(['yes', 'no', 'na']);

const remarkSchema = z.object({
  note: z.string(),
  /** Paths relative to the app's storage. */
  photoUris: z.array(z.string()),
  action: z.string(),
  responsible: z.string(),
  /** Blank, YYYY-MM-DD, or in a draft whatever has been typed so far. */
  dueDate: z.string(),
});

/** An item in the audit's own copy of its checklist. */
export const auditItemSchema = z.object({
  id: z.string(),
  section: z.string(),
  text: z.string(),
  reference: z.string(),
  infractionCode: z.string().nullable(),
  infractionGrade: z.int().nullable(),
});

export const auditSchema = z.object({
  id: z.string(),
  checklistId: z.string(),
  checklistVersion: z.int(),
  checklistTitle: z.string(),
  nrId: z.string(),
  site: z.string(),
  auditor: z.string().nullable(),
  date: z.string(),
  status: z.enum(['draft', 'finished']),
  score: z.int().nullable(),
  /** How many times it has been finished. */
  revision: z.int(),
  updatedAt: z.string(),
  /** One for each item, in the checklist's order. */
  answers: z.array(answerSchema.nullable()),
  /** By item index, for the items that have one. */
  remarks: z.record(z.string(), remarkSchema),
});

export type AuditDetails = z.infer<typeof auditDetailsSchema>;
export type NewAudit = z.infer<typeof newAuditSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type Remark = z.infer<typeof remarkSchema>;
export type AuditItem = z.infer<typeof auditItemSchema>;
export type Audit = z.infer<typeof auditSchema>;

export const ANSWER_LABELS: Record<Answer, string> = {
  yes: 'Conforme',
  no: 'Não conforme',
  na: 'N/A',
};

export const EMPTY_REMARK: Remark = {
  note: '',
  photoUris: [],
  action: '',
  responsible: '',
  dueDate: '',
};
