import type { CaRecord, CaStatus } from '../models/ca';
import { daysBetween } from './dates';

export const CA_DATA_FRESH_DAYS = 30;

/** A CA is valid through its validity date. No date makes any other status valid again. */
export function caStatusOn(
  today: string,
  { status, validUntil }: Pick<CaRecord, 'status' | 'validUntil'>,
): CaStatus {
  return status === 'valid' && validUntil !== null && validUntil < today ? 'expired' : status;
}

export const isCaDataOld = (dataDate: string, today: string) =>
  daysBetween(dataDate, today) > CA_DATA_FRESH_DAYS;
