import type { Standing } from '@prumo/domain/models/poll';
import { addMonths, formatShortDay, monthName } from '@prumo/domain/rules/dates';
import { lastSundayOf, weeksLeftInRace } from '@prumo/domain/rules/pollCalendar';
import { raceResult } from '@prumo/domain/rules/pollRace';
import type { AgendaTalk } from '@prumo/domain/rules/talkAgenda';
import { whyThemeWon } from '@prumo/domain/rules/talkWording';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { HeroCard } from '@prumo/ui/cards/HeroCard';
import { AppText } from '@prumo/ui/theme/AppText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

interface RaceHeroProps {
  month: string;
  standings: Standing[];
  /** The talk that the race chose. Only it names the winner, since saved standings may be partial. */
  talk?: AgendaTalk;
  now: Date;
  stale: boolean;
}

export function RaceHero({ month, standings, talk, now, stale }: RaceHeroProps) {
  const { navigate } = useAppNavigation();
  const talkMonth = monthName(addMonths(month, 1));
  if (talk) {
    return (
      <HeroCard
        label={`Tema de ${talkMonth}`}
        title={talk.theme}
        onPress={() => navigate('Talk', { month: talk.month }, { pop: true })}
      >
        <AppText color="onBrand">{whyThemeWon(talk)}</AppText>
        <AppText variant="label" color="onBrand">
          Ver a palestra
        </AppText>
      </HeroCard>
    );
  }

  const leader = raceResult(standings);
  const weeksLeft = weeksLeftInRace(month, now).length;
  if (weeksLeft === 0) {
    const unknown = stale || leader;
    return (
      <HeroCard label="Corrida encerrada" title={unknown ? 'Placar parcial' : 'Mês sem vencedor'}>
        <AppText color="onBrand">
          {unknown
            ? 'O resultado final ainda não chegou a este aparelho.'
            : `O tema de ${talkMonth} é escolha da equipe.`}
        </AppText>
      </HeroCard>
    );
  }

  const lead = leader?.decidedBy === 'wins' ? 'Na liderança' : 'Na liderança, pelo desempate';
  return (
    <HeroCard label={leader ? lead : 'Corrida aberta'} title={leader?.theme ?? 'Ainda sem líder'}>
      <DetailLine
        icon="timer-sand"
        color="onBrand"
        text={
          weeksLeft === 1 ? 'Esta é a última semana' : `Faltam ${weeksLeft} semanas, contando esta`
        }
      />
      <DetailLine
        icon="flag-checkered"
        color="onBrand"
        text={`Termina no domingo, ${formatShortDay(lastSundayOf(month))}`}
      />
    </HeroCard>
  );
}
