import { isoMonth } from '@prumo/domain/models/fields';
import { monthsLeftToEditor } from '@prumo/domain/rules/pollCalendar';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { Page } from '@prumo/ui/layouts/Page';
import { TalkForm } from '../../components/forms/talks/TalkForm';
import { useTalks } from '../../hooks/talks/useTalks';
import type { PageProps } from '../../hooks/useAdminNavigation';

export function TalkPage({ route, navigation }: PageProps<'Talk'>) {
  const { month } = route.params;
  const load = useTalks(isoMonth.safeParse(month).data);
  if (!load.data) return <Page load={load} />;

  const talk = load.data.find((other) => other.month === month);
  if (talk || monthsLeftToEditor(load.data, new Date()).includes(month)) {
    return <TalkForm key={month} month={month} talk={talk} />;
  }
  return (
    <Page>
      <EmptyState
        icon="presentation"
        title="Esse mês não tem palestra"
        message="O tema de cada mês é definido quando termina a votação do mês anterior."
        action={{
          label: 'Ver todas as palestras',
          icon: 'arrow-left',
          onPress: () => navigation.popTo('Talks'),
        }}
      />
    </Page>
  );
}
