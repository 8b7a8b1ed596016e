import { talkOfTheDay } from '@prumo/domain/rules/dailyTalks';
import { dayOf, formatDay } from '@prumo/domain/rules/dates';
import { DAILY_TALKS } from '../../services/offlineSources';
import { useNow } from '../useNow';
import { useServerData } from '../useServerData';

export function useDailyTalk() {
  const load = useServerData(DAILY_TALKS);
  const today = dayOf(useNow());
  const talk = talkOfTheDay(load.data ?? [], today);
  const label = talk && talk.date < today ? `DDS de ${formatDay(talk.date)}` : 'DDS de hoje';
  return { load, talk, label };
}
