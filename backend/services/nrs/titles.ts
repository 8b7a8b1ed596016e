import { foldText } from '@prumo/domain/rules/text';

const WORD = /[\p{L}\d]+/gu;
const MINOR_WORD = /^(a|à|ao|o|d[aeo]|n[ao])s?$|^(e|em|com|contra|para|por|sob|sobre)$/;
const CLOSING_ACRONYM = /(?<= [-–] )\S+$/;

const wordsOf = (title: string) => title.match(WORD) ?? [];
const lettersOf = (title: string) => foldText(wordsOf(title).join(''));

/** The PDFs set titles in capitals. This gives one as a list shows it, spelled like `known`. */
export function readableTitle(official: string, known = '') {
  if (lettersOf(official) === lettersOf(known)) return known;
  const spellings = new Map(wordsOf(known).map((word) => [word.toLowerCase(), word]));
  const capitalised = (word: string) =>
    MINOR_WORD.test(word) ? word : word.charAt(0).toUpperCase() + word.slice(1);
  return official
    .toLowerCase()
    .replace(WORD, (word) => spellings.get(word) ?? capitalised(word))
    .replace(CLOSING_ACRONYM, (acronym) => acronym.toUpperCase());
}
