import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { refreshReads } from '../../../services/api/queryClient';
import { type OpenStudio, useStudio } from '../../../store/account';
import { syncNow } from '../../../store/trainingSync';

/** Queued work goes first, so that the stars just earned can be spent. */
export function useCheckout<Input, Result>(
  pay: (buyer: OpenStudio, input: Input) => Promise<Result>
): UseMutationResult<Result, Error, Input> {
  const buyer = useStudio();
  return useMutation({
    async mutationFn(input: Input) {
      await syncNow();
      return pay(buyer, input);
    },
    onSettled: () => refreshReads(),
  });
}
