import type { Poll } from '@prumo/domain/models/poll';
import { monthName } from '@prumo/domain/rules/dates';
import { raceMonthOf, talkMonthOf } from '@prumo/domain/rules/pollCalendar';
import { weekLabel } from '@prumo/domain/rules/pollWording';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import type { LoadState } from '@prumo/ui/feedback/LoadFallback';
import { Notice } from '@prumo/ui/feedback/Notice';
import { Button } from '@prumo/ui/fields/Button';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { GroupHeader } from '@prumo/ui/layouts/GroupHeader';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Stack } from '@prumo/ui/layouts/Stack';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { LastWinnerCard } from '../../components/cards/talks/LastWinnerCard';
import { PollStatus } from '../../components/cards/talks/PollStatus';
import { RaceLinkCard } from '../../components/cards/talks/RaceLinkCard';
import { VoteNotice } from '../../components/cards/talks/VoteNotice';
import { ThemeChoices } from '../../components/forms/talks/ThemeChoices';
import { PollResults } from '../../components/lists/talks/PollResults';
import { BallotBar } from '../../components/navigation/talks/BallotBar';
import { useBallot } from '../../hooks/talks/useBallot';
import { useCountedOption } from '../../hooks/talks/useCountedOption';
import type { ShownPoll } from '../../hooks/talks/useCurrentPoll';
import { useWatchedPoll } from '../../hooks/talks/useWatchedPoll';
import type { ScreenProps } from '../../hooks/useAppNavigation';

const TITLE = 'Enquete da semana';

interface PollPageProps extends ShownPoll {
  load: LoadState;
  now: Date;
  lastWeek?: Poll;
  showNext?: () => void;
}

function PollPage({ poll, phase, load, now, lastWeek, showNext }: PollPageProps) {
  const ballot = useBallot(poll);
  const counted = useCountedOption(poll);
  const isOpen = phase === 'open';
  const canVote = isOpen && !counted;

  // What became of the vote or the poll is told at the top, which a long ballot has scrolled away.
  const page = useRef<ScrollView>(null);
  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [canVote, isOpen]);

  return (
    <>
      <Page ref={page} load={load}>
        <PageTitle
          title={TITLE}
          subtitle={
            isOpen
              ? `Vale para a palestra de ${monthName(talkMonthOf(poll.weekStart))}.`
              : `Votação de ${weekLabel(poll.weekStart)}.`
          }
        />
        <VoteNotice ballot={ballot} counted={counted} isOpen={isOpen} />
        <PollStatus poll={poll} phase={phase} now={now} load={load} />
        {canVote ? (
          <ThemeChoices options={poll.options} ballot={ballot} />
        ) : (
          <PollResults poll={poll} />
        )}
        {phase === 'closed' && !showNext && (
          <Notice tone="muted" message="As novas enquetes abrem às segundas-feiras." />
        )}
        <Stack>
          <GroupHeader title="Rumo à palestra" />
          {isOpen && lastWeek && <LastWinnerCard poll={lastWeek} />}
          <RaceLinkCard month={raceMonthOf(poll.weekStart)} />
        </Stack>
      </Page>
      {canVote && <BallotBar ballot={ballot} />}
      {showNext && (
        <BottomBar>
          <Button icon="poll" label="Ver a nova enquete" onPress={showNext} />
        </BottomBar>
      )}
    </>
  );
}

export function PollScreen({ navigation }: ScreenProps<'Poll'>) {
  const { shown, ...watched } = useWatchedPoll();
  if (shown) return <PollPage key={shown.poll.id} {...shown} {...watched} />;
  return (
    <Page load={watched.load}>
      <PageTitle title={TITLE} subtitle="Seu voto escolhe o tema da palestra do mês." />
      {watched.load.data === null && (
        <EmptyState
          icon="poll"
          title="Nenhuma enquete ainda"
          message="As enquetes abrem às segundas-feiras. Volte para votar na primeira."
          action={{
            label: 'Ver as palestras',
            variant: 'outlined',
            onPress: () => navigation.navigate('Talks', undefined, { pop: true }),
          }}
        />
      )}
    </Page>
  );
}
