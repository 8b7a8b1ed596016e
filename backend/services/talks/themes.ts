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

async function findOrAddTheme(
  db: Database,
  { theme, description }: Theme,
  change: Partial<typeof themes.$inferInsert> = {},
) {
  const key = themeKey(theme);
  const [record] = await db
    .insert(themes)
    .values({ key, name: theme, description })
    .onConflictDoUpdate({ target: themes.key, set: { key, ...change } })
    .returning({ themeId: themes.id, theme: themes.name, description: themes.description });
  if (!record) throw new Error('An upsert returned no row.');
  return record;
}

/** Gives an option its theme and wording. A new wording is kept for polls planned from now on. */
export async function recordTheme(db: Database, choice: ThemeChoice) {
  if (typeof choice === 'string') return findOrAddTheme(db, { theme: choice, description: '' });
  const { theme, description } = choice;
  const rewording = description ? { name: theme, description } : { name: theme };
  return { ...(await findOrAddTheme(db, choice, rewording)), description };
}
