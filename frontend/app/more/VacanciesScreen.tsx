import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { VacancyCard } from '../../components/cards/fieldwork/VacancyCard';
import { NothingPublished } from '../../components/lists/NothingPublished';
import { useVacancies } from '../../hooks/fieldwork/usePagedList';

export function VacanciesScreen() {
  const list = useVacancies();
  return (
    <ListPage
      {...list}
      header={
        <PageTitle title="Vagas" subtitle="A candidatura é feita no site de quem contrata." />
      }
      keyOf={({ id }) => id}
      renderItem={(vacancy) => <VacancyCard vacancy={vacancy} />}
      empty={
        <NothingPublished
          icon="briefcase-outline"
          title="Nenhuma vaga nos últimos 30 dias"
          load={list.load}
        />
      }
    />
  );
}
