import { z } from 'zod';
import { isoDate } from './fields';

/** A CA number as it is typed. Spaces around it and leading zeros are dropped. */
export const caNumber = z
  .string()
  .trim()
  .min(1, { error: 'Informe o número do CA.', abort: true })
  .regex(/^\d+$/, { error: 'Use apenas números.', abort: true })
  .overwrite((digits) => digits.replace(/^0+(?=\d)/, ''))
  .max(6, 'O número do CA tem até 6 dígitos.');

/** From the least to the most restrictive. */
export const CA_STATUSES = ['valid', 'expired', 'suspended', 'cancelled'] as const;

export const caRecordSchema = z.object({
  number: z.string(),
  equipment: z.string(),
  manufacturer: z.string(),
  validUntil: isoDate.nullable(),
  status: z.enum(CA_STATUSES),
  approvedFor: z.string(),
  restriction: z.string(),
  reference: z.string(),
  description: z.string(),
  remarks: z.string(),
  /** The day that the Ministry's export describes, which can be long before its import. */
  dataDate: isoDate,
});

export type CaRecord = z.infer<typeof caRecordSchema>;
export type CaStatus = CaRecord['status'];
