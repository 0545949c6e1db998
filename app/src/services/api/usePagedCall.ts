import type { Endpoint, ReplyOf, RequestOf } from '@gym/core/api/endpoint';
import { type RequestParts, requestPath } from '@gym/core/api/requestPath';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useIsShown } from '../../hooks/useIsShown';
import { useAccount } from '../../store/account';
import { call } from './call';
import type { ReadOptions } from './useCall';

export interface Paging {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

export interface PagedList<Item, Reply> extends Paging {
  data: Item[] | undefined;
  /** The first page's whole reply. */
  first: Reply | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Reads a list that takes `cursor` in its query and replies `nextCursor`. */
export function usePagedCall<E extends Endpoint, Item>(
  endpoint: E,
  input: RequestOf<E>,
  itemsOf: (reply: ReplyOf<E>) => Item[],
  { enabled, keepPrevious }: ReadOptions = {}
): PagedList<Item, ReplyOf<E>> {
  const userId = useAccount((account) => account.user?.id);
  const query = (input as RequestParts).query as object | undefined;
  const list = useInfiniteQuery({
    queryKey: [userId, requestPath(endpoint, input), 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      call(endpoint, { ...input, query: { ...query, cursor } }, { userId }),
    initialPageParam: null as unknown,
    getNextPageParam: (page: unknown) =>
      (page as { nextCursor: unknown }).nextCursor,
    enabled,
    subscribed: useIsShown(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });

  return {
    data: list.data?.pages.flatMap(itemsOf),
    first: list.data?.pages[0],
    error: list.error,
    refetch: list.refetch,
    hasMore: list.hasNextPage,
    isLoadingMore: list.isFetchingNextPage,
    loadMore() {
      if (list.hasNextPage) void list.fetchNextPage({ cancelRefetch: false });
    },
  };
}
