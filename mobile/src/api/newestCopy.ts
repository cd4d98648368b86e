import type { UseQueryResult } from '@tanstack/react-query';
import { itemsOf, type Page, type PagedQuery } from './queries';

export type Read<Data> = Pick<UseQueryResult<Data>, 'data' | 'error'>;

/**
 * A record from its own answer or from a list that holds it, whichever came last. So a card opens
 * at once, and without a signal too.
 */
export function newestCopy<Item extends { id: string }>(
  id: string,
  own: UseQueryResult<Item>,
  lists: PagedQuery<Page<Item>>[],
): Item | undefined {
  const listed = lists
    .filter(({ dataUpdatedAt }) => dataUpdatedAt > own.dataUpdatedAt)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)
    .flatMap(({ data }) => itemsOf(data));
  return listed.find((item) => item.id === id) ?? own.data;
}
