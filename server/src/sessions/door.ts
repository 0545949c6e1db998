import { setImmediate as nextTurn } from 'node:timers/promises';

import { Refusal, type RefusalCode } from '@gym/core/api/refusals';

import type { Context } from '../context';
import { joinTogether } from './joining';
import type { Actor } from './rows';

export type Join = (actor: Actor, sessionId: string) => Promise<void>;

interface Group {
  membershipIds: string[];
  refused: Promise<Map<string, RefusalCode>>;
  gathering: boolean;
}

/**
 * A class arrives all at once, and joins have to take turns. So those who come
 * while one transaction runs share the next, and 200 joins cost a few commits.
 */
export function createDoor(ctx: Context): Join {
  const latest = new Map<string, Group>();

  function groupFor(studioId: string, sessionId: string): Group {
    const key = `${studioId} ${sessionId}`;
    const before = latest.get(key);
    if (before?.gathering) return before;

    const admit = async (): Promise<Map<string, RefusalCode>> => {
      await Promise.allSettled([before?.refused]);
      await nextTurn();
      group.gathering = false;
      try {
        return await joinTogether(
          ctx,
          { studioId, sessionId },
          group.membershipIds
        );
      } finally {
        if (latest.get(key) === group) latest.delete(key);
      }
    };
    const group: Group = {
      membershipIds: [],
      gathering: true,
      refused: admit(),
    };
    latest.set(key, group);
    return group;
  }

  return async ({ studioId, membershipId }, sessionId) => {
    const group = groupFor(studioId, sessionId);
    group.membershipIds.push(membershipId);
    const code = (await group.refused).get(membershipId);
    if (code) throw new Refusal(code);
  };
}
