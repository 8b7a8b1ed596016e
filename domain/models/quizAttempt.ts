import { z } from 'zod';
import { isoInstant, uuid } from './fields';
import { questionSchema } from './study';

const mistakeSchema = z.object({
  /** The question's place in its quiz, from 1. */
  number: z.int(),
  question: questionSchema,
  answer: z.int(),
});

export const quizAttemptSchema = z.object({
  id: uuid,
  questionIds: z.array(uuid),
  answers: z.array(z.int()),
  /** How many answers were right. */
  score: z.int(),
  finishedAt: isoInstant,
  /** Each holds its question as it was asked, since an editor may later change or delete it. */
  mistakes: z.array(mistakeSchema),
});

export type Mistake = z.infer<typeof mistakeSchema>;
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;
