import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { Notice } from '@prumo/ui/feedback/Notice';
import type { AddButtonProps } from '@prumo/ui/fields/AddButton';
import { SearchBar } from '@prumo/ui/fields/SearchBar';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PagingBar } from '@prumo/ui/layouts/PagingBar';
import type { ReactElement, ReactNode } from 'react';
import type { PagedSearch } from '../../hooks/usePagedSearch';

interface PagedListProps<Item> {
  list: PagedSearch<Item>;
  /** The title block and anything else above the search. */
  header: ReactNode;
  searchLabel: string;
  /** Goes between the search and the rows. */
  filters?: ReactNode;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** What shows when there are no rows and no search. */
  empty: ReactElement;
  add?: AddButtonProps;
}

/** The frame of a list that the server searches and pages. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  const { list, header, searchLabel, filters, empty, ...rows } = props;
  const { load, typed, setTyped, search, page, setPage } = list;
  const nothingFound = (
    <EmptyState
      icon="magnify"
      title="Nada encontrado"
      message="Confira a grafia ou busque com menos palavras."
    />
  );
  return (
    <>
      <ListPage
        {...rows}
        load={load}
        items={load.data?.items}
        empty={search ? nothingFound : empty}
        header={
          <>
            {header}
            <SearchBar label={searchLabel} value={typed} onChange={setTyped} />
            {filters}
            {load.status === 'stale' && (
              <Notice
                tone="warning"
                message="O servidor não respondeu. Esta lista pode estar desatualizada."
                action={{ label: 'Tentar de novo', icon: 'refresh', onPress: load.refresh }}
              />
            )}
          </>
        }
      />
      {/* ListPage's own paging remounts the header, which would take the focus from the search. */}
      {load.data && <PagingBar {...load.data} page={page} onChange={setPage} />}
    </>
  );
}
