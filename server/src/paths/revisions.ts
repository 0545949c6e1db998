import type { Exercise, Path, PathInput } from '@gym/core/paths/schemas';
import { and, eq, gt, isNull, or, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { exerciseDescriber } from '../library/link';
import { pathParts, pathRevisions, paths } from './tables';

export const isCurrent = isNull(pathRevisions.replacedIn);
export const isPublished = eq(pathRevisions.published, true);

/** A studio's revisions in the order of its paths, with library details. */
export async function readRevisions(
  db: Db,
  studioId: string,
  ...conditions: (SQL | undefined)[]
): Promise<Path[]> {
  const rows = await db
    .select({
      id: pathRevisions.pathId,
      revision: pathRevisions.revision,
      title: pathRevisions.title,
      published: pathRevisions.published,
      stages: pathRevisions.stages,
    })
    .from(pathRevisions)
    .innerJoin(paths, eq(paths.id, pathRevisions.pathId))
    .where(and(eq(pathRevisions.studioId, studioId), ...conditions))
    .orderBy(paths.position);
  if (rows.length === 0) return [];

  const describe = await exerciseDescriber(
    db,
    studioId,
    rows.flatMap((row) => row.stages.flatMap((stage) => stage.exercises))
  );
  return rows.map((row) => ({
    ...row,
    stages: row.stages.map((stage) => ({
      ...stage,
      exercises: stage.exercises.map(describe),
    })),
  }));
}

export interface RevisionRef {
  pathId: string;
  revision: number;
}

function isRevision(path: Path, { pathId, revision }: RevisionRef): boolean {
  return path.id === pathId && path.revision === revision;
}

/** Looks up the published revisions among `refs` that were live after a member joined. */
export async function revisionFinder(
  db: Db,
  member: { studioId: string; joinedRulesVersion: number },
  current: Path[],
  refs: RevisionRef[]
): Promise<(pathId: string, revision: number) => Path | undefined> {
  const wanted = refs
    .filter((ref) => !current.some((path) => isRevision(path, ref)))
    .map(({ pathId, revision }) =>
      and(
        eq(pathRevisions.pathId, pathId),
        eq(pathRevisions.revision, revision)
      )
    );
  const others =
    wanted.length === 0
      ? []
      : await readRevisions(
          db,
          member.studioId,
          isPublished,
          or(
            isCurrent,
            gt(pathRevisions.replacedIn, member.joinedRulesVersion)
          ),
          or(...wanted)
        );
  const known = [...current, ...others];
  return (pathId, revision) =>
    known.find((path) => isRevision(path, { pathId, revision }));
}

/** The published revisions replaced after `rulesVersion`, without their exercises. */
export function readReplacedOutlines(
  db: Db,
  studioId: string,
  rulesVersion: number
): Promise<PathInput[]> {
  return db
    .select({
      id: pathRevisions.pathId,
      revision: pathRevisions.revision,
      title: pathRevisions.title,
      published: pathRevisions.published,
      stages: sql<PathInput['stages']>`(
        select jsonb_agg(stage || '{"exercises": []}' order by position)
        from jsonb_array_elements(stages) with ordinality as s(stage, position)
      )`,
    })
    .from(pathRevisions)
    .where(
      and(
        eq(pathRevisions.studioId, studioId),
        isPublished,
        gt(pathRevisions.replacedIn, rulesVersion)
      )
    );
}

/** An exercise of any current path of the studio, drafts included. */
export async function findExercise(
  db: Db,
  studioId: string,
  exerciseId: string
): Promise<Exercise | undefined> {
  const owner = db
    .select({ pathId: pathParts.pathId })
    .from(pathParts)
    .where(eq(pathParts.id, exerciseId));
  const [path] = await readRevisions(
    db,
    studioId,
    isCurrent,
    eq(pathRevisions.pathId, owner)
  );
  return path?.stages
    .flatMap((stage) => stage.exercises)
    .find((exercise) => exercise.id === exerciseId);
}
