import type { ReplyOf } from '@gym/core/api/endpoint';
import { entryStates } from '@gym/core/paths/status';
import type { getHome, getStanding, OpenRun } from '@gym/core/rewards/api';
import { toIso } from '@gym/core/time/days';

import { withRetiredBadges } from '../badges/retired';
import type { Db } from '../db/database';
import { revisionFinder } from '../paths/revisions';
import { type AccountView, readAccount } from './accountStore';

async function openRunsOf(
  db: Db,
  { row, rules, account }: AccountView
): Promise<OpenRun[]> {
  const runs = Object.values(account.standing.runs).sort(
    (a, b) => b.lastAt - a.lastAt
  );
  const findRevision = await revisionFinder(db, row, rules.paths, runs);
  return runs.flatMap((run) => {
    const path = findRevision(run.pathId, run.revision);
    const stage = path?.stages.find(({ id }) => id === run.stageId);
    if (!path || !stage) return [];
    const { title: stageTitle, exercises } = stage;
    return { ...run, pathTitle: path.title, stageTitle, exercises };
  });
}

async function readOwnPart(
  db: Db,
  membershipId: string,
  now: number
): Promise<[ReplyOf<typeof getStanding>, AccountView]> {
  const view = await readAccount(db, membershipId, now, { openRuns: true });
  const own = {
    membership: view.membership,
    standing: view.account.standing,
    openRuns: await openRunsOf(db, view),
    rulesVersion: view.rules.version,
    serverTime: toIso(now),
  };
  return [own, view];
}

export async function readStanding(
  db: Db,
  membershipId: string,
  now: number
): Promise<ReplyOf<typeof getStanding>> {
  const [own] = await readOwnPart(db, membershipId, now);
  return own;
}

export async function readHome(
  db: Db,
  membershipId: string,
  now: number
): Promise<ReplyOf<typeof getHome>> {
  const [own, { rules }] = await readOwnPart(db, membershipId, now);
  const paths = rules.paths.map((path) => ({
    ...path,
    stages: entryStates(path, own.standing).map(({ stage, status }) => ({
      ...stage,
      status,
    })),
  }));
  const { studio, rewardConfig } = rules;
  const badges = await withRetiredBadges(
    db,
    rules.badges,
    own.standing.badgeIds
  );
  return { ...own, studio, rewardConfig, badges, paths };
}
