import type { Poll } from '@prumo/domain/models/poll';
import { formatShortDay, monthName } from '@prumo/domain/rules/dates';
import { sundayOf, weekAt } from '@prumo/domain/rules/pollCalendar';
import { pollPhase, pollWinner, timeLeftLabel } from '@prumo/domain/rules/pollView';
import { weekLabel } from '@prumo/domain/rules/pollWording';
import { DateCard } from '@prumo/ui/cards/DateCard';
import { Dialog } from '@prumo/ui/feedback/Dialog';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { Icon } from '@prumo/ui/theme/Icon';
import { useState } from 'react';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { PollResults } from '../../lists/talks/PollResults';

interface RaceWeekCardProps {
  week: string;
  poll?: Poll;
  now: Date;
  /** The polls are a saved copy, which may lack what happened since. */
  stale: boolean;
}

function summaryOf({ week, poll, now, stale }: RaceWeekCardProps) {
  if (poll?.status === 'closed') {
    const winner = pollWinner(poll);
    return winner
      ? ({ title: winner.theme, caption: winner.reason, opens: 'results' } as const)
      : { title: 'Sem vencedor', caption: 'Nenhum voto' };
  }
  if (poll && pollPhase(poll, now, !stale) === 'open') {
    return { title: 'Em votação', caption: timeLeftLabel(poll, now), opens: 'poll' } as const;
  }
  if (week > weekAt(now)) {
    return { title: 'A disputar', caption: `Começa na segunda, ${formatShortDay(week)}` };
  }
  return stale
    ? { title: 'Sem resultado salvo', caption: 'Conecte-se para atualizar' }
    : { title: 'Sem enquete', caption: `Semana de ${weekLabel(week)}` };
}

/** One week of a race, dated by its closing Sunday. */
export function RaceWeekCard(props: RaceWeekCardProps) {
  const { week, poll } = props;
  const { navigate } = useAppNavigation();
  const [showsResults, setShowsResults] = useState(false);
  const { title, caption, opens } = summaryOf(props);
  const actions = {
    poll: () => navigate('Poll', undefined, { pop: true }),
    results: () => setShowsResults(true),
  };
  const sunday = sundayOf(week);
  return (
    <>
      <DateCard
        day={sunday.slice(-2)}
        dayCaption={monthName(sunday).slice(0, 3)}
        current={opens === 'poll'}
        onPress={opens && actions[opens]}
      >
        <Row>
          <Stack gap="none" grow>
            <AppText variant={opens ? 'title' : 'reading'}>{title}</AppText>
            <AppText color="muted">{caption}</AppText>
          </Stack>
          {opens && <Icon name="chevron-right" />}
        </Row>
      </DateCard>
      {showsResults && poll && (
        <Dialog title={weekLabel(week)} onClose={() => setShowsResults(false)}>
          <PollResults poll={poll} />
        </Dialog>
      )}
    </>
  );
}
