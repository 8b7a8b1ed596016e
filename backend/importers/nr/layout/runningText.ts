import { groupBy } from '@prumo/domain/rules/groupBy';
import { isLine, type Line, type PageBlock } from './blocks';

export interface LaidOutPage {
  height: number;
  blocks: PageBlock[];
}

const MARGIN = 0.14;
const LINES_PER_EDGE = 3;
const SAME_PLACE = 4;
const DISCLAIMER = /^(\d+ )?Este texto não substitui o publicado no D\.?O\.?U\.?( \d+)?$/i;

/** How far the line is from the nearer of the page's top (positive) and bottom (negative). */
const offsetOf = (line: Line, height: number) =>
  line.top < height / 2 ? line.top : line.top - height;

function marginLines({ blocks, height }: LaidOutPage) {
  return blocks
    .filter((_, index) => index < LINES_PER_EDGE || index >= blocks.length - LINES_PER_EDGE)
    .filter(isLine)
    .map((line) => ({ line, offset: offsetOf(line, height) }))
    .filter(({ offset }) => Math.abs(offset) < height * MARGIN);
}

const withoutPageNumber = ({ text, page }: Line) =>
  text.replace(new RegExp(`(?<=^| )(P[áa]g\\S* )?${page}( ?(/|de) ?\\d+)?(?= |$)`, 'i'), '').trim();

/**
 * Drops page numbers and what repeats in the same place in the margin of most pages. A running
 * header stays on page 1, since it may say when the text takes effect.
 */
export function dropRunningText(pages: readonly LaidOutPage[]): PageBlock[][] {
  const candidates = pages.flatMap(marginLines);
  const running = new Set(
    candidates.map(({ line }) => line).filter((line) => withoutPageNumber(line) === ''),
  );
  const repeats = [
    ...groupBy(candidates, ({ line }) => line.text).values(),
    ...groupBy(candidates, ({ line }) => withoutPageNumber(line)).values(),
  ];
  for (const alike of repeats) {
    for (const { line, offset } of alike) {
      const count = alike.filter((other) => Math.abs(other.offset - offset) < SAME_PLACE).length;
      const isFirstHeader = line.page === 1 && offset > 0;
      if (count > Math.max(pages.length / 2, 1) && !isFirstHeader) running.add(line);
    }
  }
  return pages.map(({ blocks }) =>
    blocks.filter(
      (block) => !isLine(block) || !(running.has(block) || DISCLAIMER.test(block.text)),
    ),
  );
}
