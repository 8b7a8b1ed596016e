import { type AgendaTalk, isUpcoming } from '@prumo/domain/rules/talkAgenda';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { useAgenda } from '../../../hooks/talks/useAgenda';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { CardFallback } from '../CardFallback';
import { TalkStatusChip } from './TalkStatusChip';
import { TalkTimes } from './TalkTimes';

const NEXT = 'Próxima palestra';

function labelOf(talk: AgendaTalk) {
  if (talk.status === 'live') return 'Palestra do mês';
  return isUpcoming(talk) ? NEXT : 'Última palestra';
}

/** The next talk or, until its theme is decided, the last one. */
export function NextTalkCard() {
  const { navigate } = useAppNavigation();
  const { load, talks } = useAgenda();
  const talk = talks?.[0];
  if (!talk) {
    return (
      <CardFallback
        load={load}
        icon="presentation"
        title={NEXT}
        emptyMessage="O tema ainda não foi definido."
      />
    );
  }
  return (
    <RowCard
      icon="presentation"
      label={labelOf(talk)}
      title={talk.theme}
      urgent={talk.status === 'live'}
      onPress={() => navigate('Talk', { month: talk.month })}
    >
      <TalkTimes startsAt={talk.startsAt} />
      <TalkStatusChip status={talk.status} />
    </RowCard>
  );
}
