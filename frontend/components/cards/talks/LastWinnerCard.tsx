import type { Poll } from '@prumo/domain/models/poll';
import { raceMonthOf } from '@prumo/domain/rules/pollCalendar';
import { pollWinner } from '@prumo/domain/rules/pollView';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { AppText } from '@prumo/ui/theme/AppText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

interface LastWinnerCardProps {
  poll: Poll;
}

export function LastWinnerCard({ poll }: LastWinnerCardProps) {
  const { navigate } = useAppNavigation();
  const winner = pollWinner(poll);
  if (!winner) return null;
  return (
    <RowCard
      icon="trophy-outline"
      label="Semana passada"
      title={winner.theme}
      onPress={() => navigate('Race', { month: raceMonthOf(poll.weekStart) }, { pop: true })}
    >
      <AppText color="muted">{winner.reason}</AppText>
    </RowCard>
  );
}
