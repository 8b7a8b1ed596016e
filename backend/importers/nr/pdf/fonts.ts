/** The part of pdf.js's loaded font that matters here; the library leaves it untyped. */
export interface LoadedFont {
  name?: string;
  fontMatrix?: number[];
  data?: Uint8Array | null;
}

export interface Font {
  name: string;
  /** Turns a glyph's width into a fraction of the font size. */
  widthScale: number;
  bold: boolean;
  italic: boolean;
}

const BOLD_BIT = 1;
const ITALIC_BIT = 2;

export function describeFont({ name = '', fontMatrix, data }: LoadedFont): Font {
  const style = data ? styleBits(Buffer.from(data.buffer, data.byteOffset, data.length)) : 0;
  return {
    name,
    widthScale: fontMatrix?.[0] ?? 0.001,
    bold: /bold|black|negrito/i.test(name) || (style & BOLD_BIT) > 0,
    italic: /italic|oblique/i.test(name) || (style & ITALIC_BIT) > 0,
  };
}

/** OpenType's `head.macStyle`. Printer drivers rename fonts ("CIDFont+F3"), which leaves only this. */
function styleBits(file: Buffer): number {
  const record = file.indexOf('head');
  if (record < 0 || record + 12 > file.length) return 0;
  const field = file.readUInt32BE(record + 8) + 44;
  return field + 2 <= file.length ? file.readUInt16BE(field) : 0;
}
