import type { EditorPoll } from '@prumo/domain/dtos/pollPlan';
import { addMonths, formatShortDay, monthName } from '@prumo/domain/rules/dates';
import { lastSundayOf, raceMonthOf } from '@prumo/domain/rules/pollCalendar';
import { standingsOf } from '@prumo/domain/rules/pollRace';
import { votesLabel } from '@prumo/domain/rules/pollWording';
import { countOf } from '@prumo/domain/rules/text';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { RowCard } from '@prumo/ui/cards/RowCard';

interface RaceCardProps {
  month: string;
  polls: EditorPoll[];
}

/** Who leads the month, so that the editor can start looking for a speaker. */
export function RaceCard({ month, polls }: RaceCardProps) {
  const standings = standingsOf(polls.filter(({ weekStart }) => raceMonthOf(weekStart) === month));
  const lastDay = formatShortDay(lastSundayOf(month));
  return (
    <RowCard
      icon="flag-checkered"
      title={`Corrida de ${monthName(month)}`}
      caption={`O tema com mais vitórias semanais até ${lastDay} será a palestra de ${monthName(addMonths(month, 1))}.`}
    >
      {standings
        .filter(({ wins }) => wins > 0)
        .map(({ themeId, theme, wins, votes }, place) => (
          <DetailLine
            key={themeId}
            icon={place === 0 ? 'trophy-outline' : 'medal-outline'}
            color={place === 0 ? 'success' : 'muted'}
            text={`${theme}: ${countOf(wins, 'vitória', 'vitórias')}, ${votesLabel(votes)}`}
          />
        ))}
    </RowCard>
  );
}
