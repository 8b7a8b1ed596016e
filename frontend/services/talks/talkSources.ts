import { isoMonth } from '@prumo/domain/models/fields';
import { pollSchema } from '@prumo/domain/models/poll';
import { talkSchema } from '@prumo/domain/models/talk';
import { z } from 'zod';
import { serverSource } from '../serverCache';

export const CURRENT_POLL = serverSource('/polls/current', pollSchema.nullable());
export const RACE_MONTHS = serverSource('/polls/months', z.array(isoMonth));
export const TALKS = serverSource('/talks', z.array(talkSchema));

export const racePollsSource = (month: string) =>
  serverSource(`/polls?month=${month}`, z.array(pollSchema));
