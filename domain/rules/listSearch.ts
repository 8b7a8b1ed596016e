import { nrTextPattern } from './nrSearch';
import { foldText } from './text';

// An NR's name and an item number, such as 35.4.1, are each one word.
const WORDS = /\bnr ?[-–]? ?\d+|[a-z\d]+(?:\.\d+)*/g;

/**
 * The items that have every word typed, whatever the accents and case: those whose title is
 * enough, and those that need their text too. Only the search is folded, so a long list has no
 * index to build first.
 */
export function searchList<Item>(
  items: readonly Item[],
  search: string,
  titleOf: (item: Item) => string,
  textOf: (item: Item) => string,
): Record<'byTitle' | 'byText', readonly Item[]> {
  const words = foldText(search).match(WORDS);
  if (!words) return { byTitle: items, byText: [] };

  const patterns = words.map((word) => new RegExp(nrTextPattern(word), 'i'));
  // A title that starts with the search leads, or "CA" would sink among the words that hold it.
  const leads = (item: Item) => patterns[0]?.exec(titleOf(item))?.index === 0;
  const leading: Item[] = [];
  const byTitle: Item[] = [];
  const byText: Item[] = [];
  for (const item of items) {
    const missing = patterns.filter((pattern) => !pattern.test(titleOf(item)));
    if (missing.length === 0) (leads(item) ? leading : byTitle).push(item);
    else if (missing.every((pattern) => pattern.test(textOf(item)))) byText.push(item);
  }
  return { byTitle: leading.concat(byTitle), byText };
}

/** The letter under which an A–Z list files a title, or "#". */
export const initialOf = (title: string) =>
  /^[a-z]/.exec(foldText(title))?.[0].toUpperCase() ?? '#';
