import type { PathInput, StageInput } from '../paths/schemas';
import type { Rulebook } from '../rewards/account';
import { levelOf } from '../rewards/levels';
import { gateOffers, itemOffers, type Offer, shortfall } from '../shop/offers';
import type { ShopItem } from '../shop/schemas';
import { ACTIVITIES, type Habit, simulate, type Visit } from './simulation';

const SLOW_GATE_WEEKS = 8;

/** Null when it does not happen within the forecast. */
export type Week = number | null;

export interface GateForecast {
  path: PathInput;
  gate: StageInput;
  opensIn: Week;
  affordableIn: Week;
}

export interface Forecast {
  /** At the end of each week. */
  weeks: { xp: number; level: number; stars: number; hearts: number }[];
  gates: GateForecast[];
  items: { item: ShopItem; affordableIn: Week }[];
  /** Still closed two months after the member began their path. */
  slowGates: GateForecast[];
  /** Beyond even a member who trains five times a week. */
  unreachableItems: ShopItem[];
  classesEarnNoStars: boolean;
}

function weekAffording(visits: Visit[], offers: Offer[]): Week {
  const visit = visits.find(({ standing }) =>
    offers.some((offer) => shortfall(offer, standing) === 0)
  );
  return visit?.week ?? null;
}

function weekReaching(
  visits: Visit[],
  path: PathInput,
  stage?: StageInput
): Week {
  const visit = visits.find(
    ({ standing }) => stage && standing.progress[path.id]?.[stage.id]
  );
  return visit?.week ?? null;
}

/** A late gate on a path that the member has not begun says nothing about the rewards. */
function isSlow({ path, opensIn }: GateForecast, visits: Visit[]): boolean {
  const begun = visits.find(({ played }) =>
    played.some((entry) => entry.path === path)
  );
  return (
    begun !== undefined &&
    (opensIn ?? (visits.at(-1)?.week ?? 0) + 1) - begun.week >= SLOW_GATE_WEEKS
  );
}

export function forecast(
  rules: Rulebook,
  shop: ShopItem[],
  habit: Habit
): Forecast {
  const visits = simulate(rules, habit);
  const onSale = shop.filter((item) => item.active && item.stock !== 0);
  const keenest = ACTIVITIES.flatMap((activity) =>
    simulate(rules, { frequency: 'fiveTimes', activity })
  );
  const gates = rules.paths.flatMap((path) =>
    path.stages
      .filter(({ kind }) => kind === 'gate')
      .map((gate) => ({
        path,
        gate,
        opensIn: weekReaching(visits, path, gate),
        affordableIn: weekAffording(visits, gateOffers(gate, shop)),
      }))
  );
  return {
    weeks: visits
      .filter(({ week }, index) => visits[index + 1]?.week !== week)
      .map(({ standing: { xp, stars, hearts } }) => ({
        xp,
        level: levelOf(xp),
        stars,
        hearts,
      })),
    gates,
    items: onSale.map((item) => ({
      item,
      affordableIn: weekAffording(visits, itemOffers(item)),
    })),
    slowGates: gates.filter((gate) => isSlow(gate, visits)),
    unreachableItems: onSale.filter(
      (item) => weekAffording(keenest, itemOffers(item)) === null
    ),
    classesEarnNoStars: rules.rewardConfig.starsPerSession === 0,
  };
}
