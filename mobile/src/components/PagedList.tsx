import { type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { itemsOf, type Page, type PagedQuery } from '../api/queries';
import { refreshEverything } from '../api/queryClient';
import { space } from '../theme/metrics';
import { ErrorCallout } from './ErrorCallout';
import { Stack } from './Layout';
import { Loaded } from './Loaded';
import { useScrollProps } from './ScrollArea';
import { Skeleton } from './Skeleton';

interface PagedListProps<Item> {
  query: PagedQuery<Page<Item>>;
  /** `previous` lets a row start a new group. */
  renderItem(item: Item, previous: Item | undefined): ReactElement;
  empty: ReactNode;
  /** How many rows fill a screen. No more are drawn at once, so that a tap never waits long. */
  firstRows?: number;
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
}

/** A virtualised list with every state. Put it in `<Screen scrolls={false}>`. */
export const PagedList = <Item extends { id: string }>({
  query,
  renderItem,
  empty,
  firstRows = 6,
  header,
  footer,
}: PagedListProps<Item>): ReactNode => {
  const items = useMemo(() => itemsOf(query.data), [query.data]);
  const scrolling = useScrollProps(refreshEverything);
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  return (
    <FlatList
      {...scrolling}
      contentContainerStyle={[scrolling.contentContainerStyle, styles.gapless]}
      ListHeaderComponentStyle={styles.spaced}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={styles.spaced}>{renderItem(item, items[index - 1])}</View>
      )}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={firstRows}
      windowSize={7}
      onEndReached={loadMore}
      ListHeaderComponent={
        <Stack>
          {header}
          <Loaded query={query}>{() => items.length === 0 && empty}</Loaded>
        </Stack>
      }
      ListFooterComponent={
        <Stack>
          {query.isFetchingNextPage && <Skeleton cards={1} />}
          {query.isFetchNextPageError && <ErrorCallout error={query.error} onRetry={loadMore} />}
          {query.data && !query.hasNextPage && footer}
        </Stack>
      }
    />
  );
};

const styles = StyleSheet.create({
  // A list finds no row at an offset that lies in a gap, and falls back to drawing from its first.
  gapless: { gap: 0 },
  spaced: { paddingBottom: space.md },
});
