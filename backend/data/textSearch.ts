import { foldText } from '@prumo/domain/rules/text';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** The text without accents or case, whatever the database's locale. */
export const folded = (text: SQLWrapper) =>
  sql`lower(regexp_replace(normalize(${text}, nfd), '[\\u0300-\\u036f]', '', 'g'))`;

/** Rows that hold every word of the search, ignoring accents and case. A blank search filters nothing. */
export function holdsWords(columns: SQLWrapper[], search: string): SQL | undefined {
  const words = foldText(search);
  if (!words) return undefined;
  const patterns = words.split(' ').map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const text = sql`concat_ws(' ', ${sql.join(columns, sql`, `)})`;
  return sql`${folded(text)} like all (${sql.param(patterns)}::text[])`;
}
