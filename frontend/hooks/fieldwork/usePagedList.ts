import { PAGE_SIZE, pageOf } from '@prumo/domain/dtos/page';
import { newsSchema, vacancySchema } from '@prumo/domain/models/fieldwork';
import { brasiliaDayOf } from '@prumo/domain/rules/dates';
import { oldestVisiblePosting } from '@prumo/domain/rules/vacancies';
import { useMemo, useState } from 'react';
import type { z } from 'zod';
import { serverSource } from '../../services/serverCache';
import { useNow } from '../useNow';
import { useServerData } from '../useServerData';

function usePagedList<Item>(path: string, itemSchema: z.ZodType<Item>) {
  const [page, setPage] = useState(1);
  const source = useMemo(
    () => serverSource(`${path}?page=${page}`, pageOf(itemSchema)),
    [path, page, itemSchema],
  );
  const load = useServerData(source);
  const { items, total = 0, pageSize = PAGE_SIZE } = load.data ?? {};
  return { load, items, paging: { page, total, pageSize, onChange: setPage } };
}

export const useNews = () => usePagedList('/news', newsSchema);

/** The server leaves old vacancies out, but a cached page goes on ageing. */
export function useVacancies() {
  const list = usePagedList('/vacancies', vacancySchema);
  const oldest = oldestVisiblePosting(brasiliaDayOf(useNow()));
  return { ...list, items: list.items?.filter(({ postedAt }) => postedAt >= oldest) };
}
