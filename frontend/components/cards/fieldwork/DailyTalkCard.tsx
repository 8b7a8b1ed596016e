import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { HeroCard } from '@prumo/ui/cards/HeroCard';
import { useDailyTalk } from '../../../hooks/fieldwork/useDailyTalk';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { CardFallback } from '../CardFallback';

export function DailyTalkCard() {
  const navigation = useAppNavigation();
  const { load, talk, label } = useDailyTalk();
  if (!talk) {
    return (
      <CardFallback
        load={load}
        icon="bullhorn-outline"
        title={label}
        emptyMessage="Nenhum DDS publicado ainda."
      />
    );
  }
  return (
    <HeroCard label={label} title={talk.title} onPress={() => navigation.navigate('DailyTalk')}>
      <DetailLine
        icon="clock-outline"
        color="onBrand"
        text={`${talk.minutes} min · ${talk.topic}`}
      />
    </HeroCard>
  );
}
