import { lte } from 'drizzle-orm';

import type { Context } from '../context';
import { attempts, signInCodes, tokens } from './tables';
import { TOKEN_IDLE_MS } from './tokens';

export async function runAccountsDue({ db, now }: Context): Promise<void> {
  const present = new Date(now());
  const longAgo = new Date(now() - TOKEN_IDLE_MS);
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, present));
  await db.delete(attempts).where(lte(attempts.expiresAt, present));
  await db.delete(tokens).where(lte(tokens.lastUsedAt, longAgo));
}
