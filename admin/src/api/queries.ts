import type { Answer, CallName, Input } from '@intercity/api-client';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client';

const ROWS_PER_PAGE = 50;

interface Listed<Item> {
  items: Item[];
  nextCursor: string | null;
}

type ItemOf<Name extends CallName> = Answer<Name> extends Listed<infer Item> ? Item : never;

export type List<Item> = UseInfiniteQueryResult<Item[]>;

/** Loaded when its page opens or on request, and not after every change. */
export const ON_OPENING = { staleTime: 'static', gcTime: 0 } as const;
type Timing = typeof ON_OPENING | { refetchInterval: number; refetchIntervalInBackground?: true };

export function useAnswer<Name extends CallName>(
  name: Name,
  input: Input<Name>,
  timing?: Timing,
): UseQueryResult<Answer<Name>> {
  return useQuery({
    ...timing,
    queryKey: [name, input],
    queryFn: ({ signal }) => api.call(name, input, { signal }),
  });
}

/** The items of every page loaded so far. */
export function useList<Name extends CallName>(
  name: Name,
  input: Input<Name>,
  timing?: Timing,
): List<ItemOf<Name>> {
  return useInfiniteQuery({
    ...timing,
    queryKey: [name, 'list', input],
    async queryFn({ signal, pageParam }) {
      const query = { ...(input.query as object), limit: ROWS_PER_PAGE, cursor: pageParam };
      return (await api.call(name, { ...input, query }, { signal })) as Listed<ItemOf<Name>>;
    },
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}
