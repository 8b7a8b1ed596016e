import { cellsOf, isLine, type Line, type PageBlock } from '../layout/blocks';
import { joinSpans, sliceSpans, textOf } from '../layout/spans';

const WORD = /\p{L}+/gu;
/** In one case throughout: "Pneumo-Tórax" is two words. */
const PLAIN_WORD = /^\p{L}(\p{Ll}+|\p{Lu}+)$/u;

/** The word that two lines spell without the hyphen between them. */
function wordAcross(line: Line, next: Line) {
  // A shorter start is a prefix, as in "N-metilformamida".
  const [start] = /\p{L}{3,}(?=-$)/u.exec(line.text) ?? [];
  const [end] = /^\p{L}+/u.exec(next.text) ?? [];
  return start && end && PLAIN_WORD.test(start + end) ? (start + end).toLowerCase() : '';
}

/**
 * A narrow cell may be hyphenated by hand ("Profun-" over "didade"), and a search would miss the
 * word. Most hyphens at a line's end are real, so one goes only if the NR has that word without it.
 */
export function mendHyphenatedWords(blocks: readonly PageBlock[]) {
  const cells = new Set(
    blocks.flatMap((block) => (block.kind === 'table' ? block.slots.flatMap(cellsOf) : [])),
  );
  const lines = [...blocks, ...[...cells].flatMap(({ content }) => content)].filter(isLine);
  const words = new Set(lines.flatMap(({ text }) => text.toLowerCase().match(WORD) ?? []));

  for (const { content } of cells) {
    content.forEach((line, at) => {
      const next = content[at + 1];
      if (!next || !isLine(line) || !isLine(next) || !words.has(wordAcross(line, next))) return;
      const spans = joinSpans([sliceSpans(line.spans, 0, line.text.length - 1), next.spans], '');
      content.splice(at, 2, { ...next, top: line.top, spans, text: textOf(spans) });
    });
  }
}
