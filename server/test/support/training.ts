import { savePath } from '@gym/core/paths/api';
import type { PathInput } from '@gym/core/paths/schemas';
import { getHome, getLedger, sendCompletions } from '@gym/core/rewards/api';
import type { Completion } from '@gym/core/rewards/completions';

import { aPath, aRun } from '../../../core/test/support/paths';
import type { Member, TestServer, TestStudio } from './server';

export * from '../../../core/test/support/paths';

/** Short ways to publish, train and look, as the studio's member by default. */
export function trainingIn(server: TestServer, studio: TestStudio) {
  const { params } = studio;

  const send = (completions: Completion[], who: Member = studio.member) =>
    server.api(who, sendCompletions, { params, body: { completions } });
  const home = (who: Member = studio.member) =>
    server.api(who, getHome, { params });

  return {
    send,
    home,
    async save(body: PathInput = aPath()) {
      const request = { params: { ...params, pathId: body.id }, body };
      return (await server.api(studio.admin, savePath, request)).path;
    },
    /** Finishes the entry at `index`, now. */
    play: (path: PathInput, index: number, who?: Member) =>
      send(aRun(path, index, server.clock.now()), who),
    async statuses(who?: Member) {
      return (await home(who)).paths.flatMap((path) =>
        path.stages.map((stage) => stage.status)
      );
    },
    /** All pages, oldest first. */
    async ledger(who: Member = studio.member) {
      const entries = [];
      let cursor: string | undefined;
      do {
        const page = await server.api(who, getLedger, {
          params,
          query: cursor ? { cursor } : {},
        });
        entries.push(...page.entries);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return entries.reverse();
    },
  };
}
