import type { Block, Figure, Paragraph, Table } from '../layout/blocks';
import { readItemNumber } from '../layout/markers';
import { isWholly, joinSpans, sliceSpans, type Span } from '../layout/spans';
import {
  type Division,
  findContents,
  isChapterTitle,
  isDivisionTitle,
  readDivision,
  splitNote,
  standsOut,
} from './headings';
import { Scope } from './scope';

const MOST_TITLE_LINES = 3;

interface Anchored {
  reference: string;
  spans: Span[];
  struck: boolean;
}

export type Entry =
  | (Anchored & { kind: 'heading'; level: 2 | 3 })
  | (Anchored & { kind: 'item'; labelLength: number })
  | { kind: 'text' | 'contents'; spans: Span[] }
  | Table
  | Figure;

const asText = (spans: Span[]): Entry[] => (spans.length > 0 ? [{ kind: 'text', spans }] : []);

/** Says what each block is to the NR: a heading, a numbered item or text that belongs to one. */
export function outline(blocks: readonly Block[], nrNumber: number): Entry[] {
  const contents = findContents(blocks);
  const scope = new Scope(nrNumber);
  const numbers = blocks.map(
    (block) => (block.kind === 'paragraph' && readItemNumber(block)) || undefined,
  );
  const inHeading = new Set<Block>();

  return blocks.flatMap((block, at): Entry | Entry[] => {
    if (block.kind !== 'paragraph') return block;
    if (inHeading.has(block)) return [];
    if (contents.has(block) && splitNote(block).text)
      return { kind: 'contents', spans: block.spans };

    const division = readDivision(block);
    if (division && (division.kind === 'glossary' || !division.hasTitle || standsOut(block))) {
      const titles = division.hasTitle ? [] : titlesAfter(blocks, at);
      for (const title of titles) inHeading.add(title);
      return divisionHeading(block, titles, division, scope);
    }
    const number = numbers[at];
    const next = number && numbers.slice(at + 1).find(Boolean);
    if (!number || !scope.opensItem(number, next)) return asText(block.spans);

    const reference = scope.reference(number.value);
    const struck = isWholly('struck', sliceSpans(block.spans, 0, number.value.length));
    const isTopLevel = number.depth === (scope.inBody ? 2 : 1);
    if (isTopLevel && isChapterTitle(block, number, next)) {
      const { title, note } = splitNote(block);
      const level = scope.inBody ? 2 : 3;
      return [{ kind: 'heading', level, reference, struck, spans: title }, ...asText(note)];
    }
    return {
      kind: 'item',
      reference,
      struck,
      spans: block.spans,
      labelLength: number.label.length,
    };
  });
}

/** The title under an annex's name, which may follow a note and take several paragraphs. */
function titlesAfter(blocks: readonly Block[], at: number): Paragraph[] {
  const titles: Paragraph[] = [];
  for (const block of blocks.slice(at + 1, at + 1 + MOST_TITLE_LINES)) {
    if (!isDivisionTitle(block)) break;
    const above = titles.findLast((title) => splitNote(title).text)?.lines.at(-1);
    const [line] = block.lines;
    if (above && line && (above.page !== line.page || line.top - above.bottom > above.size / 2))
      break;
    titles.push(block);
  }
  return titles;
}

function divisionHeading(
  name: Paragraph,
  titles: Paragraph[],
  division: Division,
  scope: Scope,
): Entry[] {
  const [head, rest] = [splitNote(name), titles.map(splitNote)];
  const title = joinSpans(
    rest.map((part) => part.title),
    ' ',
  );
  return [
    {
      kind: 'heading',
      ...scope.enter(division),
      struck: isWholly('struck', head.title),
      spans: joinSpans([head.title, title], ' - '),
    },
    ...[head, ...rest].flatMap(({ note }) => asText(note)),
  ];
}
