import type { Talk } from '@prumo/domain/models/talk';
import { brasiliaDayOf, monthName } from '@prumo/domain/rules/dates';
import { type AgendaTalk, speakerLabel } from '@prumo/domain/rules/talkAgenda';
import { DateCard } from '@prumo/ui/cards/DateCard';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { AppText } from '@prumo/ui/theme/AppText';
import { TalkStatusChip } from './TalkStatusChip';
import { TalkTimes } from './TalkTimes';

const REASONS: Record<Talk['decidedBy'], string> = {
  wins: 'Venceu mais semanas',
  votes: 'Desempate: teve mais votos',
  first_win: 'Desempate: venceu primeiro',
  editor: 'Escolha da equipe',
};

interface TalkCardProps {
  talk: AgendaTalk;
  onPress: () => void;
}

export function TalkCard({ talk, onPress }: TalkCardProps) {
  const { month, theme, speaker, startsAt, status, decidedBy } = talk;
  return (
    <DateCard
      day={startsAt ? brasiliaDayOf(new Date(startsAt)).slice(-2) : '—'}
      dayCaption={monthName(month).slice(0, 3)}
      current={status === 'live'}
      onPress={onPress}
    >
      <TalkStatusChip status={status} />
      <AppText variant="title">{theme}</AppText>
      {speaker ? <DetailLine icon="account-outline" text={speakerLabel(talk)} /> : null}
      <TalkTimes startsAt={startsAt} />
      <DetailLine
        icon={decidedBy === 'editor' ? 'account-group-outline' : 'trophy-outline'}
        text={REASONS[decidedBy]}
      />
    </DateCard>
  );
}
