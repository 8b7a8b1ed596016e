import type { Poll } from '@prumo/domain/models/poll';
import { addWeeks, weekAt } from '@prumo/domain/rules/pollCalendar';
import { laterCopy } from '@prumo/domain/rules/pollView';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { CURRENT_POLL } from '../../services/talks/talkSources';
import { revalidate } from '../../store/serverQueries';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useNow } from '../useNow';
import { type ShownPoll, useCurrentPoll } from './useCurrentPoll';
import { useEndedPoll } from './useEndedPoll';

const TICK_MS = 2000;
const RECOUNT_MS = 30_000;

/** Keeps the counts moving, and notices the close on a phone whose clock is wrong. */
function useRecount() {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => dispatch(revalidate(CURRENT_POLL)), RECOUNT_MS);
      return () => clearInterval(timer);
    }, [dispatch]),
  );
}

/**
 * The poll for its screen. One that closes there stays, with its result, until `showNext`:
 * the next week's themes never take its place under the voter's thumb.
 */
export function useWatchedPoll() {
  const now = useNow(TICK_MS);
  const { load, current } = useCurrentPoll(now);
  const replied = useAppSelector(({ votes }) => votes.repliedPoll);
  const [seenOpen, setSeenOpen] = useState<Poll>();
  useRecount();

  const week = current?.poll.weekStart ?? weekAt(now);
  const replaced = current && seenOpen && seenOpen.weekStart < week ? seenOpen : undefined;
  const isRunning = current?.phase === 'open' && now < new Date(current.poll.closesAt);
  if (isRunning && !replaced && current.poll !== seenOpen) setSeenOpen(current.poll);

  const ended = useEndedPoll(replaced?.weekStart ?? addWeeks(week, -1));
  if (!replaced) return { load, now, shown: current, lastWeek: ended.poll };

  const poll = laterCopy(laterCopy(replaced, replied), ended.poll);
  const shown: ShownPoll = { poll, phase: poll.status === 'closed' ? 'closed' : 'expired' };
  return {
    load: { ...ended.load, status: load.status },
    now,
    shown,
    showNext: () => setSeenOpen(undefined),
  };
}
