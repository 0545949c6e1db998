import { randomInt } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { type Db, takeTurn } from '../db/database';
import { studios } from './tables';

// Without 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V, which are misread on a poster.
const ALPHABET = '34679ACDEFGHJKMNPRTWXY';

/** A code that is not taken in its scope, reserved until the transaction ends. */
export async function freeCode(
  tx: Db,
  scope: string,
  countUses: (code: string) => PromiseLike<number>
): Promise<string> {
  for (;;) {
    const code = Array.from({ length: 6 }, () =>
      ALPHABET.charAt(randomInt(ALPHABET.length))
    ).join('');
    await takeTurn(tx, `${scope} code ${code}`);
    if ((await countUses(code)) === 0) return code;
  }
}

export function freeStudioCode(tx: Db): Promise<string> {
  return freeCode(tx, 'studio', (code) =>
    tx.$count(studios, eq(studios.code, code))
  );
}
