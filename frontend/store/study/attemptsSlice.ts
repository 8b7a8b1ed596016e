import { type QuizAttempt, quizAttemptSchema } from '@prumo/domain/models/quizAttempt';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const LISTED_ATTEMPTS = 20;

export const attemptsStateSchema = z.array(quizAttemptSchema);

/** Newest first. */
export const attemptsSlice = createSlice({
  name: 'attempts',
  initialState: [] as QuizAttempt[],
  reducers: {
    quizFinished(attempts, { payload }: PayloadAction<QuizAttempt>) {
      attempts.unshift(payload);
      // Every launch reads this slice, so questions are kept only where a review can be opened.
      const unlisted = attempts[LISTED_ATTEMPTS];
      if (unlisted) unlisted.mistakes = [];
    },
  },
  selectors: {
    selectAttempt: (attempts, attemptId: string) => attempts.find(({ id }) => id === attemptId),
  },
});

export const { quizFinished } = attemptsSlice.actions;
export const { selectAttempt } = attemptsSlice.selectors;
