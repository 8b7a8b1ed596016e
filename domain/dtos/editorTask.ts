import { z } from 'zod';

/** Something that the admin's home page asks an editor to do, and the area where it is done. */
export const editorTaskSchema = z.object({
  area: z.enum(['polls', 'talks', 'nrs', 'checklists', 'daily-talks', 'ca']),
  message: z.string(),
});

export type EditorTask = z.infer<typeof editorTaskSchema>;
