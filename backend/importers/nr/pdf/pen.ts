import type { Glyph } from './drawing';
import { describeFont, type Font } from './fonts';
import type { Box } from './geometry';
import { IDENTITY, type Matrix, multiply, placeBox, translate } from './matrix';
import { readableText } from './symbols';

const ASCENT = 0.75;
const DESCENT = 0.2;

/** The PDF graphics state, as far as it places text and lines. */
interface Pen {
  matrix: Matrix;
  clip: Box;
  fillsWhite: boolean;
  strokesWhite: boolean;
  textMatrix: Matrix;
  lineMatrix: Matrix;
  font: Font;
  fontSize: number;
  /** Word strokes the letters of a font that has no bold face. */
  outlinesText: boolean;
  charSpacing: number;
  wordSpacing: number;
  stretch: number;
  leading: number;
  rise: number;
}

/** A character from pdf.js, or a step back in thousandths of the font size. */
export type ShownCharacter = number | { unicode: string; width: number; isSpace: boolean };

export const newPen = (matrix: Matrix, clip: Box): Pen => ({
  matrix,
  clip,
  fillsWhite: false,
  strokesWhite: false,
  textMatrix: IDENTITY,
  lineMatrix: IDENTITY,
  font: describeFont({}),
  fontSize: 0,
  outlinesText: false,
  charSpacing: 0,
  wordSpacing: 0,
  stretch: 1,
  leading: 0,
  rise: 0,
});

export function startLine(pen: Pen, matrix: Matrix) {
  pen.textMatrix = matrix;
  pen.lineMatrix = matrix;
}

/** Places the characters on the page and moves the pen past them. */
export function write(pen: Pen, characters: ShownCharacter[], contentId: number | null): Glyph[] {
  const { font, fontSize, rise, stretch, clip } = pen;
  const matrix = multiply(pen.matrix, pen.textMatrix);
  const [a, b, c, d, x, y] = matrix;
  const [scaleX, scaleY] = [Math.hypot(a, b), Math.abs(a * d - b * c) / Math.hypot(a, b)];
  const turns = (Math.round(Math.atan2(b, a) / (Math.PI / 2)) + 4) % 4;
  const origin = (x * a + y * b) / scaleX;
  const baseline = (y * a - x * b) / scaleX - rise * scaleY;

  const glyphs: Glyph[] = [];
  let offset = 0;
  for (const character of characters) {
    if (typeof character === 'number') {
      offset -= (character / 1000) * fontSize * stretch;
      continue;
    }
    const end = offset + character.width * font.widthScale * fontSize * stretch;
    const corners = [offset, rise - DESCENT * fontSize, end, rise + ASCENT * fontSize];
    const { left, top, right, bottom } = placeBox(corners, matrix);
    glyphs.push({
      left,
      top,
      right,
      bottom,
      text: readableText(character.unicode, font.name),
      turns,
      start: origin + offset * scaleX,
      end: origin + end * scaleX,
      baseline,
      size: fontSize * scaleY,
      bold: font.bold || pen.outlinesText,
      italic: font.italic,
      struck: false,
      contentId,
      clip,
    });
    offset = end + (pen.charSpacing + (character.isSpace ? pen.wordSpacing : 0)) * stretch;
  }
  pen.textMatrix = translate(pen.textMatrix, offset, 0);
  return glyphs;
}
