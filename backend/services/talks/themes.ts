import { type Theme, type ThemeChoice, themeKey } from '@prumo/domain/dtos/pollPlan';
import { inArray } from 'drizzle-orm';
import type { Database } from '../../data/database';
import { pollOptions, themes } from '../../data/tables/talks';
import type { Context } from '../context';

/** The themes that some poll offers, so a misspelling leaves the list once it is corrected. */
export const listThemes = ({ db }: Context): Promise<Theme[]> =>
  db
    .select({ theme: themes.name, description: themes.description })
    .from(themes)
    .where(inArray(themes.id, db.select({ id: pollOptions.themeId }).from(pollOptions)))
    .orderBy(themes.key);

/** Finds or adds a theme's record. A new wording is kept for the polls planned from now on. */
export async function recordTheme(db: Database, choice: ThemeChoice) {
  const key = themeKey(choice);
  const isName = typeof choice === 'string';
  const wording = isName
    ? { name: choice, description: '' }
    : { name: choice.theme, description: choice.description };
  const [record] = await db
    .insert(themes)
    .values({ key, ...wording })
    .onConflictDoUpdate({ target: themes.key, set: isName ? { key } : wording })
    .returning({ themeId: themes.id, theme: themes.name, description: themes.description });
  if (!record) throw new Error('An upsert returned no row.');
  return record;
}
