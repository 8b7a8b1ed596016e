import { pollSchema } from '@prumo/domain/models/poll';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { VoteOutcome } from '../../services/talks/sendVote';

export const votesStateSchema = z.object({
  /** The option that the server counted, by poll. */
  choices: z.record(z.string(), z.string()),
  /** The poll as the last vote's reply gave it, which can be newer than the cached one. */
  repliedPoll: pollSchema.nullable(),
});

const initialState: z.infer<typeof votesStateSchema> = { choices: {}, repliedPoll: null };

export const votesSlice = createSlice({
  name: 'votes',
  initialState,
  reducers: {
    voteSettled(votes, { payload: outcome }: PayloadAction<VoteOutcome>) {
      if (outcome.kind === 'unconfirmed') return;
      votes.repliedPoll = outcome.poll;
      if (outcome.kind !== 'late') votes.choices[outcome.poll.id] = outcome.optionId;
    },
  },
});

export const { voteSettled } = votesSlice.actions;
