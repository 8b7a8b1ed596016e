import { addMonths, monthName } from '@prumo/domain/rules/dates';
import { weeksOfRace } from '@prumo/domain/rules/pollCalendar';
import { standingsOf } from '@prumo/domain/rules/pollRace';
import { GroupHeader } from '@prumo/ui/layouts/GroupHeader';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Stack } from '@prumo/ui/layouts/Stack';
import { LastWinnerCard } from '../../components/cards/talks/LastWinnerCard';
import { RaceHero } from '../../components/cards/talks/RaceHero';
import { RaceRules } from '../../components/cards/talks/RaceRules';
import { RaceWeekCard } from '../../components/cards/talks/RaceWeekCard';
import { Standings } from '../../components/lists/talks/Standings';
import { MonthBar } from '../../components/navigation/talks/MonthBar';
import { useRace } from '../../hooks/talks/useRace';
import type { ScreenProps } from '../../hooks/useAppNavigation';

export function RaceScreen({ route, navigation }: ScreenProps<'Race'>) {
  const { load, now, month, talk, carriedOver, earlier, later } = useRace(route.params?.month);
  const polls = load.data;
  const standings = standingsOf(polls ?? []);
  const stale = load.status === 'stale';
  return (
    <>
      <Page key={month} load={load}>
        <PageTitle
          title={`Corrida de ${monthName(month)}`}
          subtitle={`O tema que vence mais enquetes semanais vira a palestra de ${monthName(addMonths(month, 1))}.`}
        />
        {polls && (
          <>
            <RaceHero month={month} standings={standings} talk={talk} now={now} stale={stale} />
            {carriedOver && <LastWinnerCard poll={carriedOver} />}
            {standings.some(({ wins }) => wins > 0) && (
              <Stack>
                <GroupHeader title="Vitórias por tema" />
                <Standings month={month} standings={standings} />
              </Stack>
            )}
            <Stack>
              <GroupHeader title="Vencedor de cada semana" />
              {weeksOfRace(month).map((week) => (
                <RaceWeekCard
                  key={week}
                  week={week}
                  poll={polls.find(({ weekStart }) => weekStart === week)}
                  now={now}
                  stale={stale}
                />
              ))}
            </Stack>
            <RaceRules />
          </>
        )}
      </Page>
      <MonthBar
        month={month}
        earlier={earlier}
        later={later}
        onChange={(other) => navigation.setParams({ month: other })}
      />
    </>
  );
}
