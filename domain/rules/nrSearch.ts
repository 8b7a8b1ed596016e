import type { NrEntry } from '../models/nr';
import { foldText } from './text';

/** The NRs that have every word typed: digits name the number, and letters any part of the title. */
export function searchNrs<Entry extends Pick<NrEntry, 'number' | 'title'>>(
  entries: readonly Entry[],
  search: string,
): Entry[] {
  const words = foldText(search).match(/[1-9]\d*|[a-z]+/g) ?? [];
  return entries.filter(({ number, title }) => {
    const name = foldText(`NR ${title}`);
    return words.every((word) => (/\d/.test(word) ? Number(word) === number : name.includes(word)));
  });
}

const DASHES = '-‐‑–—';
const LOOKALIKES = [
  ...['aáàâãäª', 'eéèêë', 'iíìîï', 'oóòôõöº°', 'uúùûü', 'cç', 'nñ', '2²', '3³'],
  ...[DASHES, '"“”', "'‘’"],
];
const LOOSE_ACCENTS = '[\\u0300-\\u036f]*';

function signPattern(sign: string) {
  if (sign === ' ') return '\\s+';
  const family = LOOKALIKES.find((signs) => signs.includes(sign));
  return family ? `[${family}]${LOOSE_ACCENTS}` : sign.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}

/**
 * The source of a regular expression that, with the `i` flag, finds a search in an NR's own wording,
 * whatever its accents and however it writes an NR's name. It is empty for a blank search.
 */
export const nrTextPattern = (search: string) =>
  foldText(search).replace(/\bnr ?[-–]? ?0*([1-9]\d*)|./g, (sign, number?: string) =>
    number ? `\\bnr[${DASHES}\\s]*(?:n\\.?[º°]\\s*)?0*${number}(?!\\d)` : signPattern(sign),
  );
