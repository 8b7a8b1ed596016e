import { z } from 'zod';
import { isoDate, nrId, optionalText, requiredText, uuid, webUrl } from '../models/fields';
import { nrChangeSchema } from '../models/nr';

export const NR_PDF_MAX_BYTES = 30 * 1024 * 1024;
export const NR_PDF_TOO_LARGE = 'O PDF passa do limite de 30 MB.';

/** An NR has one text on the phones, and may have another that waits for its effective date. */
export const nrStageSchema = z.enum(['current', 'waiting']);

const correctionsSchema = z
  .record(z.string(), z.string())
  .refine(
    (corrections) => Object.values(corrections).join('').length <= 600_000,
    'Os trechos corrigidos somam mais de 600.000 caracteres.',
  );

/** What an editor decides about a text. A change alerts; a correction does not. */
export const nrEditSchema = z
  .object({
    revision: z.int32(),
    title: requiredText(250),
    revoked: z.boolean(),
    pdfUrl: webUrl.nullable(),
    corrections: correctionsSchema,
    kind: z.enum(['change', 'correction']),
    summary: optionalText(500),
  })
  .refine(({ kind, summary }) => kind === 'correction' || summary !== '', {
    path: ['summary'],
    error: 'Diga o que mudou.',
  });

/** A text as the editor opens it, from a file or already published. */
const nrDraftSchema = z.object({
  nrId,
  stage: nrStageSchema,
  official: z.boolean(),
  portaria: z.string(),
  publishedOn: isoDate,
  effectiveOn: isoDate.nullable(),
  sourceMarkup: z.string(),
  /** Whether publishing alerts: the first official text never does, a waiting one always. */
  alerts: z.enum(['never', 'always', 'if_change']),
  /** What to call each part, by its key. */
  labels: z.record(z.string(), z.string()),
  /** The form's starting values. */
  edit: z.object({ ...nrEditSchema.shape, title: z.string() }),
});

export const nrTextsSchema = z.object({
  current: nrDraftSchema,
  waiting: nrDraftSchema.nullable(),
  changes: z.array(nrChangeSchema),
});

const nrWarningSchema = z.enum([
  'behind_catalogue',
  'replaced_before',
  'no_text_in_force',
  'replaces_waiting',
  'newer_than_waiting',
]);

export const nrUploadSchema = z.discriminatedUnion('unchanged', [
  z.object({ unchanged: z.literal(true), nrId }),
  z.object({
    unchanged: z.literal(false),
    id: uuid,
    draft: nrDraftSchema,
    warnings: z.array(nrWarningSchema),
    /** The items whose correction gives way to new official wording. */
    droppedCorrections: z.array(z.string()),
  }),
]);

export type NrStage = z.infer<typeof nrStageSchema>;
export type NrEdit = z.infer<typeof nrEditSchema>;
export type NrDraft = z.infer<typeof nrDraftSchema>;
export type NrTexts = z.infer<typeof nrTextsSchema>;
export type NrWarning = z.infer<typeof nrWarningSchema>;
export type NrUpload = z.infer<typeof nrUploadSchema>;
