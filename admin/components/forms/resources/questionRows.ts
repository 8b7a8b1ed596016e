import { NO_RIGHT_OPTION } from '@prumo/domain/dtos/resources';
import { optionsOf, questionSchema } from '@prumo/domain/models/study';
import { z } from 'zod';
import type { RecordValues } from '../../../resources/describeResource';

// In the form, each option carries its own mark, so the right answer moves with its row.

const optionRowSchema = z.object({
  text: questionSchema.shape.options.element,
  correct: z.boolean(),
});

export const questionFormSchema = questionSchema
  .omit({ id: true, correctIndex: true })
  .extend({
    options: optionsOf(optionRowSchema).refine(
      (rows) => rows.some(({ correct }) => correct),
      NO_RIGHT_OPTION,
    ),
  })
  .transform(({ options, ...question }) => ({
    ...question,
    options: options.map(({ text }) => text),
    correctIndex: options.findIndex(({ correct }) => correct),
  }));

export type QuestionFormValues = z.input<typeof questionFormSchema>;

export const withOptionRows = ({ options, correctIndex, ...question }: RecordValues) => ({
  ...question,
  options: z
    .array(z.string())
    .parse(options)
    .map((text, index) => ({ text, correct: index === correctIndex })),
});
