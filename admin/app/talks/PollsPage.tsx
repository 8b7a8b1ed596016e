import { monthLabel } from '@prumo/domain/rules/dates';
import { raceMonthAt, raceMonthOf, weekAt, weeksToPlan } from '@prumo/domain/rules/pollCalendar';
import { Notice } from '@prumo/ui/feedback/Notice';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { PollWeekCard } from '../../components/cards/talks/PollWeekCard';
import { RaceCard } from '../../components/cards/talks/RaceCard';
import { usePolls } from '../../hooks/talks/usePolls';
import type { PageProps } from '../../hooks/useAdminNavigation';

export function PollsPage({ navigation }: PageProps<'Polls'>) {
  const load = usePolls();
  const polls = load.data;
  const now = new Date();
  const thisWeek = weekAt(now);
  const weeks = polls && [
    ...weeksToPlan(polls, now),
    ...polls.map(({ weekStart }) => weekStart).filter((week) => week < thisWeek),
  ];

  function groupOf(week: string) {
    if (week < thisWeek) return `Encerradas em ${monthLabel(raceMonthOf(week))}`;
    return week === thisWeek ? 'Esta semana' : 'Próximas semanas';
  }

  return (
    <ListPage
      header={
        <>
          <PageTitle
            title="Enquetes"
            subtitle="Uma por semana, de segunda a domingo. Planeje com antecedência: o app só mostra cada uma quando ela abre."
          />
          {load.status === 'stale' && (
            <Notice
              tone="warning"
              message="Sem resposta do servidor. Os votos podem estar desatualizados."
            />
          )}
          {polls && <RaceCard month={raceMonthAt(now)} polls={polls} />}
        </>
      }
      load={load}
      items={weeks}
      keyOf={(week) => week}
      groupOf={groupOf}
      renderItem={(weekStart) => (
        <PollWeekCard
          weekStart={weekStart}
          poll={polls?.find((poll) => poll.weekStart === weekStart)}
          onPress={() => navigation.navigate('Poll', { weekStart })}
        />
      )}
    />
  );
}
