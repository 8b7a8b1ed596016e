import { pollWinner, timeLeftLabel } from '@prumo/domain/rules/pollView';
import { deadlineLabel } from '@prumo/domain/rules/pollWording';
import { HeroCard } from '@prumo/ui/cards/HeroCard';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { RowCard } from '@prumo/ui/cards/RowCard';
import type { LoadState } from '@prumo/ui/feedback/LoadFallback';
import { Notice } from '@prumo/ui/feedback/Notice';
import type { ShownPoll } from '../../../hooks/talks/useCurrentPoll';

interface PollStatusProps extends ShownPoll {
  now: Date;
  load: LoadState;
}

/** The deadline of an open poll, or how a closed one ended. */
export function PollStatus({ poll, phase, now, load }: PollStatusProps) {
  if (phase === 'open') {
    return (
      <RowCard icon="timer-sand" title={timeLeftLabel(poll, now)} caption={deadlineLabel(poll)} />
    );
  }
  if (phase === 'expired') {
    return (
      <Notice
        icon="lock-outline"
        message="Enquete encerrada. O resultado final ainda não chegou a este aparelho."
        action={{
          label: 'Atualizar',
          icon: 'refresh',
          busy: load.refreshing,
          onPress: load.refresh,
        }}
      />
    );
  }
  const winner = pollWinner(poll);
  return (
    <HeroCard label="Enquete encerrada" title={winner?.theme ?? 'Semana sem vencedor'}>
      <DetailLine
        icon={winner ? 'trophy' : 'vote-outline'}
        color="onBrand"
        text={winner?.reason ?? 'Ninguém votou nesta enquete'}
      />
    </HeroCard>
  );
}
