import type { Shape } from '../pdf/drawing';
import { type Box, heightOf, middleX, middleY, widthOf } from '../pdf/geometry';

/** In points. Word fills each corner of a cell with a dot shorter than this. */
const SHORTEST_BORDER = 4;

/** The straight lines that may divide cells. */
export class Borders {
  readonly level: Box[];
  readonly upright: Box[];

  constructor(shapes: readonly Shape[]) {
    const rules = shapes.filter(({ kind }) => kind === 'rule');
    this.level = rules.filter((rule) => widthOf(rule) >= SHORTEST_BORDER);
    this.upright = rules.filter((rule) => heightOf(rule) >= SHORTEST_BORDER);
  }

  /** The x of each upright border met when crossing the page at `y`. */
  across(y: number): number[] {
    return this.upright.filter(({ top, bottom }) => top <= y && y <= bottom).map(middleX);
  }

  /** The y of each level border met when going down the page at `x`. */
  down(x: number): number[] {
    return this.level.filter(({ left, right }) => left <= x && x <= right).map(middleY);
  }
}

export const anyBetween = (positions: readonly number[], from: number, to: number) =>
  positions.some((position) => from < position && position < to);
