import { monthName } from '@prumo/domain/rules/dates';
import {
  AGENDA_STATUS_LABELS,
  type AgendaStatus,
  type AgendaTalk,
} from '@prumo/domain/rules/talkAgenda';
import { spanLabel, timeUntil } from '@prumo/domain/rules/timeSpan';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { HeroCard } from '@prumo/ui/cards/HeroCard';
import { TalkTimes } from './TalkTimes';

interface TalkHeroProps {
  talk: AgendaTalk;
  now: Date;
}

export function TalkHero({
  talk: { status, month, startsAt, durationMinutes },
  now,
}: TalkHeroProps) {
  const headlines: Record<AgendaStatus, string> = {
    unscheduled: `Acontece em ${monthName(month)}`,
    scheduled: `Começa em ${startsAt && timeUntil(startsAt, now)}`,
    live: 'Acontecendo agora',
    awaiting_recording: 'A palestra terminou',
    recorded: 'Assista quando quiser',
    lapsed: 'O mês terminou sem data marcada',
  };
  return (
    <HeroCard label={AGENDA_STATUS_LABELS[status]} title={headlines[status]}>
      <TalkTimes startsAt={startsAt} color="onBrand" />
      {startsAt && (
        <DetailLine
          icon="clock-outline"
          color="onBrand"
          text={`Duração de ${spanLabel(durationMinutes)}`}
        />
      )}
    </HeroCard>
  );
}
