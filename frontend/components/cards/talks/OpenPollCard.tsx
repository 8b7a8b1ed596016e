import { pollWinner, timeLeftLabel } from '@prumo/domain/rules/pollView';
import { weekLabel } from '@prumo/domain/rules/pollWording';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { AppText } from '@prumo/ui/theme/AppText';
import { useCountedOption } from '../../../hooks/talks/useCountedOption';
import { type ShownPoll, useCurrentPoll } from '../../../hooks/talks/useCurrentPoll';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { CardFallback } from '../CardFallback';

const LABEL = 'Enquete da semana';

interface PollSummaryProps extends ShownPoll {
  now: Date;
}

function PollSummary({ poll, phase, now }: PollSummaryProps) {
  const { navigate } = useAppNavigation();
  const counted = useCountedOption(poll);
  const card = { icon: 'poll', onPress: () => navigate('Poll') } as const;

  if (phase !== 'open') {
    const winner = pollWinner(poll);
    const result = winner ? `Venceu: ${winner.theme}` : 'Semana sem vencedor';
    return (
      <RowCard
        {...card}
        label={`Enquete de ${weekLabel(poll.weekStart)}`}
        title={phase === 'closed' ? result : 'Conecte-se para ver o resultado'}
      >
        <StatusChip tone="muted" icon="lock-outline" label="Encerrada" />
      </RowCard>
    );
  }
  return (
    <RowCard
      {...card}
      label={LABEL}
      title={counted ? 'Acompanhe a votação' : 'Vote no próximo tema'}
      urgent={!counted}
    >
      <AppText color="muted" numberOfLines={2}>
        {counted
          ? `Seu voto: ${counted.theme}`
          : poll.options.map(({ theme }) => theme).join(' · ')}
      </AppText>
      <StatusChip icon="timer-sand" label={timeLeftLabel(poll, now)} />
    </RowCard>
  );
}

export function OpenPollCard() {
  const now = useNow();
  const { load, current } = useCurrentPoll(now);
  if (current) return <PollSummary {...current} now={now} />;
  return (
    <CardFallback
      load={load}
      icon="poll"
      title={LABEL}
      emptyMessage="Nenhuma enquete aberta ainda."
    />
  );
}
