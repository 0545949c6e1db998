import { type Account, creditSession } from '@gym/core/rewards/account';
import { totalOf } from '@gym/core/rewards/ledger';
import { streakDaysOf } from '@gym/core/rewards/streak';
import {
  movedBetween,
  negated,
  restoreCredit,
  takeBackCredit,
} from '@gym/core/sessions/credit';
import { countsFrom } from '@gym/core/sessions/lifecycle';
import { earnsCredit } from '@gym/core/sessions/presence';
import type { ClassPayout } from '@gym/core/sessions/rewardsApi';

import type { Db } from '../db/database';
import { signalCredit } from '../live/signals';
import { changeAccount } from '../rewards/accountStore';
import { presenceOf } from './participations';
import { timesOfRow } from './rows';
import {
  type ParticipationRow,
  type SessionRow,
  unseenClassRewards,
} from './tables';

function payoutOf(before: Account, after: Account): ClassPayout {
  return {
    rewards: after.entries
      .slice(before.entries.length)
      .map(({ reason, xp, stars, hearts }) => ({ reason, xp, stars, hearts })),
    xpBefore: before.standing.xp,
    streakDays: streakDaysOf(after.standing.streak),
    badgeIds: after.standing.badgeIds.filter(
      (badgeId) => !before.standing.badgeIds.includes(badgeId)
    ),
  };
}

/** Pays, takes back or restores: whichever turns the row's credit round. */
async function toggleCredit(
  tx: Db,
  session: SessionRow,
  row: ParticipationRow,
  now: number
): Promise<ParticipationRow> {
  const { membershipId, sessionId, creditedAt, granted, takenBack } = row;
  const entry = { at: countsFrom(timesOfRow(session)), label: session.title };
  let moved = totalOf([]);

  await changeAccount(tx, membershipId, now, async ({ account, rules }) => {
    let after: Account;
    if (creditedAt && granted) {
      after = takeBackCredit(account, rules, { ...entry, amounts: granted });
    } else if (takenBack) {
      after = restoreCredit(account, rules, { ...entry, amounts: takenBack });
    } else {
      after = creditSession(account, rules, { ...entry, now });
      const payout = payoutOf(account, after);
      await tx
        .insert(unseenClassRewards)
        .values({ sessionId, membershipId, payout });
    }
    moved = movedBetween(account, after);
    return after;
  });

  return {
    ...row,
    creditedAt: creditedAt ? null : new Date(entry.at),
    granted: totalOf(granted ? [granted, moved] : [moved]),
    takenBack: creditedAt ? negated(moved) : null,
  };
}

/**
 * Brings the credit of an ended session in line with presence and marks, and
 * returns the rows to save. Running it again changes nothing.
 */
export async function settleCredit(
  tx: Db,
  session: SessionRow & { endedAt: Date },
  rows: ParticipationRow[],
  now: number
): Promise<ParticipationRow[]> {
  const inLockOrder = [...rows].sort((one, other) =>
    one.membershipId < other.membershipId ? -1 : 1
  );
  const settled: ParticipationRow[] = [];
  const changedIds: string[] = [];
  for (const row of inLockOrder) {
    const earned = earnsCredit(
      presenceOf(row),
      timesOfRow(session),
      session.endedAt.getTime()
    );
    if (earned === (row.creditedAt !== null)) {
      settled.push(row);
    } else {
      settled.push(await toggleCredit(tx, session, row, now));
      changedIds.push(row.membershipId);
    }
  }
  await signalCredit(tx, session.studioId, changedIds);
  return settled;
}
