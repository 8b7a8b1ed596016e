import { groupBy } from '@prumo/domain/rules/groupBy';
import { nrAnchor } from '@prumo/domain/rules/nrAnchor';

/**
 * Gives each entry its own id. Where the original repeats a number, the first one that is not
 * struck out takes the anchor, and the others end in `_2`, `_3`…
 */
export function assignAnchors<T extends { reference: string; struck: boolean }>(entries: T[]) {
  const anchors = new Map<T, string>();
  for (const [anchor, rivals] of groupBy(entries, ({ reference }) => nrAnchor(reference))) {
    rivals
      .sort((a, b) => Number(a.struck) - Number(b.struck))
      .forEach((entry, rank) => anchors.set(entry, rank === 0 ? anchor : `${anchor}_${rank + 1}`));
  }
  return anchors;
}

/** The reverse of `nrAnchor`: `anexo-13-a-3.1` gives "Anexo 13-A 3.1". */
export function referenceOf(anchor: string): string {
  return anchor
    .replace(/^item-|_\d+$/g, '')
    .toUpperCase()
    .replace(/(?<![\dIVX])-|-(?![A-Z](-|$))/g, ' ')
    .replace(/ANEXO|APÊNDICE|GLOSSÁRIO/g, (word) => word.charAt(0) + word.slice(1).toLowerCase());
}
