import { agendaAt } from '@prumo/domain/rules/talkAgenda';
import { TALKS } from '../../services/talks/talkSources';
import { useNow } from '../useNow';
import { useWeeklyData } from './useWeeklyData';

const TICK_MS = 5000;

/** The talks, whose states follow the clock with or without a connection. */
export function useAgenda() {
  const now = useNow(TICK_MS);
  const load = useWeeklyData(TALKS, now);
  return { load, now, talks: load.data && agendaAt(load.data, now) };
}
