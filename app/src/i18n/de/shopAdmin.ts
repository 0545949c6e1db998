import type { shopAdmin as english } from '../en/shopAdmin';

export const shopAdmin: typeof english = {
  refusals: {},
};
