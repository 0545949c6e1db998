import { streakToday } from '@gym/core/rewards/streak';
import type { RescuePlan } from '@gym/core/shop/rescue';
import type { Training } from '@gym/core/sync/predict';
import { dayOf } from '@gym/core/time/days';

import { serverNow } from '../../../services/api/serverClock';
import type { OpenStudio } from '../../../store/account';
import { currentTraining } from '../../../store/training';
import { syncNow } from '../../../store/trainingSync';
import { sendOrder } from '../checkout/sendOrder';

export function freezesToRescue({ standing, rules }: Training): number {
  const today = dayOf(serverNow(), rules.timeZone);
  return streakToday(standing.streak, today).freezesToRescue;
}

/**
 * Buys what is missing after the sync, and never more than the plan. It counts
 * by the receipts, since a repeated order adds no freeze. True once it is saved.
 */
export async function buyRescue(
  buyer: OpenStudio,
  plan: RescuePlan
): Promise<boolean> {
  const training = currentTraining();
  if (!training) return false;
  let held = training.standing.streak.freezes.length;
  const wanted = held + freezesToRescue(training);

  const unpaid = wanted > held ? plan.slice(held - wanted) : [];
  for (let offer = unpaid[0]; offer && held < wanted; offer = unpaid[0]) {
    const { membership, repeated } = await sendOrder(buyer, offer);
    held = membership.streakFreezes;
    if (!repeated) unpaid.shift();
  }

  await syncNow();
  const after = currentTraining() ?? training;
  const today = dayOf(serverNow(), after.rules.timeZone);
  return streakToday(after.standing.streak, today).count > 0;
}
