import { z } from 'zod';
import { isoDate, uuid } from '../models/fields';

/** Every statistic the app may send, with the words that describe it to users and editors. */
export const EVENT_LABELS = {
  app_opened: 'App aberto',
  audit_finished: 'Auditoria concluída',
  report_exported: 'Relatório exportado',
  nr_opened: 'NR aberta',
  quiz_finished: 'Quiz concluído',
  daily_talk_delivered: 'DDS ministrado',
  ca_looked_up: 'CA consultado',
} as const;

export type EventName = keyof typeof EVENT_LABELS;

export const eventNameSchema = z.enum(Object.keys(EVENT_LABELS) as EventName[]);

export const eventSchema = z.object({ installationId: uuid, name: eventNameSchema });

/** One Brasília day. An event that did not happen on it is left out. */
export const dailyUsageSchema = z.object({
  date: isoDate,
  counts: z.partialRecord(eventNameSchema, z.int()),
});

export type DailyUsage = z.infer<typeof dailyUsageSchema>;
