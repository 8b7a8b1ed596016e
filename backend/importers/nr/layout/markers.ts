import { isWholly, sliceSpans, type Span } from './spans';

interface Text {
  text: string;
  spans: Span[];
}

export interface ItemNumber {
  /** "35.7", however it is written. */
  value: string;
  /** As it is written: "35.7." or "10.12 -". */
  label: string;
  depth: number;
  bold: boolean;
}

const ITEM_NUMBER =
  /^(\d{1,2}(?:\.\d{1,3})*)(?:\.? ?[-–](?= |\p{Lu})|\.(?!\d)|(?= |$|\p{Lu}\p{L}))/u;
const ROMAN = '(?=[IVXL])(?:XL|L?X{0,3})(?:IX|IV|V?I{0,3})';

export const ALINEA = /^([a-z])\1?((\.?\d{1,2})*\s?\)|(\.\d{1,2})+ [-–] )/;
export const INCISO = new RegExp(`^${ROMAN}(?: ?\\.(?!\\d|[A-Z]\\.)|\\)| ?[-–] )`);
const BULLET = /^[-–•●▪■➢✓] ?\p{L}/u;

/** The number that a text starts with, if it has the form of an item's. */
export function readItemNumber({ text, spans }: Text): ItemNumber | null {
  const [label, value] = ITEM_NUMBER.exec(text) ?? [];
  if (!label || !value) return null;
  const bold = isWholly('bold', sliceSpans(spans, 0, 1));
  const depth = value.split('.').length;
  const isQuantity = !bold && (/\.\d{3}/.test(value) || (depth === 1 && label === value));
  return isQuantity ? null : { value, label, depth, bold };
}

export const startsWithMarker = (line: Text) =>
  readItemNumber(line) !== null ||
  [ALINEA, INCISO, BULLET].some((marker) => marker.test(line.text));

export const endsSentence = (text: string) => /([.:;!?)][”"]?|[;,] (e|ou|e\/ou),?)$/.test(text);

/** Whether the last word is one that no sentence ends with. */
export const awaitsMore = (text: string) =>
  /[^;,] (a|e|ou|de|d[ao]s?|n[ao]s?|em|com|para|pel[ao]s?|(sub)?ite(m|ns)|Figura|Quadro|Tabela|n\.?º)$/.test(
    text,
  );
