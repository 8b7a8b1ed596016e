import { z } from 'zod';

/** A cell that may be left empty, and then stands for `fallback`. */
export const blankOr = (schema: z.ZodType<string>, fallback: string) =>
  z.preprocess((cell: string) => cell || undefined, schema.default(fallback));

/** A whole number however its cell was formatted ("2.024", "4,00"), or NaN. */
export function wholeNumberIn(cell: string): number {
  const digits = cell.match(/^(\d+|\d{1,3}[.,\s]\d{3})([.,]0{1,2})?$/)?.[1];
  return Number(digits?.replace(/\D/, ''));
}
