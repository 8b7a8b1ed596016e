import { addMonths, formatShortDay, monthName } from '@prumo/domain/rules/dates';
import { lastSundayOf, monthsLeftToEditor, raceMonthAt } from '@prumo/domain/rules/pollCalendar';
import { Notice } from '@prumo/ui/feedback/Notice';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { TalkCard } from '../../components/cards/talks/TalkCard';
import { useTalks } from '../../hooks/talks/useTalks';
import type { PageProps } from '../../hooks/useAdminNavigation';

export function TalksPage({ navigation }: PageProps<'Talks'>) {
  const load = useTalks();
  const talks = load.data;
  const now = new Date();
  const race = raceMonthAt(now);
  const months = talks && [...monthsLeftToEditor(talks, now), ...talks.map(({ month }) => month)];
  return (
    <ListPage
      header={
        <>
          <PageTitle
            title="Palestras"
            subtitle="Uma por mês. Informe quem fala, quando e onde assistir, e depois publique a gravação."
          />
          <Notice
            icon="flag-checkered"
            message={`A palestra de ${monthName(addMonths(race, 1))} aparece aqui quando a votação terminar, no domingo, ${formatShortDay(lastSundayOf(race))}.`}
          />
        </>
      }
      load={load}
      items={months?.sort().reverse()}
      keyOf={(month) => month}
      renderItem={(month) => (
        <TalkCard
          month={month}
          talk={talks?.find((talk) => talk.month === month)}
          onPress={() => navigation.navigate('Talk', { month })}
        />
      )}
    />
  );
}
