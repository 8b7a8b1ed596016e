import { z } from 'zod';
import { caRecordSchema } from '../models/ca';
import { isoDate, isoInstant } from '../models/fields';
import { pageOf } from './page';

export const CA_EXPORT_MAX_BYTES = 1_000_000_000;
export const CA_EXPORT_TOO_LARGE = 'O arquivo passa de 1 GB, contado sem compactação.';

/** Null until the first import. */
export const caBaseSchema = z
  .object({ dataDate: isoDate, importedAt: isoInstant, size: z.int() })
  .nullable();

export const caPageSchema = pageOf(caRecordSchema);

export const caImportReportSchema = z.object({
  dataDate: isoDate,
  rowsRead: z.int(),
  casStored: z.int(),
  /** CAs of the previous base that the new one lacks. */
  casRemoved: z.int(),
  rowsRefused: z.int(),
  /** The first of the refused rows. */
  refusals: z.array(z.object({ line: z.int(), cause: z.string() })),
});

export type CaImportReport = z.infer<typeof caImportReportSchema>;
