import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { NewsCard } from '../../components/cards/fieldwork/NewsCard';
import { useNews } from '../../hooks/fieldwork/usePagedList';

export function NewsScreen() {
  return (
    <ListPage
      {...useNews()}
      header={
        <PageTitle title="Notícias" subtitle="O que acontece em segurança e saúde no trabalho." />
      }
      keyOf={({ id }) => id}
      renderItem={(news) => <NewsCard news={news} />}
      empty={
        <EmptyState
          icon="newspaper-variant-outline"
          title="Nenhuma notícia por enquanto"
          message="Puxe a tela para baixo para atualizar."
        />
      }
    />
  );
}
