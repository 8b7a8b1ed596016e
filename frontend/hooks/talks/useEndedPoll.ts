import { raceMonthOf } from '@prumo/domain/rules/pollCalendar';
import { useMemo } from 'react';
import { racePollsSource } from '../../services/talks/talkSources';
import { useServerData } from '../useServerData';

/** The poll of a week that is over. Each new week asks again, also within one month. */
export function useEndedPoll(week: string) {
  const load = useServerData(useMemo(() => racePollsSource(raceMonthOf(week)), [week]));
  return { load, poll: load.data?.find(({ weekStart }) => weekStart === week) };
}
