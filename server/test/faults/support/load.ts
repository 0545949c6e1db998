import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect } from 'vitest';

import {
  anExercise,
  aPath,
  aRun,
  aStage,
} from '../../../../core/test/support/paths';
import { cleanUp } from '../../support/cleanup';
import type { Studio } from './client';

const MEMBERS = 8;
const SAVINGS = 200;

/**
 * Members who train and buy without pause. Like the app, they repeat a call
 * until it is acknowledged and never after, so a lost write leaves a balance
 * too low and a doubled one leaves it too high.
 */
export async function startLoad({ admin, url, path, join }: Studio) {
  const shopItemId = randomUUID();
  await admin.ok('PUT', `${url}/shop/${shopItemId}`, {
    kind: 'perk',
    title: 'Shake',
    priceStars: 1,
    priceHearts: 0,
    active: true,
  });
  // One call that finishes all of this path earns a member their savings.
  const ladder = aPath(
    Array.from({ length: SAVINGS }, () => aStage({ exercises: [anExercise()] }))
  );
  const saved = await admin.ok('PUT', `${url}/paths/${ladder.id}`, ladder);

  let acknowledged = 0;
  let finishing = false;
  let abandoned = false;
  const refusals: unknown[] = [];
  cleanUp(() => (finishing = abandoned = true));

  async function insist(member, route: string, body: object) {
    while (!abandoned) {
      const reply = await member.call('POST', route, body).catch(() => null);
      if (reply?.status === 200) return void acknowledged++;
      if (reply && reply.status !== 503) return void refusals.push(reply);
      await sleep(50);
    }
  }

  async function work(member) {
    const due = { xp: 60 * SAVINGS, stars: SAVINGS };
    for (let run = 0; run === 0 || !finishing; run++) {
      const completions = aRun(path, 0, Date.now());
      await insist(member, `${url}/completions`, { completions });
      due.xp += run === 0 ? 80 : 40;
      due.stars += run === 0 ? 1 : 0;
      // One star is kept back, so that a doubled purchase would still show.
      if (due.stars === 1) continue;
      const id = randomUUID();
      const purchase = { id, shopItemId, currency: 'stars', price: 1 };
      await insist(member, `${url}/purchases`, purchase);
      due.stars -= 1;
    }
    return { member, due };
  }

  async function ledgerOf(member, query = '') {
    const { entries, nextCursor } = await member.ok(
      'GET',
      `${url}/ledger${query}`
    );
    if (nextCursor === null) return entries;
    return [...entries, ...(await ledgerOf(member, `?cursor=${nextCursor}`))];
  }

  const members = await Promise.all(
    Array.from({ length: MEMBERS }, () => join())
  );
  for (const member of members) {
    await member.ok('POST', `${url}/completions`, {
      completions: ladder.stages.flatMap((_, n) =>
        aRun(saved.path, n, Date.now())
      ),
    });
  }
  const workers = members.map(work);

  return {
    /** Waits until more writes have been acknowledged. */
    async progress(writes = 30) {
      const goal = acknowledged + writes;
      await expect
        .poll(() => acknowledged, { timeout: 60_000, interval: 7 })
        .toBeGreaterThanOrEqual(goal);
    },
    async finishAndCheck() {
      finishing = true;
      const results = await Promise.all(workers);
      expect(refusals).toEqual([]);
      for (const { member, due } of results) {
        const ledger = await ledgerOf(member);
        // Midnight may pass during the test.
        const days = ledger.filter(({ reason }) => reason === 'streak').length;
        const balances = { ...due, xp: due.xp + (days === 2 ? 5 + 10 : 5) };
        const { membership } = await member.ok('GET', `${url}/home`);
        expect(membership).toMatchObject(balances);
        for (const [name, amount] of Object.entries(balances)) {
          expect(ledger.reduce((sum, entry) => sum + entry[name], 0)).toBe(
            amount
          );
        }
      }
    },
  };
}
