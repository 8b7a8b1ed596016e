import { z } from 'zod';
import { optionalText, requiredText, uuid, webUrl, wholeNumber } from './fields';

export const termSchema = z.object({
  id: uuid,
  term: requiredText(160),
  definition: requiredText(2000),
});

export const tipSchema = z.object({
  id: uuid,
  topic: requiredText(60),
  title: requiredText(120),
  body: requiredText(2000),
});

export const bookSchema = z.object({
  id: uuid,
  title: requiredText(200),
  authors: optionalText(400),
  year: wholeNumber(1900, 2199).nullable(),
  summary: requiredText(500),
  pdfUrl: webUrl,
  coverUrl: webUrl.nullable(),
});

export const MIN_OPTIONS = 4;
export const MAX_OPTIONS = 5;

export function optionsOf<Item extends z.ZodType>(option: Item) {
  const message = `Informe ${MIN_OPTIONS} ou ${MAX_OPTIONS} alternativas.`;
  return z.array(option).min(MIN_OPTIONS, message).max(MAX_OPTIONS, message);
}

export const questionSchema = z.object({
  id: uuid,
  board: requiredText(80),
  exam: requiredText(160),
  year: wholeNumber(1970, 2199),
  topic: requiredText(80),
  stem: requiredText(6000),
  options: optionsOf(requiredText(1500)),
  correctIndex: wholeNumber(0, MAX_OPTIONS - 1),
  explanation: optionalText(4000),
});

export const lessonSchema = z.object({
  id: uuid,
  title: requiredText(120),
  body: requiredText(20_000),
  videoUrl: webUrl.nullable(),
});

export const MAX_LESSONS = 100;

export const lessonsOf = <Item extends z.ZodType>(lesson: Item) =>
  z
    .array(lesson)
    .min(1, 'Inclua pelo menos uma aula.')
    .max(MAX_LESSONS, `Um curso tem no máximo ${MAX_LESSONS} aulas.`);

export const courseSchema = z.object({
  id: uuid,
  title: requiredText(120),
  summary: optionalText(500),
  paid: z.boolean(),
  lessons: lessonsOf(lessonSchema),
});

export type Term = z.infer<typeof termSchema>;
export type Tip = z.infer<typeof tipSchema>;
export type Book = z.infer<typeof bookSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Lesson = z.infer<typeof lessonSchema>;
export type Course = z.infer<typeof courseSchema>;
