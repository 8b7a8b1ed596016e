/** The piece of an NR's markup that an editor corrects at a time. */
export interface NrPart {
  /** The anchor, followed by a count where several parts share it: `anexo-ii 3`. */
  key: string;
  anchor: string;
  markup: string;
}

/** The markup that stands in for each corrected part, by the part's key. */
export type NrCorrections = Record<string, string>;

/** Stands for the anchor of what comes before the first one. */
export const OPENING = 'abertura';

const BEFORE_ANCHOR = /(?=<(?:h[23]|section) id=")/;
const BEFORE_TABLE = /(?=\n<table)/;

const anchorOf = (block: string) => /^<\w+ id="([^"]*)"/.exec(block)?.[1] ?? OPENING;

/** Cuts at each item and heading. An annex can be a hundred pages of tables, so each is a part too. */
export function splitNrParts(markup: string): NrPart[] {
  const counts = new Map<string, number>();
  return markup.split(BEFORE_ANCHOR).flatMap((block) => {
    const anchor = anchorOf(block);
    const pieces = block.startsWith('<section') ? [block] : block.split(BEFORE_TABLE);
    return pieces.map((piece) => {
      const count = (counts.get(anchor) ?? 0) + 1;
      counts.set(anchor, count);
      return { key: count === 1 ? anchor : `${anchor} ${count}`, anchor, markup: piece };
    });
  });
}

export const applyCorrections = (markup: string, corrections: NrCorrections) =>
  splitNrParts(markup)
    .map((part) => corrections[part.key] ?? part.markup)
    .join('');
