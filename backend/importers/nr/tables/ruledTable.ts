import type { Cell, Table } from '../layout/blocks';
import { readLines } from '../layout/lines';
import type { Glyph, Shape } from '../pdf/drawing';
import {
  type Box,
  distinctPositions,
  enclose,
  holdsMiddleOf,
  middleX,
  middleY,
  touchingGroups,
} from '../pdf/geometry';
import type { Page } from '../pdf/readPages';
import { anyBetween, Borders } from './borders';

/** In points: borders this near each other meet, or are one double line. */
const JOINT = 3;

interface Grid extends Box {
  /** The box of the cell that covers each slot. */
  slots: Box[][];
}

/** The grids of at least two rows and two columns that are drawn on the page. */
export function findGrids(shapes: readonly Shape[]): Grid[] {
  const rules = shapes.filter(({ kind }) => kind === 'rule');
  return touchingGroups(rules, JOINT).flatMap((group) => {
    const borders = new Borders(group);
    const bounds = enclose(group);
    const xs = distinctPositions(
      [bounds.left, bounds.right, ...borders.upright.map(middleX)],
      JOINT,
    );
    // An underline or a strike starts away from the upright borders.
    const dividers = borders.level.filter(({ left }) => anyBetween(xs, left - JOINT, left + JOINT));
    const ys = distinctPositions([bounds.top, bounds.bottom, ...dividers.map(middleY)], JOINT);
    if (xs.length < 3 || ys.length < 3) return [];
    const slots = mergeOpenSlots(xs, ys, borders);
    return [{ ...enclose(slots.flat()), slots }];
  });
}

const stretches = (edges: number[]) =>
  edges.slice(1).map((end, index) => [edges[index] ?? end, end] as const);

/** Slots with no border between them are one cell. */
function mergeOpenSlots(xs: number[], ys: number[], borders: Borders): Box[][] {
  const rows: Box[][] = [];
  for (const [top, bottom] of stretches(ys)) {
    const uprights = borders.across((top + bottom) / 2);
    const edges = xs.filter(
      (x) => x === xs[0] || x === xs.at(-1) || anyBetween(uprights, x - JOINT, x + JOINT),
    );
    const row = stretches(edges).flatMap(([left, right]) => {
      const above = rows.at(-1)?.find((box) => box.left === left && box.right === right);
      const closed = anyBetween(borders.down((left + right) / 2), top - JOINT, top + JOINT);
      const box =
        above && !closed ? Object.assign(above, { bottom }) : { left, top, right, bottom };
      return xs.filter((x) => left <= x && x < right).map(() => box);
    });
    rows.push(row);
  }
  return rows;
}

/** Reads an untagged table from its drawn grid. */
export function readRuledTable(grid: Grid, glyphs: Glyph[], page: Page): Table {
  const cells = new Map<Box, Cell>();
  for (const box of new Set(grid.slots.flat())) {
    const inside = glyphs.filter((glyph) => holdsMiddleOf(box, glyph));
    cells.set(box, { left: box.left, right: box.right, content: readLines(inside, page) });
  }
  const slots = grid.slots.map((row) => row.map((box) => cells.get(box) ?? null));
  return { ...grid, kind: 'table', page: page.number, slots };
}
