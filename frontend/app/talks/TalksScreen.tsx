import { raceMonthAt } from '@prumo/domain/rules/pollCalendar';
import { isUpcoming } from '@prumo/domain/rules/talkAgenda';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { RaceLinkCard } from '../../components/cards/talks/RaceLinkCard';
import { TalkCard } from '../../components/cards/talks/TalkCard';
import { useAgenda } from '../../hooks/talks/useAgenda';
import type { ScreenProps } from '../../hooks/useAppNavigation';

export function TalksScreen({ navigation: { navigate } }: ScreenProps<'Talks'>) {
  const { load, now, talks } = useAgenda();
  return (
    <ListPage
      load={load}
      header={
        <>
          <PageTitle
            title="Palestras"
            subtitle="Todo mês, um especialista fala do tema escolhido nas enquetes."
          />
          {talks && <RaceLinkCard month={raceMonthAt(now)} />}
        </>
      }
      items={talks}
      keyOf={({ id }) => id}
      groupOf={(talk) => (isUpcoming(talk) ? 'Próximas' : 'Anteriores')}
      renderItem={(talk) => (
        <TalkCard talk={talk} onPress={() => navigate('Talk', { month: talk.month })} />
      )}
      empty={
        <EmptyState
          icon="presentation"
          title="Nenhuma palestra ainda"
          message="O primeiro tema sai das enquetes deste mês."
          action={{
            label: 'Ir para a enquete',
            variant: 'outlined',
            onPress: () => navigate('Poll', undefined, { pop: true }),
          }}
        />
      }
    />
  );
}
