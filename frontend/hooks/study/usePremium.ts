import type { Course } from '@prumo/domain/models/study';
import { formatLocalDay } from '@prumo/domain/rules/dates';
import { isLocked, isPremium } from '@prumo/domain/rules/premium';
import { useEffect } from 'react';
import { acceptRenewal } from '../../store/study/purchases';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useNow } from '../useNow';

/** Follows the clock, so a subscription that runs out locks the screen that is open. */
export function usePremium() {
  const dispatch = useAppDispatch();
  const now = useNow();
  const { premiumUntil } = useAppSelector(({ premium }) => premium);
  useEffect(() => dispatch(acceptRenewal()), [dispatch, now]);
  return {
    active: isPremium(premiumUntil, now),
    lastDay: premiumUntil && formatLocalDay(premiumUntil),
    locks: (course: Course) => isLocked(course, premiumUntil, now),
  };
}
