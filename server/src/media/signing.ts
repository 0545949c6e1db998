import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

import { streamVideo } from '@gym/core/media/api';

import type { Context } from '../context';
import { type Db, onlyRow } from '../db/database';
import { signingKeys } from './tables';

/**
 * An address lasts one to two windows and stays the same within one, so that a
 * player that is handed it again does not start over.
 */
const WINDOW_MS = 30 * 60_000;

const secrets = new WeakMap<Db, string>();

/** Made by the first process that asks, and read once by each. */
export async function signingSecret(db: Db): Promise<string> {
  const known = secrets.get(db);
  if (known) return known;
  const purpose = 'videos';
  const { secret } = onlyRow(
    await db
      .insert(signingKeys)
      .values({ purpose, secret: randomBytes(32).toString('base64url') })
      .onConflictDoUpdate({ target: signingKeys.purpose, set: { purpose } })
      .returning()
  );
  secrets.set(db, secret);
  return secret;
}

async function sign(db: Db, key: string, expires: string): Promise<string> {
  return createHmac('sha256', await signingSecret(db))
    .update(`${key} ${expires}`)
    .digest('base64url');
}

/** Whoever has the address can watch: the caller decides who gets it. */
export async function signedVideoUrl(
  ctx: Context,
  publicUrl: string,
  key: string
): Promise<{ url: string; expiresAt: string }> {
  const endsAt = (Math.floor(ctx.now() / WINDOW_MS) + 2) * WINDOW_MS;
  const expires = String(endsAt);
  const signature = await sign(ctx.db, key, expires);
  const query = new URLSearchParams({ expires, signature });
  return {
    url: `${publicUrl}${streamVideo.path.replace(':key', key)}?${query}`,
    expiresAt: new Date(endsAt).toISOString(),
  };
}

export async function isValidSignature(
  ctx: Context,
  key: string,
  { expires, signature }: { expires: string; signature: string }
): Promise<boolean> {
  const expected = Buffer.from(await sign(ctx.db, key, expires));
  const given = Buffer.from(signature);
  return (
    given.length === expected.length &&
    timingSafeEqual(given, expected) &&
    ctx.now() < Number(expires)
  );
}
