import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { useServerData } from './useServerData';

const TYPING_PAUSE_MS = 250;

type PageSchema<Item> = z.ZodType<{ items: Item[]; total: number; pageSize: number }>;

/** Reads `path?search=&page=`, with any filters. A new search or filter starts at the first page. */
export function usePagedSearch<Item>(
  path: string,
  schema: PageSchema<Item>,
  filters: Record<string, string> = {},
) {
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const query = `${path}?${new URLSearchParams({ ...filters, search })}`;
  const [place, setPlace] = useState({ query, page: 1 });
  const { page } = place;
  const setPage = (next: number) => setPlace({ query, page: next });
  const load = useServerData(`${query}&page=${page}`, schema);

  // Deleting or publishing can leave fewer pages than the one that is open.
  const lastPage = load.data ? Math.ceil(load.data.total / load.data.pageSize) || 1 : page;
  if (place.query !== query) setPage(1);
  else if (page > lastPage) setPage(lastPage);

  return { load, typed, setTyped, search, page, setPage };
}

export type PagedSearch<Item> = ReturnType<typeof usePagedSearch<Item>>;
