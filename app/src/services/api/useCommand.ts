import type { Endpoint, ReplyOf, RequestOf } from '@gym/core/api/endpoint';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { call } from './call';
import { isOnline, probeServer } from './connection';
import { Unreachable } from './errors';
import { refreshReads } from './queryClient';

// Long enough to notice that the server is back, too short to feel like waiting.
const QUICK_PROBE_MS = 1000;

/** A change on the server. A refusal too means that what is shown may be old. */
export function useCommand<E extends Endpoint>(
  endpoint: E
): UseMutationResult<ReplyOf<E>, Error, RequestOf<E>> {
  return useMutation({
    async mutationFn(input: RequestOf<E>) {
      if (!isOnline() && !(await probeServer(QUICK_PROBE_MS))) {
        throw new Unreachable('Offline');
      }
      return call(endpoint, input);
    },
    onSettled(_reply, error) {
      if (!(error instanceof Unreachable)) refreshReads();
    },
  });
}
