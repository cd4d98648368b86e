import type { Answer, CallName, Input } from '@intercity/api-client';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsScreenShown } from '../hooks/useIsScreenShown';
import { api } from './client';
import { OFFLINE_LIFETIME } from './queryClient';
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
): (...given: Arguments<Name, QueryOptions>) => UseQueryResult<Answer<Name>> {
  return function useAnswer(...[input = {} as Input<Name>, options]) {
    return useQuery({
      queryKey: [name, input],
      async queryFn({ signal }) {
        const answer = await api.call(name, input, { signal });
        noteSeen(input);
        return answer;
      },
      ...useSharedOptions({ ...defaults, ...options }),
    });
  };
}

/** Makes the hook for one list, which `PagedList` shows. */
export function pagedQuery<Name extends ListName>(
  name: Name,
  defaults?: QueryOptions,
): (...given: Arguments<Name, QueryOptions>) => PagedQuery<Answer<Name>> {
  return function usePages(...[input = {} as Input<Name>, options]) {
    return useInfiniteQuery({
      queryKey: [name, 'pages', input],
      queryFn: ({ signal, pageParam: cursor }) =>
        api.call(name, { ...input, query: { ...(input.query as object), cursor } }, { signal }),
      initialPageParam: null as string | null,
      getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
      ...useSharedOptions({ ...defaults, ...options }),
    });
  };
}

export function itemsOf<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
