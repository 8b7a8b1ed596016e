import type { Box } from './geometry';

/** One character as it is painted. */
export interface Glyph extends Box {
  text: string;
  /** Quarter turns, clockwise, from upright: tables set some headings sideways. */
  turns: number;
  /** `start`, `end` and `baseline` are measured as if the page were turned to read the text. */
  start: number;
  end: number;
  baseline: number;
  size: number;
  bold: boolean;
  italic: boolean;
  struck: boolean;
  /** The marked-content id that ties it to the page's tags. */
  contentId: number | null;
  clip: Box;
}

/** A painted mark: a level or upright `rule`, a `slant` line, other `art` or an `image`. */
export interface Shape extends Box {
  kind: 'rule' | 'slant' | 'art' | 'image';
  contentId: number | null;
}

export interface Drawing {
  bounds: Box;
  glyphs: Glyph[];
  shapes: Shape[];
}
