import { ACCOUNT_REFUSALS } from '../accounts/refusals';
import { LIBRARY_REFUSALS } from '../library/refusals';
import { MEDIA_REFUSALS } from '../media/refusals';
import { PATH_REFUSALS } from '../paths/refusals';
import { REWARD_REFUSALS } from '../rewards/refusals';
import { SESSION_REFUSALS } from '../sessions/refusals';
import { SHOP_REFUSALS } from '../shop/refusals';

/** Every code that the server refuses with, and its HTTP status. */
export const REFUSAL_STATUS = {
  invalid_input: 400,
  invalid_code: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  limit_reached: 409,
  ...ACCOUNT_REFUSALS,
  ...LIBRARY_REFUSALS,
  ...MEDIA_REFUSALS,
  ...PATH_REFUSALS,
  ...REWARD_REFUSALS,
  ...SESSION_REFUSALS,
  ...SHOP_REFUSALS,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** A "no" for the caller. The app translates the code; the message is for developers. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string = code.replaceAll('_', ' ')
  ) {
    super(message);
  }
}
