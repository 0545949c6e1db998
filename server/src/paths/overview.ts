import { Refusal } from '@gym/core/api/refusals';
import type { EntryReach, PathSummary } from '@gym/core/builder/api';
import type { Path, StageInput } from '@gym/core/paths/schemas';
import { and, count, eq, exists, isNull, or, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { bumpRules } from '../rewards/rulebook';
import { pathProgress, runs } from '../rewards/tables';
import { memberships } from '../studios/tables';
import { isCurrent, readRevisions } from './revisions';
import { pathRevisions, paths } from './tables';

const ofActiveMember = and(
  eq(memberships.id, pathProgress.membershipId),
  eq(memberships.active, true)
);

/** Everyone has the first stage available, so only real work puts a person on a path. */
async function countPeopleByPath(
  db: Db,
  studioId: string
): Promise<Map<string, number>> {
  const hasFinishedOne = sql`jsonb_path_exists(${pathProgress.stages}, '$.* ? (@ == "completed")')`;
  const openRun = db
    .select({ id: runs.id })
    .from(runs)
    .where(
      and(
        eq(runs.membershipId, pathProgress.membershipId),
        isNull(runs.completedAt),
        eq(runs.pathId, pathProgress.pathId)
      )
    );
  const rows = await db
    .select({ pathId: pathProgress.pathId, people: count() })
    .from(pathProgress)
    .innerJoin(memberships, ofActiveMember)
    .where(
      and(
        eq(memberships.studioId, studioId),
        or(hasFinishedOne, exists(openRun))
      )
    )
    .groupBy(pathProgress.pathId);
  return new Map(rows.map((row) => [row.pathId, row.people]));
}

function countOfKind(kind: StageInput['kind']): SQL<number> {
  return sql`(
    select count(*) from jsonb_array_elements(${pathRevisions.stages}) as entry
    where entry ->> 'kind' = ${kind}
  )`.mapWith(Number);
}

export async function summarisePaths(
  db: Db,
  studioId: string
): Promise<PathSummary[]> {
  const rows = await db
    .select({
      id: pathRevisions.pathId,
      revision: pathRevisions.revision,
      title: pathRevisions.title,
      published: pathRevisions.published,
      stageCount: countOfKind('stage'),
      gateCount: countOfKind('gate'),
    })
    .from(pathRevisions)
    .innerJoin(paths, eq(paths.id, pathRevisions.pathId))
    .where(and(eq(pathRevisions.studioId, studioId), isCurrent))
    .orderBy(paths.position);
  const people = await countPeopleByPath(db, studioId);
  return rows.map((row) => ({ ...row, memberCount: people.get(row.id) ?? 0 }));
}

export async function readPath(
  db: Db,
  studioId: string,
  pathId: string
): Promise<Path> {
  const [path] = await readRevisions(
    db,
    studioId,
    isCurrent,
    eq(pathRevisions.pathId, pathId)
  );
  if (!path) throw new Refusal('not_found');
  return path;
}

export async function readReach(
  db: Db,
  studioId: string,
  pathId: string
): Promise<{ title: string; entries: EntryReach[] }> {
  const path = await readPath(db, studioId, pathId);
  const rows = await db
    .select({
      id: sql<string>`entry.key`,
      reached: count(),
      finished: sql`count(*) filter (where entry.value = 'completed')`.mapWith(
        Number
      ),
    })
    .from(pathProgress)
    .innerJoin(memberships, ofActiveMember)
    .crossJoinLateral(sql`jsonb_each_text(${pathProgress.stages}) as entry`)
    .where(eq(pathProgress.pathId, pathId))
    .groupBy(sql`entry.key`);
  const counts = new Map(rows.map((row) => [row.id, row]));
  const entries = path.stages.map(({ id, kind, title }) => ({
    id,
    kind,
    title,
    reached: 0,
    finished: 0,
    ...counts.get(id),
  }));
  return { title: path.title, entries };
}

/** Ids of paths deleted meanwhile are ignored, so two admins cannot block each other. */
export function putPathsInOrder(
  db: Db,
  studioId: string,
  pathIds: string[]
): Promise<void> {
  return db.transaction(async (tx) => {
    await bumpRules(tx, studioId);
    // A new path's position is the rules version, which is above every rank.
    await tx.execute(sql`
      update paths set position = ranked.rank
      from (
        select id, row_number() over (
          order by array_position(${sql.param(pathIds)}::uuid[], id), position
        ) as rank
        from paths where studio_id = ${studioId} and not deleted
      ) as ranked
      where paths.id = ranked.id
    `);
  });
}
