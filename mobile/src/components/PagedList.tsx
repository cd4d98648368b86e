import { type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList } from 'react-native';
import { itemsOf, type Page, type PagedQuery } from '../api/queries';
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
  /** How many rows fill a screen. They are drawn first, and the rest a moment later. */
  firstRows?: number;
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
  /** For a header with data of its own. Otherwise pulling down reloads only the list. */
  onRefresh?(): Promise<unknown>;
}

/** A virtualised list with every state. Put it in `<Screen scrolls={false}>`. */
export const PagedList = <Item extends { id: string }>({
  query,
  renderItem,
  empty,
  firstRows = 6,
  header,
  footer,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactNode => {
  const items = useMemo(() => itemsOf(query.data), [query.data]);
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  return (
    <FlatList
      {...useScrollProps(onRefresh)}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      initialNumToRender={firstRows}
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
