import type { Poll } from '@prumo/domain/models/poll';
import { laterCopy, type PollPhase, pollPhase } from '@prumo/domain/rules/pollView';
import { CURRENT_POLL } from '../../services/talks/talkSources';
import { useAppSelector } from '../useAppStore';
import { useWeeklyData } from './useWeeklyData';

export interface ShownPoll {
  poll: Poll;
  phase: PollPhase;
}

/** The open poll, or else the last closed one. */
export function useCurrentPoll(now: Date) {
  const load = useWeeklyData(CURRENT_POLL, now);
  const replied = useAppSelector(({ votes }) => votes.repliedPoll);
  if (!load.data) return { load };

  const poll = laterCopy(load.data, replied);
  const current: ShownPoll = { poll, phase: pollPhase(poll, now, load.status === 'ready') };
  return { load, current };
}
