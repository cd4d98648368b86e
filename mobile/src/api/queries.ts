import type { Answer, CallName, Input } from '@intercity/api-client';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsScreenShown } from '../hooks/useIsScreenShown';
import { api } from './client';
import { OFFLINE_LIFETIME, queryClient } from './queryClient';
import { noteSeen } from './unanswered';

export interface QueryOptions {
  enabled?: boolean;
  /** Saved on the phone, to be shown without a connection. */
  keepOffline?: boolean;
  /** Shows the last answer while one for new input loads. */
  keepPrevious?: boolean;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Answered> = UseInfiniteQueryResult<InfiniteData<Answered>>;

type ListName = { [Name in CallName]: Answer<Name> extends Page<unknown> ? Name : never }[CallName];

/** The input may be left out when the call needs none. */
export type Arguments<Name extends CallName, Options> =
  object extends Input<Name>
    ? [input?: Input<Name>, options?: Options]
    : [input: Input<Name>, options?: Options];

interface ReadHook<Name extends CallName, Result> {
  (...given: Arguments<Name, QueryOptions>): Result;
  /** Asks ahead of the screen that will show the answer. */
  prefetch(input: Input<Name>): void;
}

function useSharedOptions({ enabled, keepOffline, keepPrevious }: QueryOptions): object {
  return {
    enabled,
    // A covered screen costs no data, and reloads when it shows again.
    subscribed: useIsScreenShown(),
    ...(keepOffline && { meta: { keepOffline }, gcTime: OFFLINE_LIFETIME }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

/** Makes the hook for one read: `export const useTrip = query('getTrip')`. */
export function query<Name extends CallName>(
  name: Name,
  defaults?: QueryOptions,
): ReadHook<Name, UseQueryResult<Answer<Name>>> {
  const requestFor = (input: Input<Name>): UseQueryOptions<Answer<Name>> => ({
    queryKey: [name, input],
    async queryFn({ signal }) {
      const answer = await api.call(name, input, { signal });
      noteSeen(input);
      return answer;
    },
  });
  const useAnswer: ReturnType<typeof query<Name>> = (...[input = {} as Input<Name>, options]) =>
    useQuery({ ...requestFor(input), ...useSharedOptions({ ...defaults, ...options }) });
  useAnswer.prefetch = (input) => void queryClient.prefetchQuery(requestFor(input));
  return useAnswer;
}

/** Makes the hook for one list, which `PagedList` shows. */
export function pagedQuery<Name extends ListName>(
  name: Name,
  defaults?: QueryOptions,
): ReadHook<Name, PagedQuery<Answer<Name>>> {
  const requestFor = (
    input: Input<Name>,
  ): UseInfiniteQueryOptions<Answer<Name>, Error, InfiniteData<Answer<Name>>> => ({
    queryKey: [name, 'pages', input],
    queryFn: ({ signal, pageParam: cursor }) =>
      api.call(name, { ...input, query: { ...(input.query as object), cursor } }, { signal }),
    initialPageParam: null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
  });
  const usePages: ReturnType<typeof pagedQuery<Name>> = (...[input = {} as Input<Name>, options]) =>
    useInfiniteQuery({ ...requestFor(input), ...useSharedOptions({ ...defaults, ...options }) });
  usePages.prefetch = (input) => void queryClient.prefetchInfiniteQuery(requestFor(input));
  return usePages;
}

export function itemsOf<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
