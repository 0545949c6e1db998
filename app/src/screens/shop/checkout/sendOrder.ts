import { REFUSAL_STATUS } from '@gym/core/api/refusals';
import { makePurchase, type Receipt } from '@gym/core/shop/api';
import type { Order } from '@gym/core/shop/schemas';
import { HOUR_MS } from '@gym/core/time/days';

import { call } from '../../../services/api/call';
import { isRefusal } from '../../../services/api/errors';
import { personStorage } from '../../../services/storage/storage';
import type { OpenStudio } from '../../../store/account';
import { newId } from '../../../utils/newId';

// Later than this, the member has seen the outcome and means to buy another.
const RETRY_WINDOW_MS = HOUR_MS;

interface Attempt {
  id: string;
  triedAt: number;
}

/** The server looks for an earlier receipt before it refuses by a rule. */
function provesUnbought(error: unknown): boolean {
  return isRefusal(error) && REFUSAL_STATUS[error.code] === 409;
}

/**
 * The id is stored before the order leaves and stays until its outcome is
 * known, so trying again charges once, even after a restart or in the other
 * currency.
 */
export async function sendOrder(
  { userId, studioId }: Pick<OpenStudio, 'userId' | 'studioId'>,
  order: Order
): Promise<Receipt> {
  const storage = personStorage(userId);
  const key = `order:${studioId}:${order.targetStageId ?? order.shopItemId}`;
  const triedAt = Date.now();
  const { id } = await storage.update<Attempt>(key, (last) => ({
    id: last && triedAt - last.triedAt < RETRY_WINDOW_MS ? last.id : newId(),
    triedAt,
  }));

  try {
    const request = { params: { studioId }, body: { ...order, id } };
    const receipt = await call(makePurchase, request, { userId });
    await storage.remove(key);
    return receipt;
  } catch (error) {
    if (provesUnbought(error)) await storage.remove(key);
    throw error;
  }
}
