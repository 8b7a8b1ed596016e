import { z } from 'zod';
import { uuid, webUrl, wholeNumber } from '../models/fields';
import {
  dailyTalkSchema,
  holidaySchema,
  indicatorSchema,
  newsSchema,
  vacancySchema,
} from '../models/fieldwork';
import {
  bookSchema,
  courseSchema,
  lessonSchema,
  lessonsOf,
  questionSchema,
  termSchema,
  tipSchema,
} from '../models/study';
import { searchQuerySchema } from './page';

const ID = { id: true } as const;
export const NO_RIGHT_OPTION = 'Marque uma das alternativas como correta.';

// The one site that frontend/app.json lets phones reach over plain http.
const FUNDACENTRO_FILES = 'http://arquivosbiblioteca.fundacentro.gov.br/';

const downloadUrl = webUrl.refine(
  (url) => /^https:/i.test(url) || url.startsWith(FUNDACENTRO_FILES),
  'Use um endereço https://. Com http://, o app só baixa da biblioteca da Fundacentro.',
);

const bookInputSchema = bookSchema
  .omit(ID)
  .extend({ pdfUrl: downloadUrl, coverUrl: downloadUrl.nullable() });

const questionInputSchema = questionSchema
  .omit(ID)
  .extend({ correctIndex: z.int(NO_RIGHT_OPTION) })
  .refine(({ options, correctIndex }) => correctIndex in options, {
    path: ['correctIndex'],
    error: NO_RIGHT_OPTION,
  });

/** A new lesson has no id; the server gives it one. */
const courseInputSchema = courseSchema.omit(ID).extend({
  lessons: lessonsOf(lessonSchema.partial(ID)).refine((lessons) => {
    const ids = lessons.flatMap(({ id }) => id ?? []);
    return new Set(ids).size === ids.length;
  }, 'Duas aulas têm o mesmo identificador.'),
});

/** What an editor writes for each kind of plain content. */
export const RESOURCE_INPUTS = {
  terms: termSchema.omit(ID),
  tips: tipSchema.omit(ID),
  books: bookInputSchema,
  questions: questionInputSchema,
  courses: courseInputSchema,
  'daily-talks': dailyTalkSchema.omit(ID),
  news: newsSchema.omit(ID),
  vacancies: vacancySchema.omit(ID),
  indicators: indicatorSchema.omit(ID),
  holidays: holidaySchema,
};

export type ResourceName = keyof typeof RESOURCE_INPUTS;
export type ResourceInput<Name extends ResourceName> = z.infer<(typeof RESOURCE_INPUTS)[Name]>;

export const RESOURCE_NAMES = z.object(RESOURCE_INPUTS).keyof().options;

/** What the admin sees of a record besides its content. */
export const recordStateSchema = z.object({
  id: uuid,
  published: z.boolean(),
  revision: wholeNumber(1, 2 ** 31 - 1),
});

export const recordStatusSchema = z.enum(['all', 'draft', 'published']);

export const recordQuerySchema = searchQuerySchema.extend({
  status: recordStatusSchema.default('all'),
});

/** The drafts that a search finds, and how many of them the editor agreed to publish. */
export const draftBatchSchema = recordQuerySchema
  .pick({ search: true })
  .extend({ count: z.int().positive() });

export type DraftBatch = z.infer<typeof draftBatchSchema>;
export type RecordStatus = z.infer<typeof recordStatusSchema>;
export type RecordState = z.infer<typeof recordStateSchema>;
export type RecordQuery = z.infer<typeof recordQuerySchema>;
