import type { reward as english } from '../en/reward';

export const reward: typeof english = {
  refusals: {},
};
