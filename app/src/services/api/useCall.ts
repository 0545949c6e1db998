import type { Endpoint, ReplyOf, RequestOf } from '@gym/core/api/endpoint';
import { requestPath } from '@gym/core/api/requestPath';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsShown } from '../../hooks/useIsShown';
import { useAccount } from '../../store/account';
import { call } from './call';
import { keepRead, recallRead } from './keptReads';
import { queryClient } from './queryClient';

export interface ReadOptions {
  enabled?: boolean;
  /** Shows the last input's reply while the new one loads. */
  keepPrevious?: boolean;
}

interface Options extends ReadOptions {
  /** Stores the reply, so that it can be read with no network. */
  keepOffline?: boolean;
  refetchInterval?: number | false;
}

async function showKept(userId: string, path: string): Promise<void> {
  const kept = await recallRead(userId, path);
  if (kept !== undefined && !queryClient.getQueryData([userId, path])) {
    queryClient.setQueryData([userId, path], kept, { updatedAt: 0 });
  }
}

/** Reads from the server, and again whenever its screen comes to the front. */
export function useCall<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  { keepOffline, keepPrevious, enabled = true, refetchInterval }: Options = {}
): UseQueryResult<ReplyOf<E>> {
  const userId = useAccount((account) => account.user?.id);
  const path = requestPath(endpoint, input);
  const keeper = keepOffline && enabled ? userId : undefined;

  useEffect(() => {
    if (keeper) showKept(keeper, path).catch(console.warn);
  }, [keeper, path]);

  return useQuery<unknown>({
    queryKey: [userId, path],
    async queryFn() {
      const reply = await call(endpoint, input, { userId });
      if (keeper && keeper === useAccount.getState().user?.id) {
        keepRead(keeper, path, reply).catch(console.warn);
      }
      return reply;
    },
    enabled,
    refetchInterval,
    subscribed: useIsShown(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }) as UseQueryResult<ReplyOf<E>>;
}
