import { checklistSchema } from '@prumo/domain/models/checklist';
import { dailyTalkSchema, holidaySchema } from '@prumo/domain/models/fieldwork';
import { z } from 'zod';
import { serverSource } from './serverCache';

export const CHECKLISTS = serverSource('/checklists', z.array(checklistSchema));
export const DAILY_TALKS = serverSource('/daily-talks', z.array(dailyTalkSchema));
export const HOLIDAYS = serverSource('/holidays', z.array(holidaySchema));

/** Needed on site with no signal, so they are fetched without waiting for their screens to open. */
export const KEPT_FOR_OFFLINE = [CHECKLISTS, DAILY_TALKS, HOLIDAYS];
