import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadFallback, type LoadState } from '../feedback/LoadFallback';
import { AddButton, type AddButtonProps, ROOM_FOR_ADD_BUTTON } from '../fields/AddButton';
import { SPACE } from '../theme/tokens';
import { GroupHeader } from './GroupHeader';
import { ListCell } from './ListCell';
import { PagingBar, type PagingBarProps } from './PagingBar';
import { Stack } from './Stack';
import { useScrollFrame } from './useScrollFrame';

// FlashList otherwise holds the first visible row still, hiding what a save or a search puts above it.
const NO_ANCHOR = { disabled: true };

interface ListPageProps<Item> {
  /** The title block and anything else that scrolls away above the rows. */
  header: ReactNode;
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Puts a band over each run of rows with the same group. */
  groupOf?: (item: Item) => string;
  empty?: ReactElement;
  load?: LoadState;
  add?: AddButtonProps;
  paging?: PagingBarProps;
  ref?: Ref<FlashListRef<Item>>;
  /** Called once the first rows are drawn and the list can be scrolled. */
  onLoad?: () => void;
  /** For a list that jumps to a row: holds the rows in view still while those above are measured. */
  anchored?: boolean;
}

/** The frame of every list: one virtualised scroller whose loading, failed and empty states differ. */
export function ListPage<Item>(props: ListPageProps<Item>) {
  const { header, items, keyOf, renderItem, groupOf, empty, load, add, paging, ref } = props;

  function renderRow({ item, index }: { item: Item; index: number }) {
    const group = groupOf?.(item);
    const previous = items?.[index - 1];
    const opensGroup = previous === undefined || groupOf?.(previous) !== group;
    return (
      <View style={styles.row}>
        {group && opensGroup ? <GroupHeader title={group} /> : null}
        {renderItem(item, index)}
      </View>
    );
  }

  return (
    <>
      <View style={styles.page}>
        <FlashList
          // Each page starts at its top.
          key={paging?.page}
          {...useScrollFrame(load, add && ROOM_FOR_ADD_BUTTON)}
          ref={ref}
          onLoad={props.onLoad}
          data={items ?? []}
          keyExtractor={keyOf}
          renderItem={renderRow}
          CellRendererComponent={ListCell}
          maintainVisibleContentPosition={props.anchored ? undefined : NO_ANCHOR}
          ListHeaderComponent={
            <Stack gap="lg" style={styles.header}>
              {header}
            </Stack>
          }
          ListEmptyComponent={<LoadFallback load={load}>{empty}</LoadFallback>}
        />
        {add && <AddButton {...add} />}
      </View>
      {paging && <PagingBar {...paging} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { paddingBottom: SPACE.lg },
  row: { gap: SPACE.md, paddingBottom: SPACE.md },
});
