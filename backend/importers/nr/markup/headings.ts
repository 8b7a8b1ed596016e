import type { Block, Paragraph } from '../layout/blocks';
import { type ItemNumber, readItemNumber, startsWithMarker } from '../layout/markers';
import { isWholly, sliceSpans, type Span, textOf } from '../layout/spans';

const LONGEST_TITLE = 220;
const OF_THE_NR = '(?: d[ao] (?:NR[ -]*\\d+|Anexo \\w+))?';
const DIVISION = new RegExp(
  `^(Anexo|Apêndice)(?: (?:N\\.? ?[º°o] ?)?[“"]?(\\d+(?:-[A-Z])?|[IVX]+(?:-?[A-C])?|[A-Z])[”"]?| \\(\\*\\))?${OF_THE_NR}( ?[-–:] .*)?$`,
  'i',
);
const GLOSSARY = new RegExp(`^Glossário${OF_THE_NR}:?$`, 'i');
const CONTENTS = /^(Sumário|Índice):?$/i;
const SENTENCE =
  /^([OA]s?|É|São|Est[ea]s?|Para|N[oa]s?|Tod[oa]s?|Cabe|Ficam?|\S+-se) |\b(deve|pode|ser[áã]|aplicam?-se|consideram?-se)|[:;]$/i;
/** Who changed a passage and when: "(Alterado pela Portaria…)". */
const AMENDMENT_NOTE = / ?\((?=[^()]*(Portaria|Vigência|vigor|Vide |Retifica))/i;

export interface Division {
  kind: 'annex' | 'appendix' | 'glossary';
  /** "Anexo II", "Apêndice I" or "Glossário". */
  name: string;
  hasTitle: boolean;
}

/** Parts a paragraph into its wording and the amendment note that follows, if any. */
export function splitNote({ text, spans }: Paragraph): {
  text: string;
  title: Span[];
  note: Span[];
} {
  const end = AMENDMENT_NOTE.exec(text)?.index ?? text.length;
  const note = end < text.length ? sliceSpans(spans, text.indexOf('(', end)) : [];
  return { text: text.slice(0, end), title: sliceSpans(spans, 0, end), note };
}

/** The annex, appendix or glossary that a paragraph opens. */
export function readDivision(paragraph: Paragraph): Division | null {
  const { text } = splitNote(paragraph);
  if (GLOSSARY.test(text)) return { kind: 'glossary', name: 'Glossário', hasTitle: true };
  const [, word, label = '', title] = DIVISION.exec(text) ?? [];
  if (!word) return null;
  const isAnnex = /^anexo$/i.test(word);
  return {
    kind: isAnnex ? 'annex' : 'appendix',
    name: `${isAnnex ? 'Anexo' : 'Apêndice'} ${label.toUpperCase()}`.trim(),
    hasTitle: title !== undefined,
  };
}

/** Whether a paragraph is set off from running text, in bold or in capitals. */
export function standsOut(paragraph: Paragraph): boolean {
  const { text, title } = splitNote(paragraph);
  return isWholly('bold', title) || (/\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text));
}

/** Whether a block can be the title, or a note, that is set under "ANEXO II". */
export const isDivisionTitle = (block: Block | undefined): block is Paragraph =>
  block?.kind === 'paragraph' &&
  (standsOut(block) || splitNote(block).text === '') &&
  !startsWithMarker(block) &&
  !CONTENTS.test(block.text) &&
  !/^(Quadro|Tabela) (N|\d|[IVX]+\b)/i.test(block.text) &&
  (readDivision(block)?.kind ?? 'glossary') === 'glossary';

/** Whether an item of the top level names a chapter, rather than stating a rule. */
export function isChapterTitle(
  paragraph: Paragraph,
  number: ItemNumber,
  next: ItemNumber | undefined,
) {
  const { text, title } = splitNote(paragraph);
  const words = sliceSpans(title, number.label.length);
  if (!/\p{L}/u.test(text) || text.length > LONGEST_TITLE) return false;
  const leadsItems = next?.value.startsWith(`${number.value}.`) ?? false;
  const isPhrase = !/([.:;,]|; e|; ou)$/.test(text);
  const isSentence = SENTENCE.test(textOf(words).trim());
  return (
    isWholly('bold', words) ||
    (leadsItems && (isPhrase || !isSentence)) ||
    (number.bold && isPhrase && !isSentence)
  );
}

/**
 * The paragraphs of each SUMÁRIO. They repeat the chapters' numbers, so a list ends where the first
 * of its entries comes again.
 */
export function findContents(blocks: readonly Block[]): Set<Block> {
  const numberOf = (block: Block) =>
    block.kind === 'paragraph' ? readItemNumber(block)?.value : undefined;
  return new Set(
    blocks.flatMap((block, at) => {
      if (block.kind !== 'paragraph' || !CONTENTS.test(splitNote(block).text)) return [];
      const numbers = blocks.slice(at).map(numberOf);
      const first = numbers.find(Boolean);
      const end = numbers.indexOf(first, numbers.indexOf(first) + 1);
      const holdsItems = numbers.slice(0, end).some((number) => number?.startsWith(`${first}.`));
      return first && end > 0 && !holdsItems ? blocks.slice(at, at + end) : [block];
    }),
  );
}
