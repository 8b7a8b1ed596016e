import { CsvError, parse } from 'csv-parse/sync';
import { COLUMN_COUNT } from './columns';

// Doubled, or around the number, the status or a line break. Others may be just what was typed.
const CSV_QUOTES = /^"|""|\n|^\d+\|[^|]*\|"/;

const unquote = (text: string) => text.replace(/^"([^]*)"$/, '$1');

function parseQuoted(text: string, delimiter: string, { strict }: { strict: boolean }) {
  try {
    // NULs are gone by now, so the whole text is one record.
    return parse(text, { delimiter, record_delimiter: '\0', relax_quotes: !strict })[0];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
  }
}

/**
 * Splits one row. Quotes are plain text in the older export and CSV quoting in the newer ones,
 * and nothing in a file says which it is, so each row takes the reading that fits its columns.
 */
export function splitCells(text: string, separator: string) {
  const plain = text.split(separator);
  const fitsOlderForm = separator === '|' && plain.length === COLUMN_COUNT;
  if (!text.includes('"') || (fitsOlderForm && !CSV_QUOTES.test(text))) return { cells: plain };
  // Most rows have quotes only around whole cells, and the parser is an import's slowest step.
  const bare = fitsOlderForm ? plain.map(unquote) : unquote(text).split(`"${separator}"`);
  if (bare.length === COLUMN_COUNT && !bare.some((cell) => cell.includes('"'))) {
    return { cells: bare };
  }
  const quoted = parseQuoted(text, separator, { strict: fitsOlderForm });
  if (quoted && quoted.length >= COLUMN_COUNT) return { cells: quoted };
  if (separator === '|' && !text.startsWith('"')) return { cells: plain };
  if (quoted) return { cells: quoted };
  return { cells: plain.map(unquote), badlyQuoted: true };
}
