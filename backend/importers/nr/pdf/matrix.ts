import { Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Box } from './geometry';

export type Matrix = [number, number, number, number, number, number];
type Corners = [number, number, number, number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

export const multiply = (outer: Matrix, inner: Matrix) => Util.transform(outer, inner) as Matrix;

export const translate = (matrix: Matrix, x: number, y: number) =>
  multiply(matrix, [1, 0, 0, 1, x, y]);

/** Where the rectangle between two corners (x, y, x, y) falls on the page. */
export function placeBox(corners: number[], matrix: Matrix): Box {
  const [left, top, right, bottom] = Util.getAxialAlignedBoundingBox(corners, matrix) as Corners;
  return { left, top, right, bottom };
}
