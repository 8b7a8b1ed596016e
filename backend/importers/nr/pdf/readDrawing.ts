import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Drawing, Shape } from './drawing';
import { describeFont, type LoadedFont } from './fonts';
import { enclose, intersect, touches } from './geometry';
import { IDENTITY, type Matrix, multiply, placeBox, translate } from './matrix';
import { type Outline, paintOutline, traceOutlines } from './paths';
import { newPen, type ShownCharacter, startLine, write } from './pen';

const FILL_AND_STROKE_TEXT = 2;
const isWhite = (channels: number[]) => channels.every((channel) => channel > 250);

/**
 * Replays a page's painting. pdf.js's text layer would be less work, but it has neither the drawn
 * lines nor the place of each letter, and only those tell which words are struck out.
 */
export async function readDrawing(page: PDFPageProxy): Promise<Drawing> {
  const { width, height, transform } = page.getViewport({ scale: 1 });
  const bounds = { left: 0, top: 0, right: width, bottom: height };
  const { fnArray, argsArray } = await page.getOperatorList();
  const operands = argsArray as (unknown[] | null)[];
  const fontIds = operands.filter((_, at) => fnArray[at] === OPS.setFont).map((args) => args?.[0]);
  const fonts = await loadFonts(page, new Set(fontIds.map(String)));

  const drawing: Drawing = { bounds, glyphs: [], shapes: [] };
  let pen = newPen(transform as Matrix, bounds);
  const savedPens: (typeof pen)[] = [];
  const contentIds: (number | null)[] = [];
  let path: Outline[] = [];

  const contentId = () => contentIds.at(-1) ?? null;
  const save = () => savedPens.push({ ...pen });
  const restore = () => (pen = savedPens.pop() ?? pen);
  const applyMatrix = (matrix: Matrix) => (pen.matrix = multiply(pen.matrix, matrix));
  const moveText = (x: number, y: number) => startLine(pen, translate(pen.lineMatrix, x, y));
  const addShape = (shape: Omit<Shape, 'contentId'>) => {
    if (!touches(shape, pen.clip)) return;
    drawing.shapes.push({
      ...intersect(shape, pen.clip),
      kind: shape.kind,
      contentId: contentId(),
    });
  };
  const addImage = () => addShape({ ...placeBox([0, 0, 1, 1], pen.matrix), kind: 'image' });
  const paint = (how: { fill?: true; stroke?: true }) => () => {
    const stroked = Boolean(how.stroke) && !pen.strokesWhite;
    if (stroked || (how.fill && !pen.fillsWhite)) {
      path.flatMap((outline) => paintOutline(outline, stroked)).forEach(addShape);
    }
    path = [];
  };
  const clip = () => {
    if (path.length > 0)
      pen.clip = intersect(pen.clip, enclose(path.flatMap(({ points }) => points)));
  };

  const operators: Record<number, (...args: never[]) => unknown> = {
    [OPS.save]: save,
    [OPS.restore]: restore,
    [OPS.transform]: (...matrix: number[]) => applyMatrix(matrix as Matrix),
    [OPS.paintFormXObjectBegin]: (matrix: Matrix | null) => {
      save();
      applyMatrix(matrix ?? IDENTITY);
    },
    [OPS.paintFormXObjectEnd]: restore,
    [OPS.beginAnnotation]: (_id: string, _box: number[], placement: Matrix, matrix: Matrix) => {
      pen = newPen(multiply(multiply(transform as Matrix, placement), matrix), bounds);
    },
    [OPS.beginMarkedContent]: () => contentIds.push(contentId()),
    [OPS.beginMarkedContentProps]: (_tag: string, id: unknown) =>
      contentIds.push(typeof id === 'number' ? id : contentId()),
    [OPS.endMarkedContent]: () => contentIds.pop(),

    [OPS.beginText]: () => startLine(pen, IDENTITY),
    [OPS.setTextMatrix]: (...matrix: number[]) => startLine(pen, matrix as Matrix),
    [OPS.moveText]: moveText,
    [OPS.setLeadingMoveText]: (x: number, y: number) => {
      pen.leading = -y;
      moveText(x, y);
    },
    [OPS.nextLine]: () => moveText(0, -pen.leading),
    [OPS.setLeading]: (leading: number) => (pen.leading = leading),
    [OPS.setFont]: (id: string, size: number) => {
      pen.font = fonts.get(id) ?? pen.font;
      pen.fontSize = size;
    },
    [OPS.setCharSpacing]: (spacing: number) => (pen.charSpacing = spacing),
    [OPS.setWordSpacing]: (spacing: number) => (pen.wordSpacing = spacing),
    [OPS.setHScale]: (percent: number) => (pen.stretch = percent / 100),
    [OPS.setTextRise]: (rise: number) => (pen.rise = rise),
    [OPS.setTextRenderingMode]: (mode: number) =>
      (pen.outlinesText = mode === FILL_AND_STROKE_TEXT),
    [OPS.showText]: (characters: ShownCharacter[]) => {
      for (const glyph of write(pen, characters, contentId())) drawing.glyphs.push(glyph);
    },

    [OPS.constructPath]: (steps: number[], numbers: number[]) =>
      (path = path.concat(traceOutlines(steps, numbers, pen.matrix))),
    [OPS.clip]: clip,
    [OPS.eoClip]: clip,
    [OPS.setFillRGBColor]: (...channels: number[]) => (pen.fillsWhite = isWhite(channels)),
    [OPS.setFillColorN]: () => (pen.fillsWhite = false),
    [OPS.setStrokeRGBColor]: (...channels: number[]) => (pen.strokesWhite = isWhite(channels)),
    [OPS.endPath]: paint({}),
    [OPS.fill]: paint({ fill: true }),
    [OPS.eoFill]: paint({ fill: true }),
    [OPS.stroke]: paint({ stroke: true }),
    [OPS.closeStroke]: paint({ stroke: true }),
    [OPS.fillStroke]: paint({ fill: true, stroke: true }),
    [OPS.eoFillStroke]: paint({ fill: true, stroke: true }),
    [OPS.closeFillStroke]: paint({ fill: true, stroke: true }),
    [OPS.closeEOFillStroke]: paint({ fill: true, stroke: true }),
    [OPS.paintImageXObject]: addImage,
    [OPS.paintInlineImageXObject]: addImage,
    [OPS.paintImageMaskXObject]: addImage,
  };

  fnArray.forEach((operator, at) => operators[operator]?.(...((operands[at] ?? []) as never[])));
  // After an error pdf.js gives what it has read so far, which leaves the page's groups open.
  if (savedPens.length + contentIds.length > 0) throw new Error('The page stops short.');
  return drawing;
}

async function loadFonts(page: PDFPageProxy, ids: Set<string>) {
  const load = async (id: string) => {
    const font = await new Promise<LoadedFont | string>((resolve) =>
      page.commonObjs.get(id, resolve),
    );
    // For a font that it cannot read, pdf.js gives the reason, and then paints none of its text.
    if (typeof font === 'string') throw new Error(font);
    return [id, describeFont(font)] as const;
  };
  return new Map(await Promise.all([...ids].map(load)));
}
