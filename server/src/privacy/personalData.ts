import { eq, getTableColumns } from 'drizzle-orm';

import { tokens, users } from '../accounts/tables';
import { badges, earnedBadges } from '../badges/tables';
import { type Db, onlyRow } from '../db/database';
import { movements } from '../library/tables';
import * as rewards from '../rewards/tables';
import { participations, sessions } from '../sessions/tables';
import { purchases, vouchers } from '../shop/tables';
import { socialIdentities } from '../social/tables';
import { memberships, studios } from '../studios/tables';

type Records = Record<string, unknown>;

/** Tables whose rows make sense without a name from elsewhere. */
const PLAIN_TABLES = {
  ledger: rewards.ledgerEntries,
  runs: rewards.runs,
  pathProgress: rewards.pathProgress,
  streak: rewards.streaks,
  repeatDays: rewards.repeatDays,
  purchases,
};

async function recordsOf(db: Db, id: string): Promise<Records> {
  const records: Records = {};
  for (const [name, table] of Object.entries(PLAIN_TABLES)) {
    records[name] = await db
      .select()
      .from(table)
      .where(eq(table.membershipId, id));
  }
  const logs = rewards.exerciseLogs;
  const { title, startsAt } = sessions;
  // Who closed a voucher is about somebody else.
  const { closedBy, ...voucher } = getTableColumns(vouchers);
  return {
    ...records,
    exerciseLogs: await db
      .select({ exercise: movements.name, ...getTableColumns(logs) })
      .from(logs)
      .leftJoin(movements, eq(movements.id, logs.movementId))
      .where(eq(logs.membershipId, id))
      .orderBy(logs.loggedAt),
    badges: await db
      .select({ name: badges.name, earnedAt: earnedBadges.earnedAt })
      .from(earnedBadges)
      .innerJoin(badges, eq(badges.id, earnedBadges.badgeId))
      .where(eq(earnedBadges.membershipId, id)),
    vouchers: await db
      .select(voucher)
      .from(vouchers)
      .where(eq(vouchers.membershipId, id)),
    vouchersHandled: await db
      .select({ status: vouchers.status, closedAt: vouchers.closedAt })
      .from(vouchers)
      .where(eq(closedBy, id)),
    sessions: await db
      .select({ title, startsAt, ...getTableColumns(participations) })
      .from(participations)
      .innerJoin(sessions, eq(sessions.id, participations.sessionId))
      .where(eq(participations.membershipId, id))
      .orderBy(startsAt),
    sessionsLed: await db
      .select({ title, startsAt, status: sessions.status })
      .from(sessions)
      .where(eq(sessions.trainerId, id))
      .orderBy(startsAt),
  };
}

/** Includes the studios that removed the person, since those keep their data. */
export async function personalData(db: Db, userId: string): Promise<Records> {
  const held = await db
    .select({ studio: studios.name, ...getTableColumns(memberships) })
    .from(memberships)
    .innerJoin(studios, eq(studios.id, memberships.studioId))
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.joinedAt);
  const described: Records[] = [];
  for (const membership of held) {
    described.push({ ...membership, ...(await recordsOf(db, membership.id)) });
  }
  return {
    user: onlyRow(await db.select().from(users).where(eq(users.id, userId))),
    signIns: await db
      .select({ lastUsedAt: tokens.lastUsedAt })
      .from(tokens)
      .where(eq(tokens.userId, userId)),
    socialIdentities: await db
      .select()
      .from(socialIdentities)
      .where(eq(socialIdentities.userId, userId)),
    memberships: described,
  };
}
