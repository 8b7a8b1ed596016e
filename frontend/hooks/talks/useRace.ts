import { addMonths } from '@prumo/domain/rules/dates';
import { addWeeks, raceMonthAt, raceMonthOf, weekAt } from '@prumo/domain/rules/pollCalendar';
import { useMemo } from 'react';
import { RACE_MONTHS, racePollsSource } from '../../services/talks/talkSources';
import { useAgenda } from './useAgenda';
import { useEndedPoll } from './useEndedPoll';
import { useWeeklyData } from './useWeeklyData';

/** A month's race, by default the running one, with the talk that it chose and the races beside it. */
export function useRace(chosenMonth: string | undefined) {
  const { load: agenda, now, talks } = useAgenda();
  const runningMonth = raceMonthAt(now);
  const month = chosenMonth ?? runningMonth;
  const source = useMemo(() => racePollsSource(month), [month]);
  const polls = useWeeklyData(source, now);
  const raceMonths = useWeeklyData(RACE_MONTHS, now);
  const lastWeek = addWeeks(weekAt(now), -1);
  const ended = useEndedPoll(lastWeek);

  const months = [...(raceMonths.data ?? []), runningMonth].sort();
  const isFirstWeek = month === runningMonth && raceMonthOf(lastWeek) !== month;
  const refresh = () => [polls, raceMonths, agenda, ended.load].forEach((load) => load.refresh());
  return {
    load: { ...polls, refresh },
    now,
    month,
    talk: talks?.find((talk) => talk.month === addMonths(month, 1)),
    /** Last week's poll, in the one week when it belongs to the race before. */
    carriedOver: isFirstWeek ? ended.poll : undefined,
    earlier: months.filter((other) => other < month).pop(),
    later: months.find((other) => other > month),
  };
}
