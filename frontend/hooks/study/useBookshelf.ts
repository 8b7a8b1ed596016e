import { useMemo } from 'react';
import { BOOKS } from '../../services/study/studySources';
import { useAppSelector } from '../useAppStore';
import { useServerData } from '../useServerData';

/** The catalogue, and then the downloaded books that it no longer lists. */
export function useBookshelf() {
  const load = useServerData(BOOKS);
  const stored = useAppSelector((state) => state.books);
  const books = useMemo(() => {
    const listed = load.data ?? [];
    const unlisted = Object.values(stored).filter(
      (book) => !listed.some(({ id }) => id === book.id),
    );
    return [...listed, ...unlisted];
  }, [load.data, stored]);
  return { load, books };
}
