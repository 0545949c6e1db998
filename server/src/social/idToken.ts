import { email } from '@gym/core/accounts/schemas';
import { Refusal } from '@gym/core/api/refusals';
import { errors, jwtVerify } from 'jose';
import * as z from 'zod';

import { HOUR_MS, spendAttempt } from '../accounts/attempts';
import type { Context } from '../context';
import { type Discovered, providerDown } from './discovery';

const MAX_AGE_MS = HOUR_MS;
const CLOCK_SKEW_SEC = 30;

export interface Identity {
  issuer: string;
  subject: string;
  /** Null unless the provider vouches that it is this person's. */
  email: string | null;
}

const vouched = z.object({
  // ASCII before lower-casing, which would turn a Kelvin sign into a "k".
  email: z
    .string()
    .regex(/^[!-~]+$/)
    .pipe(email),
  // Apple, for one, sends it as a string.
  email_verified: z.literal([true, 'true']),
});

const refused = (): Refusal =>
  new Refusal('invalid_code', 'the ID token does not hold');

/** The bare JOSEError is jose's for a key set that did not arrive. */
function isTokensFault(error: unknown): boolean {
  return (
    error instanceof errors.JOSEError &&
    ![errors.JOSEError, errors.JWKSTimeout, errors.JWKSInvalid].some(
      ({ code }) => code === error.code
    )
  );
}

/** Checks an ID token and uses it up. */
export async function redeemIdToken(
  ctx: Context,
  { issuer, clientId, keys }: Discovered & { clientId: string },
  { token, nonce }: { token: string; nonce: string }
): Promise<Identity> {
  const { payload } = await jwtVerify(token, keys, {
    issuer,
    audience: clientId,
    requiredClaims: ['exp'],
    maxTokenAge: MAX_AGE_MS / 1000,
    clockTolerance: CLOCK_SKEW_SEC,
    currentDate: new Date(ctx.now()),
  }).catch((error: unknown) => {
    throw isTokensFault(error) ? refused() : providerDown(ctx, error);
  });

  const { data: claims } = z
    .object({
      sub: z.string().regex(/^[ -~]{1,255}$/),
      nonce: z.literal(nonce),
      azp: z.literal(clientId).optional(),
    })
    .safeParse(payload);
  if (!claims) throw refused();

  // The nonce can be read from the token, so it stops no replay by itself.
  const key = `id token ${JSON.stringify(payload)}`;
  await spendAttempt(ctx, [{ key, max: 1, windowMs: 2 * MAX_AGE_MS }]).catch(
    (error: unknown) => {
      throw error instanceof Refusal ? refused() : error;
    }
  );
  return {
    issuer,
    subject: claims.sub,
    email: vouched.safeParse(payload).data?.email ?? null,
  };
}
