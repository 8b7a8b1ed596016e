import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { LoadFallback } from '@prumo/ui/feedback/LoadFallback';
import { Notice } from '@prumo/ui/feedback/Notice';
import { AddButton, type AddButtonProps, ROOM_FOR_ADD_BUTTON } from '@prumo/ui/fields/AddButton';
import { SearchBar } from '@prumo/ui/fields/SearchBar';
import { PagingBar } from '@prumo/ui/layouts/PagingBar';
import { Stack } from '@prumo/ui/layouts/Stack';
import { useScrollFrame } from '@prumo/ui/layouts/useScrollFrame';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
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

/**
 * The frame of a list that the server searches and pages. It is not virtualised: a page is short, and
 * FlashList, which measures rows as 0 high while a form covers them, can then draw none of the next.
 */
export function PagedList<Item>(props: PagedListProps<Item>) {
  const { list, header, searchLabel, filters, keyOf, renderItem, empty, add } = props;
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
      <Stack grow>
        <ScrollView {...useScrollFrame(load, add && ROOM_FOR_ADD_BUTTON)}>
          <Stack gap="lg">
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
            <LoadFallback load={load}>
              {load.data?.total === 0 && (search ? nothingFound : empty)}
              <Stack>
                {load.data?.items.map((item) => (
                  <Fragment key={keyOf(item)}>{renderItem(item)}</Fragment>
                ))}
              </Stack>
            </LoadFallback>
          </Stack>
        </ScrollView>
        {add && <AddButton {...add} />}
      </Stack>
      {load.data && <PagingBar {...load.data} page={page} onChange={setPage} />}
    </>
  );
}
