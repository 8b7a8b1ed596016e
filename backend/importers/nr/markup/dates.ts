import { MONTH_NAMES, parseDay } from '@prumo/domain/rules/dates';

const DATE = new RegExp(
  `(\\d{1,2})[º°o]?(?:[/.](\\d{1,2})[/.]| (?:de )?(${MONTH_NAMES.join('|')}) (?:de )?)(\\d{4}|\\d\\d)\\b`,
  'i',
);
/** The NRs date from 1978, so a two-digit year from here on is of that century. */
const FIRST_YEAR = 77;

/** The first date in a text, written "16/05/25" or "1º de junho de 2027", as YYYY-MM-DD. */
export function findDate(text: string): string | null {
  const [, day, monthNumber, monthName = '', year] = DATE.exec(text) ?? [];
  if (!day || !year) return null;
  const month = monthNumber ?? String(MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1);
  const fullYear = year.padStart(4, Number(year) >= FIRST_YEAR ? '19' : '20');
  return parseDay(`${day}/${month}/${fullYear}`);
}
