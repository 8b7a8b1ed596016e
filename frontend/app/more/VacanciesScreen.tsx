import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { VacancyCard } from '../../components/cards/fieldwork/VacancyCard';
import { useVacancies } from '../../hooks/fieldwork/usePagedList';

export function VacanciesScreen() {
  return (
    <ListPage
      {...useVacancies()}
      header={
        <PageTitle title="Vagas" subtitle="A candidatura é feita no site de quem contrata." />
      }
      keyOf={({ id }) => id}
      renderItem={(vacancy) => <VacancyCard vacancy={vacancy} />}
      empty={
        <EmptyState
          icon="briefcase-outline"
          title="Nenhuma vaga nos últimos 30 dias"
          message="Volte outro dia para ver as novas."
        />
      }
    />
  );
}
