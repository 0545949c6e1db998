import { Refusal, type RefusalCode } from '@gym/core/api/refusals';

/** No answer came. The request may or may not have been carried out. */
export class Unreachable extends Error {}

export function isRefusal(
  error: unknown,
  code?: RefusalCode
): error is Refusal {
  return error instanceof Refusal && (!code || error.code === code);
}
