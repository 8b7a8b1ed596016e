import { weekAt } from '@prumo/domain/rules/pollCalendar';
import { useEffect, useRef } from 'react';
import type { ServerSource } from '../../services/serverCache';
import { useServerData } from '../useServerData';

/** Server data that is asked for again when the week turns, since polls and races end then. */
export function useWeeklyData<Data>(source: ServerSource<Data>, now: Date) {
  const load = useServerData(source);
  const { refresh } = load;
  const week = weekAt(now);
  const askedIn = useRef(week);

  useEffect(() => {
    if (askedIn.current !== week) refresh();
    askedIn.current = week;
  }, [week, refresh]);

  return load;
}
