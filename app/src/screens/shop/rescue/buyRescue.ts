import { type StreakToday, streakToday } from '@gym/core/rewards/streak';
import type { RescuePlan } from '@gym/core/shop/rescue';
import type { Training } from '@gym/core/sync/predict';
import { dayOf } from '@gym/core/time/days';

import { serverNow } from '../../../services/api/serverClock';
import type { OpenStudio } from '../../../store/account';
import { currentTraining } from '../../../store/training';
import { syncNow } from '../../../store/trainingSync';
import { sendOrder } from '../checkout/sendOrder';

function streakNow({ standing, rules }: Training): StreakToday {
  return streakToday(standing.streak, dayOf(serverNow(), rules.timeZone));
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
  const wanted = held + streakNow(training).freezesToRescue;

  const unpaid = wanted > held ? plan.slice(held - wanted) : [];
  for (let offer = unpaid[0]; offer && held < wanted; offer = unpaid[0]) {
    const { membership, repeated } = await sendOrder(buyer, offer);
    held = membership.streakFreezes;
    if (!repeated) unpaid.shift();
  }

  await syncNow();
  return streakNow(currentTraining() ?? training).count > 0;
}
