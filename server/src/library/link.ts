import { randomUUID } from 'node:crypto';

import { Refusal } from '@gym/core/api/refusals';
import { movementKey } from '@gym/core/paths/movements';
import type { Exercise, ExerciseInput } from '@gym/core/paths/schemas';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { videos } from '../media/tables';
import { movements } from './tables';

/** An exercise as it is stored: its video and instructions stay in the library. */
export type LinkedExercise = Omit<ExerciseInput, 'videoKey'> & {
  movementId: string;
};

export async function assertOwnVideos(
  tx: Db,
  studioId: string,
  inputs: { videoKey?: string | null }[]
): Promise<void> {
  const keys = [...new Set(inputs.flatMap((input) => input.videoKey ?? []))];
  if (keys.length === 0) return;
  const own = and(eq(videos.studioId, studioId), inArray(videos.key, keys));
  if ((await tx.$count(videos, own)) < keys.length) {
    throw new Refusal('invalid_input', 'unknown videoKey');
  }
}

/** Finds or creates the library entries of `inputs`; returns how to store each. */
export async function exerciseLinker(
  tx: Db,
  studioId: string,
  inputs: ExerciseInput[]
): Promise<(input: ExerciseInput) => LinkedExercise> {
  await assertOwnVideos(tx, studioId, inputs);

  const wanted = new Map<string, typeof movements.$inferInsert>();
  for (const { name, videoKey } of inputs) {
    const nameKey = movementKey(name);
    const entry = wanted.get(nameKey) ?? { id: randomUUID(), name };
    wanted.set(nameKey, {
      ...entry,
      studioId,
      nameKey,
      ...(videoKey && { videoKey }),
    });
  }
  const rows =
    wanted.size === 0
      ? []
      : await tx
          .insert(movements)
          .values([...wanted.values()])
          .onConflictDoUpdate({
            target: [movements.studioId, movements.nameKey],
            set: {
              videoKey: sql`coalesce(excluded.video_key, ${movements.videoKey})`,
            },
          })
          .returning({ id: movements.id, nameKey: movements.nameKey });
  const ids = new Map(rows.map((row) => [row.nameKey, row.id]));

  return ({ videoKey, ...input }) => ({
    ...input,
    movementId: ids.get(movementKey(input.name)) as string,
  });
}

export async function linkExercises(
  tx: Db,
  studioId: string,
  inputs: ExerciseInput[]
): Promise<LinkedExercise[]> {
  return inputs.map(await exerciseLinker(tx, studioId, inputs));
}

/** Reads the library entries of `linked`; returns how to show each. */
export async function exerciseDescriber(
  db: Db,
  studioId: string,
  linked: LinkedExercise[]
): Promise<(stored: LinkedExercise) => Exercise> {
  const ids = [...new Set(linked.map((stored) => stored.movementId))];
  const rows = await db
    .select()
    .from(movements)
    .where(
      and(
        eq(movements.studioId, studioId),
        sql`${movements.id} = any(${sql.param(ids)}::uuid[])`
      )
    );
  const library = new Map(rows.map((row) => [row.id, row]));

  return (stored) => {
    const entry = library.get(stored.movementId);
    return {
      ...stored,
      name: entry?.renamed ? entry.name : stored.name,
      videoKey: entry?.videoKey ?? null,
      instructions: entry?.instructions ?? null,
      unit: entry?.unit ?? null,
      lowerIsBetter: entry?.lowerIsBetter ?? false,
    };
  };
}

export async function describeExercises(
  db: Db,
  studioId: string,
  linked: LinkedExercise[]
): Promise<Exercise[]> {
  return linked.map(await exerciseDescriber(db, studioId, linked));
}
