import { addDays } from '@prumo/domain/rules/dates';
import type { StoredCa } from '../../data/tables/ca';

/**
 * Works out the day of an export, which states none and whose file is dated by its download.
 * On that day the earlier dates read "expired" and the later ones "valid". This takes the first
 * day that fits the most rows, so a few mistyped ones cannot make old data look recent.
 */
export function createExportDating(today: string) {
  const expiredOverValid = new Map<string, number>();
  return {
    add({ status, validUntil }: Pick<StoredCa, 'status' | 'validUntil'>) {
      if (!validUntil || validUntil >= today) return;
      if (status !== 'expired' && status !== 'valid') return;
      const balance = expiredOverValid.get(validUntil) ?? 0;
      expiredOverValid.set(validUntil, balance + (status === 'expired' ? 1 : -1));
    },
    day() {
      const days = [...expiredOverValid.keys()].sort();
      let best = { day: days[0] ?? today, fit: 0 };
      let fit = 0;
      for (const day of days) {
        fit += expiredOverValid.get(day) ?? 0;
        if (fit > best.fit) best = { day: addDays(day, 1), fit };
      }
      return best.day;
    },
  };
}
