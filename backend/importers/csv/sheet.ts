import type { CsvRowText } from '@prumo/domain/dtos/csvImport';
import type { CsvColumn } from '@prumo/domain/rules/csvColumns';
import type { z } from 'zod';

/** A row's text under the keys of its sheet's columns. A column that the file lacks is ''. */
export type Cells = Record<string, string>;

/** How one kind of record is read from a table. */
export interface Sheet<Item> {
  columns: Record<string, CsvColumn>;
  /** Turns Cells into a record. An issue's path starts with its column's key. */
  schema: z.ZodType<Item>;
  /** Describes a row that is to be left out as annulled. */
  annulled?(cells: Cells): CsvRowText | undefined;
  /** What makes two records the same one, whatever their case, accents and spacing. */
  identity(item: Item): string[];
  /** What two copies of one record may disagree on, and how a message names it. */
  substance?: { label: string; of(item: Item): unknown[] };
  describe(item: Item): CsvRowText;
}
