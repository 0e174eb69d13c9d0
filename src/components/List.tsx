import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {space} from '../theme';
import {fabClearance} from './Fab';
import {Section, withSectionTitles, type ListCell} from './listCells';
import {PullToRefresh} from './PullToRefresh';
import {SectionTitle} from './SectionTitle';
import {Spinner} from './Spinner';
import {useBringIntoSight} from './useBringIntoSight';

export type ListHandle = {
  /** Brings the item at this index of `data` to the middle, unless it is in sight. */
  scrollToIndex(index: number): void;
};

export type ListProps<Item> = {
  data: readonly Item[];
  /**
   * Rows are recycled, so they should keep no state of their own. While this keeps its identity, a
   * row renders again only for another item.
   */
  renderItem(item: Item): ReactElement | null;
  keyExtractor(item: Item): string;
  /** The title that an item stands under. `data` must already be sorted by it. */
  sectionOf?(item: Item): string;
  columns?: 1 | 2;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  refreshing?: boolean;
  onRefresh?(): void;
  onEndReached?(): void;
  loadingMore?: boolean;
  roomForFab?: boolean;
  ref?: Ref<ListHandle>;
};

/** FlashList lays out every row that it is given, so it gets more only as the user nears them. */
const FIRST_REACH = 200;

/** What FlashList draws beyond the screen on a phone. In a browser it would draw twice that. */
const DRAW_DISTANCE = 250;

/** It brings the page's margin and gap, so it goes in a `<Page scroll={false}>`. */
export function List<Item>({
  data,
  renderItem,
  keyExtractor,
  sectionOf,
  columns = 1,
  header,
  footer,
  empty,
  refreshing = false,
  onRefresh,
  onEndReached,
  loadingMore = false,
  roomForFab = false,
  ref,
}: ListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<ListCell<Item>>>(null);
  // A list that is scrolled by index needs all its rows from the start.
  const [reach, setReach] = useState(ref ? Infinity : FIRST_REACH);
  const hasMore = data.length > reach;
  const cells = useMemo(
    () => withSectionTitles(data.slice(0, reach), keyExtractor, sectionOf),
    [data, reach, keyExtractor, sectionOf],
  );

  const {bringIntoSight, listProps} = useBringIntoSight(list);
  useImperativeHandle(ref, () => ({
    scrollToIndex(index: number): void {
      const item = data[index];
      if (item !== undefined) bringIntoSight(cells.indexOf(item));
    },
  }));

  const renderCell = useCallback(
    ({item: cell}: {item: ListCell<Item>}): ReactElement => (
      <View style={[styles.cell, columns > 1 && styles.fill]}>
        {cell instanceof Section ? <SectionTitle title={cell.title} /> : renderItem(cell)}
      </View>
    ),
    [columns, renderItem],
  );

  return (
    <FlashList
      {...listProps}
      ref={list}
      data={cells}
      renderItem={renderCell}
      keyExtractor={cell => (cell instanceof Section ? cell.key : keyExtractor(cell))}
      getItemType={cell => (cell instanceof Section ? 'section' : 'item')}
      numColumns={columns}
      overrideItemLayout={(layout, cell) => {
        layout.span = cell instanceof Section ? columns : 1;
      }}
      // Left on, it would hide a record that arrives at the top, and jump while searching.
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ListEmptyComponent={empty}
      ListEmptyComponentStyle={[styles.cell, styles.fill]}
      ListFooterComponent={
        footer || loadingMore ? (
          <View style={styles.cell}>
            {loadingMore && <Spinner />}
            {footer}
          </View>
        ) : null
      }
      refreshControl={onRefresh && <PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />}
      onEndReached={hasMore ? (): void => setReach(reach * 2) : onEndReached}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, roomForFab && styles.aboveFab]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: space.page - space.gap / 2},
  aboveFab: {paddingBottom: fabClearance},
  cell: {gap: space.gap, padding: space.gap / 2},
  fill: {flexGrow: 1},
});
