import type { Box } from '../pdf/geometry';
import type { Span } from './spans';

/** A stretch of a line with no wide gap in it. */
export interface Phrase extends Box {
  spans: Span[];
}

export interface Line extends Phrase {
  kind: 'line';
  page: number;
  text: string;
  phrases: Phrase[];
  size: number;
  sideways: boolean;
  firstWordWidth: number;
  endsInSpace: boolean;
  /** Shared by the lines of one tagged paragraph on one page. */
  paragraphTag: number | undefined;
}

export interface Figure extends Box {
  kind: 'figure';
  page: number;
  /** The words drawn inside it. */
  labels: Span[][];
}

export interface Cell {
  content: (Line | Figure)[];
  left: number;
  right: number;
}

/** A merged cell fills each slot that it covers. A slot that the page leaves unused is null. */
export type Row = (Cell | null)[];

export interface Table extends Box {
  kind: 'table';
  page: number;
  slots: Row[];
}

export interface Paragraph {
  kind: 'paragraph';
  text: string;
  spans: Span[];
  lines: Line[];
}

export type PageBlock = Line | Figure | Table;
export type Block = Paragraph | Figure | Table;

export const isLine = (block: PageBlock): block is Line => block.kind === 'line';

export const cellsOf = (row: Row = []) => [...new Set(row)].filter((cell) => cell !== null);

export const cellText = (cell: Cell | null | undefined) =>
  (cell?.content ?? []).map((block) => (isLine(block) ? block.text : '□')).join(' ');
