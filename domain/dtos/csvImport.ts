import { z } from 'zod';
import { checklistSchema } from '../models/checklist';
import { uuid } from '../models/fields';
import { questionSchema, tipSchema } from '../models/study';

export const CSV_MAX_BYTES = 10 * 1024 * 1024;
export const CSV_TOO_LARGE = 'O arquivo passa de 10 MB. Divida a planilha e importe cada parte.';

export const studyCsvResourceSchema = z.enum(['questions', 'tips', 'terms']);
export const csvResourceSchema = z.enum([...studyCsvResourceSchema.options, 'checklist-items']);

export const DEFAULT_TOPIC_SCHEMAS: Partial<Record<StudyCsvResource, z.ZodType<string>>> = {
  questions: questionSchema.shape.topic,
  tips: tipSchema.shape.topic,
};

export const studyCsvOptionsSchema = z.object({
  /** For the rows that name no topic. */
  defaultTopic: z.string().default(''),
  publish: z.stringbool().default(false),
});

/** An existing checklist, as the editor saw it, or else the NR and the title of a new one. */
export const checklistCsvOptionsSchema = z.object({
  checklistId: uuid.optional(),
  version: z.coerce.number().int().optional(),
  /** Drops the checklist's items that the file lacks. Otherwise the file only adds. */
  replace: z.stringbool().default(false),
  ...checklistSchema.pick({ nrId: true, title: true }).partial().shape,
});

const placeSchema = z.object({
  /** Where the row starts in the file. */
  line: z.int(),
  /** Its number in a spreadsheet, which is lower once a cell has held a line break. */
  sheetRow: z.int(),
});

/** Only `new` and `changed` rows are saved. */
export const csvRowStatusSchema = z.enum([
  'new',
  'changed',
  'differs',
  'existing',
  'repeated',
  'annulled',
]);

const rowTextSchema = z.object({
  title: z.string(),
  caption: z.string(),
  details: z.array(z.string()),
});

export const csvPreviewSchema = z.object({
  counts: z.record(csvRowStatusSchema, z.int()),
  /** The first rows of each status. */
  rows: z.array(placeSchema.extend({ ...rowTextSchema.shape, status: csvRowStatusSchema })),
  problems: z.array(placeSchema.extend({ message: z.string() })),
  /** Reading stopped at the last of the problems. */
  stoppedEarly: z.boolean(),
  ignoredColumns: z.array(z.string()),
  /** How many new rows need the default topic. */
  withoutTopic: z.int().optional(),
  /** What saving publishes: `version` is null when the checklist would stay as it is. */
  checklist: z.object({ version: z.int().nullable(), dropped: z.array(rowTextSchema) }).optional(),
});

export const csvOutcomeSchema = z.object({
  added: z.int(),
  /** The checklist version that was published, if any. */
  version: z.int().optional(),
});

export type CsvResource = z.infer<typeof csvResourceSchema>;
export type StudyCsvResource = z.infer<typeof studyCsvResourceSchema>;
export type StudyCsvOptions = z.infer<typeof studyCsvOptionsSchema>;
export type ChecklistCsvOptions = z.infer<typeof checklistCsvOptionsSchema>;
export type CsvPlace = z.infer<typeof placeSchema>;
export type CsvRowStatus = z.infer<typeof csvRowStatusSchema>;
export type CsvRowText = z.infer<typeof rowTextSchema>;
export type CsvPreview = z.infer<typeof csvPreviewSchema>;
export type CsvOutcome = z.infer<typeof csvOutcomeSchema>;
