import { z } from 'zod';
import {
  isoDate,
  isoInstant,
  optionalText,
  requiredText,
  uuid,
  webUrl,
  wholeNumber,
} from './fields';

export const STATES =
  'AC AL AM AP BA CE DF ES GO MA MG MS MT PA PB PE PI PR RJ RN RO RR RS SC SE SP TO'.split(' ');

export const dailyTalkSchema = z.object({
  id: uuid,
  date: isoDate,
  title: requiredText(120),
  topic: requiredText(60),
  minutes: wholeNumber(1, 60),
  body: requiredText(10_000),
});

export const newsSchema = z.object({
  id: uuid,
  title: requiredText(200),
  summary: requiredText(1000),
  url: webUrl,
  publishedAt: isoInstant,
});

export const vacancySchema = z.object({
  id: uuid,
  role: requiredText(120),
  city: requiredText(80),
  state: z.enum(STATES, 'Escolha o estado.'),
  summary: requiredText(1000),
  applyUrl: webUrl,
  postedAt: isoDate,
});

export const indicatorSchema = z.object({
  id: uuid,
  group: requiredText(80),
  label: requiredText(160),
  value: z
    .number('Informe um número.')
    .refine((value) => Math.abs(value) < 1e15, 'Use no máximo 15 algarismos.'),
  unit: optionalText(40),
  period: requiredText(40),
  source: requiredText(200),
  position: wholeNumber(1, 9999),
});

export const holidaySchema = z.object({ date: isoDate, name: requiredText(120) });

export type DailyTalk = z.infer<typeof dailyTalkSchema>;
export type News = z.infer<typeof newsSchema>;
export type Vacancy = z.infer<typeof vacancySchema>;
export type Indicator = z.infer<typeof indicatorSchema>;
export type Holiday = z.infer<typeof holidaySchema>;
