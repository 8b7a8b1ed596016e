import { groupBy } from '@prumo/domain/rules/groupBy';
import { type Block, isLine, type Line, type PageBlock, type Paragraph } from './blocks';
import { awaitsMore, endsSentence, readItemNumber, startsWithMarker } from './markers';
import { append, isWholly, textOf } from './spans';

/** In font sizes: the widest gap between the lines of a paragraph, and room for a space. */
const LINE_GAP = 0.6;
const WORD_SPACE = 0.6;
const RANGE = /^[\d.,]+ a [\d.,]+$/;

/** Whether the next line's first word would not have fitted on this one. */
const isFull = (line: Line, next: Line, margin: number) =>
  line.sideways || line.right + next.firstWordWidth + line.size * WORD_SPACE > margin;

const sharesTag = (line: Line, next: Line) =>
  line.page === next.page && line.paragraphTag !== undefined && next.paragraphTag !== undefined
    ? line.paragraphTag === next.paragraphTag
    : undefined;

const isDashed = ({ text }: Line | Paragraph) => /^[-–] /.test(text);

/** A word too long for its cell is cut anywhere, with no space after it: "12" over "0". */
const isCut = (line: Line, next: Line, margin: number) =>
  sharesTag(line, next) === true &&
  !line.endsInSpace &&
  !line.text.includes(' ') &&
  line.right + line.size > margin;

/** Whether a line that starts like an item or a list entry only carries on the line before. */
function wrapsToMarker(line: Line, next: Line, full: boolean): boolean {
  const [tagged, finished] = [sharesTag(line, next), endsSentence(line.text)];
  // A cross-reference that wraps to the start of a line is not bold, and cuts a sentence.
  const { bold = false, depth = 0 } = readItemNumber(next) ?? {};
  const readsOn = depth > 1 && /^\S+ \p{Ll}/u.test(next.text);
  if (depth > 0 && awaitsMore(line.text) && (readsOn || !bold)) return true;
  if (readsOn && full && !bold && !/[.:;]$/.test(line.text)) return true;
  if (tagged) return full && !(finished && (bold || /;( e| ou)?$/.test(line.text)));
  return full && !bold && !finished && tagged === undefined;
}

function continues(paragraph: Paragraph, line: Line, next: Line, margin: number): boolean {
  const [tagged, finished] = [sharesTag(line, next), endsSentence(line.text)];
  const full = isFull(line, next, margin);
  const apart = line.page === next.page && next.top - line.bottom > line.size * LINE_GAP;
  if ((apart && (!tagged || finished)) || RANGE.test(line.text)) return false;
  // "Previdência Social - CTPS" may wrap before its dash.
  if (full && !finished && isDashed(next) && !isDashed(paragraph)) return true;
  if (startsWithMarker(next)) return wrapsToMarker(line, next, full);
  if (awaitsMore(line.text) && /^\p{Ll}{2}/u.test(next.text)) return true;

  const midSentence = awaitsMore(line.text) || (!finished && /^\p{Ll}/u.test(next.text));
  if (tagged !== undefined) return tagged ? full || midSentence : full && midSentence;
  if (isWholly('bold', line.spans) !== isWholly('bold', next.spans)) return full && midSentence;
  return (
    (full && !(finished && /^\p{Lu}/u.test(next.text))) || (midSentence && line.page !== next.page)
  );
}

function separator(line: Line, next: Line, margin: number): string {
  // Running text is not hyphenated, so a hyphen at the end of a line belongs to the word.
  const hyphenated = /\p{L}-$/u.test(line.text) || (/\S[-/]$/.test(line.text) && !line.endsInSpace);
  return hyphenated || isCut(line, next, margin) ? '' : ' ';
}

/** Joins wrapped lines, across pages too. `marginOf` gives the x at which a line had to wrap. */
export function joinLines(blocks: readonly PageBlock[], marginOf: (line: Line) => number): Block[] {
  const joined: Block[] = [];
  for (const block of blocks) {
    const open = joined.at(-1);
    const last = open?.kind === 'paragraph' ? open.lines.at(-1) : undefined;
    if (!isLine(block)) {
      joined.push(block);
    } else if (open?.kind === 'paragraph' && last && continues(open, last, block, marginOf(last))) {
      extend(open, block, separator(last, block, marginOf(last)));
    } else {
      joined.push(extend({ kind: 'paragraph', text: '', spans: [], lines: [] }, block, ''));
    }
  }
  return joined;
}

function extend(paragraph: Paragraph, line: Line, gap: string): Paragraph {
  line.spans.forEach((span, index) => append(paragraph.spans, span, index === 0 ? gap : ''));
  paragraph.lines.push(line);
  paragraph.text = textOf(paragraph.spans);
  return paragraph;
}

/** Each page's right margin: where most of its long lines end. */
export function pageMargins(blocks: readonly PageBlock[]): (line: Line) => number {
  const margins = new Map<number, number>();
  for (const [page, lines] of groupBy(blocks.filter(isLine), (line) => line.page)) {
    const ends = lines.map(({ right }) => right).sort((a, b) => b - a);
    const farthest = ends[0] ?? 0;
    const shared = ends.find((end, index) => end - (ends[index + 2] ?? 0) < 2);
    margins.set(page, shared && shared > farthest * 0.9 ? shared : farthest);
  }
  const usual = [...margins.values()].sort((a, b) => a - b)[Math.floor(margins.size / 2)] ?? 0;
  return ({ page }) => {
    const margin = margins.get(page) ?? usual;
    return margin < usual * 0.9 ? usual : margin;
  };
}
