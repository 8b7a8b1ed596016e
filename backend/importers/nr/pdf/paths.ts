import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Shape } from './drawing';
import { type Box, enclose, heightOf, widthOf } from './geometry';
import { type Matrix, placeBox } from './matrix';

const THICKEST_RULE = 3.2;
const STRAIGHTNESS = 0.6;

const POINTS_TAKEN: Record<number, number> = {
  [OPS.moveTo]: 1,
  [OPS.lineTo]: 1,
  [OPS.curveTo]: 3,
  [OPS.curveTo2]: 2,
  [OPS.curveTo3]: 2,
};

/** One unbroken stroke of a path. Its points are boxes of no size. */
export interface Outline {
  points: Box[];
  curved: boolean;
}

export function traceOutlines(steps: number[], numbers: number[], matrix: Matrix): Outline[] {
  const outlines: Outline[] = [];
  let taken = 0;
  const next = () => numbers[taken++] ?? 0;
  const point = (x: number, y: number) => placeBox([x, y, x, y], matrix);

  for (const step of steps) {
    if (step === OPS.moveTo || step === OPS.rectangle) outlines.push({ points: [], curved: false });
    const outline = outlines.at(-1) ?? { points: [], curved: false };
    if (step === OPS.rectangle) {
      const [x, y] = [next(), next()];
      const [farX, farY] = [x + next(), y + next()];
      outline.points.push(point(x, y), point(farX, y), point(farX, farY), point(x, farY));
    }
    if (step === OPS.rectangle || step === OPS.closePath) {
      outline.points.push(...outline.points.slice(0, 1));
    }
    const count = POINTS_TAKEN[step] ?? 0;
    for (let index = 0; index < count; index++) outline.points.push(point(next(), next()));
    outline.curved ||= count > 1;
  }
  return outlines.filter(({ points }) => points.length > 1);
}

const thickness = (box: Box) => Math.min(widthOf(box), heightOf(box));

/** What painting an outline leaves on the page. */
export function paintOutline(
  { points, curved }: Outline,
  stroked: boolean,
): Omit<Shape, 'contentId'>[] {
  const bounds = enclose(points);
  const sides = points.slice(1).map((_, index) => enclose(points.slice(index, index + 2)));
  if (curved || sides.some((side) => thickness(side) > STRAIGHTNESS)) {
    return [{ ...bounds, kind: points.length === 2 ? 'slant' : 'art' }];
  }
  if (thickness(bounds) <= THICKEST_RULE) return [{ ...bounds, kind: 'rule' }];
  // A filled rectangle is only shading.
  return stroked ? sides.map((side) => ({ ...side, kind: 'rule' })) : [];
}
