import type { ReplyOf } from '@gym/core/api/endpoint';
import { getShop } from '@gym/core/shop/api';
import { listOwnVouchers } from '@gym/core/shop/voucherApi';
import type { UseQueryResult } from '@tanstack/react-query';

import { useCall } from '../../services/api/useCall';
import { useStudio } from '../../store/account';

export function useShop(): UseQueryResult<ReplyOf<typeof getShop>> {
  const { studioId } = useStudio();
  return useCall(getShop, { params: { studioId } }, { keepOffline: true });
}

/** Kept on the phone, since the desk may have no signal either. */
export function useOpenVouchers(
  refetchInterval?: number
): UseQueryResult<ReplyOf<typeof listOwnVouchers>> {
  const { studioId } = useStudio();
  return useCall(
    listOwnVouchers,
    { params: { studioId }, query: { state: 'open' } },
    { keepOffline: true, refetchInterval }
  );
}
