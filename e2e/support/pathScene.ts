import { savePath } from '@gym/core/paths/api';
import type { PathInput } from '@gym/core/paths/schemas';
import { getLedger, getStanding, sendCompletions } from '@gym/core/rewards/api';
import type { Completion } from '@gym/core/rewards/completions';
import type { Page } from '@playwright/test';

import type { Api } from './api';

export * from '../../core/test/support/paths';

/** A new studio with one member, and short ways to publish and to check. */
export async function pathScene(api: Api) {
  const admin = await api.newStudio();
  const member = await api.newMember(admin);
  const params = { studioId: admin.studioId };
  return {
    admin,
    member,
    params,
    async save(body: PathInput) {
      const request = { params: { ...params, pathId: body.id }, body };
      return (await api.call(admin, savePath, request)).path;
    },
    send: (completions: Completion[]) =>
      api.call(member, sendCompletions, { params, body: { completions } }),
    paidXp: async () =>
      (await api.call(member, getStanding, { params })).membership.xp,
    /** The XP of each ledger entry, oldest first. */
    async payments() {
      const page = await api.call(member, getLedger, { params, query: {} });
      return page.entries.map(({ xp }) => xp).reverse();
    },
  };
}

/** A stage or gate on the map, as in `entry(page, 'Warm-up, Available')`. */
export function entry(page: Page, titleAndState: string) {
  return page.getByRole('button', { name: new RegExp(`^${titleAndState}`) });
}

export function shownXp(page: Page, xp: number) {
  return page.getByText(`${xp} XP`, { exact: true }).filter({ visible: true });
}
