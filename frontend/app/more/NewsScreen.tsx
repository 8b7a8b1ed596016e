import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { NewsCard } from '../../components/cards/fieldwork/NewsCard';
import { NothingPublished } from '../../components/lists/NothingPublished';
import { useNews } from '../../hooks/fieldwork/usePagedList';

export function NewsScreen() {
  const list = useNews();
  return (
    <ListPage
      {...list}
      header={
        <PageTitle title="Notícias" subtitle="O que acontece em segurança e saúde no trabalho." />
      }
      keyOf={({ id }) => id}
      renderItem={(news) => <NewsCard news={news} />}
      empty={
        <NothingPublished
          icon="newspaper-variant-outline"
          title="Nenhuma notícia por enquanto"
          load={list.load}
        />
      }
    />
  );
}
