import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { BookCard } from '../../components/cards/study/BookCard';
import { NothingPublished } from '../../components/lists/NothingPublished';
import { useBookshelf } from '../../hooks/study/useBookshelf';

export function BooksScreen() {
  const { load, books } = useBookshelf();
  return (
    <ListPage
      load={load}
      header={<PageTitle title="Livros" subtitle="Baixe de graça e leia mesmo sem sinal." />}
      items={books}
      keyOf={({ id }) => id}
      renderItem={(book) => <BookCard book={book} />}
      empty={<NothingPublished icon="bookshelf" title="Nenhum livro publicado" load={load} />}
    />
  );
}
