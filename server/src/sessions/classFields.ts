import { Refusal } from '@gym/core/api/refusals';
import type { ClassInput } from '@gym/core/sessions/schemas';
import { and, eq, ne } from 'drizzle-orm';

import type { Db } from '../db/database';
import { linkExercises } from '../library/link';
import { bumpRules } from '../rewards/rulebook';
import { memberships } from '../studios/tables';
import type { Actor } from './rows';
import type { closures, series, SessionRow, sessions } from './tables';

export type ClassFields = Pick<SessionRow, keyof ClassInput>;

export const isActiveStaff = and(
  memberships.active,
  ne(memberships.role, 'member')
);

/** Drops what a request left out, so that spreading it overwrites nothing. */
export function onlyGiven<Fields extends object>(
  fields: Fields
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined)
  ) as Partial<Fields>;
}

async function assertCanLead(
  tx: Db,
  studioId: string,
  trainerId: string
): Promise<void> {
  const found = await tx.$count(
    memberships,
    and(
      eq(memberships.id, trainerId),
      eq(memberships.studioId, studioId),
      isActiveStaff
    )
  );
  if (found === 0)
    throw new Refusal(
      'invalid_input',
      'trainerId names no trainer of this studio'
    );
}

async function linkPlan(
  tx: Db,
  actor: Actor,
  plan: NonNullable<ClassInput['plan']>
): Promise<ClassFields['plan']> {
  if (plan.length === 0) return [];
  await bumpRules(tx, actor.studioId);
  // A key would replace the library's video everywhere, which is for admins.
  const allowed =
    actor.role === 'admin'
      ? plan
      : plan.map((entry) => ({ ...entry, videoKey: null }));
  return linkExercises(tx, actor.studioId, allowed);
}

/** The columns for the fields that were sent. Call it before locking sessions. */
export async function changedFields(
  tx: Db,
  actor: Actor,
  { title, durationMin, capacity, trainerId, plan }: Partial<ClassInput>
): Promise<Partial<ClassFields>> {
  if (trainerId) await assertCanLead(tx, actor.studioId, trainerId);
  return onlyGiven({
    title,
    durationMin,
    capacity,
    trainerId,
    plan: plan && (await linkPlan(tx, actor, plan)),
  });
}

export async function newFields(
  tx: Db,
  actor: Actor,
  input: ClassInput
): Promise<ClassFields> {
  const { title, durationMin, trainerId = actor.membershipId } = input;
  const given = await changedFields(tx, actor, { ...input, trainerId });
  return { title, durationMin, trainerId, capacity: null, plan: [], ...given };
}

/** Whether a creation with this id is a retry. Another studio's id is refused. */
export async function isRetry(
  tx: Db,
  table: typeof sessions | typeof series | typeof closures,
  studioId: string,
  id: string
): Promise<boolean> {
  const [row] = await tx
    .select({ studioId: table.studioId })
    .from(table)
    .where(eq(table.id, id));
  if (row && row.studioId !== studioId)
    throw new Refusal('invalid_input', 'this id is taken');
  return row !== undefined;
}
