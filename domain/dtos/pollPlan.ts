import { z } from 'zod';
import { isoDate, optionalText, requiredText, uuid } from '../models/fields';
import { pollSchema } from '../models/poll';
import { weekdayOf } from '../rules/dates';
import { foldText } from '../rules/text';

export const MIN_THEMES = 2;
export const MAX_THEMES = 8;
const THEME_COUNT = `A enquete precisa ter de ${MIN_THEMES} a ${MAX_THEMES} temas.`;

const inOneLine = (text: string) => text.normalize().replace(/\s+/g, ' ');

export const themeName = requiredText(80).overwrite(inOneLine);

export const weekStartSchema = isoDate.refine(
  (day) => weekdayOf(day) === 1,
  'A semana começa em uma segunda-feira.',
);

export const themeSchema = z.object({
  theme: themeName,
  description: optionalText(140).overwrite(inOneLine).default(''),
});

export type Theme = z.infer<typeof themeSchema>;

/** A plain name stands for the theme as it is on record, with that spelling and description. */
export type ThemeChoice = Theme | string;

export const themeKey = (choice: Pick<Theme, 'theme'> | string) =>
  foldText(typeof choice === 'string' ? choice : choice.theme);

const distinctThemes = <Choice extends z.ZodType<ThemeChoice>>(choice: Choice) =>
  z
    .array(choice)
    .min(MIN_THEMES, THEME_COUNT)
    .max(MAX_THEMES, { error: THEME_COUNT, abort: true })
    .superRefine((choices, context) => {
      const keys = choices.map(themeKey);
      keys.forEach((key, index) => {
        if (!key || keys.indexOf(key) === index) return;
        const message = 'Este tema já está na enquete.';
        context.addIssue({ code: 'custom', path: [index, 'theme'], message });
      });
    });

export const newPollSchema = z.object({
  weekStart: weekStartSchema,
  themes: distinctThemes(z.union([themeName, themeSchema], 'Informe o nome do tema.')),
});

export const pollEditSchema = z.object({
  revision: z.int32(),
  /** Every option that stays, in order. One without an id is new. */
  options: distinctThemes(themeSchema.extend({ id: uuid.optional() })),
});

/** Whether an edit only rewords: it adds, removes and moves no option. */
export const hasSameOptions = (stored: { id: string }[], edited: { id?: string }[]) =>
  stored.length === edited.length && stored.every(({ id }, index) => id === edited[index]?.id);

/** A poll as editors see it, also before it opens. */
export const editorPollSchema = pollSchema.extend({
  status: z.enum(['planned', ...pollSchema.shape.status.options]),
  revision: z.int(),
});

export type NewPoll = z.infer<typeof newPollSchema>;
export type PollEdit = z.infer<typeof pollEditSchema>;
export type EditorPoll = z.infer<typeof editorPollSchema>;
