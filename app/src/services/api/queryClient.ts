import { QueryClient } from '@tanstack/react-query';

import { createSignal } from '../../utils/signal';

// A call that cannot get through fails and says so, rather than waiting.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always' },
  },
});

const refreshed = createSignal();

/** For stores that hold server data outside the query cache. */
export const onReadsRefreshed = refreshed.listen;

/** What is on screen is read again now, and the rest when it is next shown. */
export function refreshReads(): void {
  void queryClient.invalidateQueries();
  refreshed.send(undefined).catch(console.warn);
}
