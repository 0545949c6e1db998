import { LIMITS } from '@gym/core/api/limits';
import { Refusal } from '@gym/core/api/refusals';
import { partIdsOf, type Path, type PathInput } from '@gym/core/paths/schemas';
import { gatesAboveHeartCap } from '@gym/core/shop/offers';
import { and, eq, ne, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { exerciseLinker } from '../library/link';
import { bumpRules } from '../rewards/rulebook';
import { isCurrent, readRevisions } from './revisions';
import { pathParts, pathRevisions, paths } from './tables';

function isLive(studioId: string): ReturnType<typeof and> {
  return and(eq(paths.studioId, studioId), eq(paths.deleted, false));
}

async function takeNextRevision(
  tx: Db,
  studio: { id: string; rulesVersion: number },
  input: PathInput
): Promise<number> {
  const revision = input.revision + 1;
  const [existing] = await tx
    .select()
    .from(paths)
    .where(eq(paths.id, input.id));
  if (existing && existing.studioId !== studio.id) {
    throw new Refusal('not_found');
  }
  if (existing?.deleted || (existing?.revision ?? 0) !== input.revision) {
    throw new Refusal('stale_revision');
  }

  if (existing) {
    await tx.update(paths).set({ revision }).where(eq(paths.id, input.id));
  } else if (
    (await tx.$count(paths, isLive(studio.id))) >= LIMITS.pathsPerStudio
  ) {
    throw new Refusal('limit_reached', 'too many paths');
  } else {
    // The version only rises, so a new path comes last.
    const position = studio.rulesVersion;
    await tx
      .insert(paths)
      .values({ id: input.id, studioId: studio.id, position, revision });
  }
  return revision;
}

async function claimPartIds(tx: Db, input: PathInput): Promise<void> {
  const ids = sql`${sql.param(partIdsOf(input))}::uuid[]`;
  await tx
    .insert(pathParts)
    .select(sql`select unnest(${ids}), ${input.id}::uuid`)
    .onConflictDoNothing();
  const foreign = and(
    sql`${pathParts.id} = any(${ids})`,
    ne(pathParts.pathId, input.id)
  );
  if ((await tx.$count(pathParts, foreign)) > 0) {
    throw new Refusal('invalid_input', 'an id belongs to another path');
  }
}

async function retireRevision(
  tx: Db,
  pathId: string,
  replacedIn: number
): Promise<void> {
  const current = and(eq(pathRevisions.pathId, pathId), isCurrent);
  // No member can name a draft, so a replaced one need not be kept.
  await tx
    .delete(pathRevisions)
    .where(and(current, eq(pathRevisions.published, false)));
  await tx.update(pathRevisions).set({ replacedIn }).where(current);
}

export function writePath(
  db: Db,
  studioId: string,
  input: PathInput
): Promise<Path> {
  return db.transaction(async (tx) => {
    const studio = await bumpRules(tx, studioId);
    const revision = await takeNextRevision(tx, studio, input);
    const { maxHearts } = studio.rewardConfig;
    if (gatesAboveHeartCap(input.stages, maxHearts).length > 0) {
      throw new Refusal('heart_price_too_high');
    }
    await claimPartIds(tx, input);
    await retireRevision(tx, input.id, studio.rulesVersion);

    const exercises = input.stages.flatMap((stage) => stage.exercises);
    const link = await exerciseLinker(tx, studioId, exercises);
    await tx.insert(pathRevisions).values({
      pathId: input.id,
      revision,
      studioId,
      title: input.title,
      published: input.published,
      stages: input.stages.map((stage) => ({
        ...stage,
        exercises: stage.exercises.map(link),
      })),
    });
    const saved = eq(pathRevisions.pathId, input.id);
    return (await readRevisions(tx, studioId, saved, isCurrent))[0] as Path;
  });
}

export function removePath(
  db: Db,
  studioId: string,
  pathId: string
): Promise<void> {
  return db.transaction(async (tx) => {
    const studio = await bumpRules(tx, studioId);
    const [removed] = await tx
      .update(paths)
      .set({ deleted: true })
      .where(and(eq(paths.id, pathId), isLive(studioId)))
      .returning({ id: paths.id });
    if (!removed) throw new Refusal('not_found');
    await retireRevision(tx, pathId, studio.rulesVersion);
  });
}
