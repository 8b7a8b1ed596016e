import { z } from 'zod';
import { isoInstant, isoMonth, optionalText, webUrl, wholeNumber } from '../models/fields';
import { talkSchema } from '../models/talk';
import { brasiliaDayOf, monthOf } from '../rules/dates';
import { themeName } from './pollPlan';

/** A talk of which only the theme is known. */
export const UNBOOKED = {
  speaker: '',
  credentials: '',
  startsAt: null,
  durationMinutes: 60,
  streamUrl: null,
  recordingUrl: null,
};

function isHeldInItsMonth({ month, startsAt }: { month: string; startsAt: string | null }) {
  const start = isoInstant.safeParse(startsAt).data;
  return !start || monthOf(brasiliaDayOf(new Date(start))) === month;
}

export const newTalkSchema = z
  .object({
    month: isoMonth,
    theme: themeName,
    speaker: optionalText(100).default(UNBOOKED.speaker),
    credentials: optionalText(200).default(UNBOOKED.credentials),
    startsAt: isoInstant.nullable().default(null),
    durationMinutes: wholeNumber(10, 480).default(UNBOOKED.durationMinutes),
    streamUrl: webUrl.nullable().default(null),
    recordingUrl: webUrl.nullable().default(null),
  })
  .refine(isHeldInItsMonth, {
    path: ['startsAt'],
    error: 'Escolha uma data dentro do mês da palestra.',
  })
  .refine(({ startsAt, recordingUrl }) => startsAt || !recordingUrl, {
    path: ['startsAt'],
    error: 'Informe quando a palestra aconteceu para publicar a gravação.',
  });

export const talkEditSchema = newTalkSchema.safeExtend({ revision: z.int32() });

export const editorTalkSchema = talkSchema.extend({ revision: z.int() });

export type NewTalk = z.infer<typeof newTalkSchema>;
export type TalkEdit = z.infer<typeof talkEditSchema>;
export type EditorTalk = z.infer<typeof editorTalkSchema>;
