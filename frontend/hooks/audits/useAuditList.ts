import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppSelector } from '../useAppStore';

/** The audits, last touched first. Out of view the list holds still, so taps elsewhere cost it nothing. */
export function useAuditList() {
  const inView = useIsFocused();
  const audits = useAppSelector(
    (state) => state.audits,
    (before, after) => !inView || before === after,
  );
  return useMemo(
    () => Object.values(audits).sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)),
    [audits],
  );
}
