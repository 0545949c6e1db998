/** The only code that writes balances, ledger, progress, streak and badges. */
import type { Account } from '@gym/core/rewards/account';
import { levelOf } from '@gym/core/rewards/levels';
import { streakDaysOf } from '@gym/core/rewards/streak';
import type { Membership } from '@gym/core/studios/schemas';
import { placeholder, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { statement } from '../db/statement';
import { loadAccount, type LoadedAccount, type Needs } from './loadAccount';
import { type AccountChange, saveAccount } from './saveAccount';

export interface AccountView extends LoadedAccount {
  membership: Membership;
}

type Decide<C> = (current: AccountView, db: Db) => C | Promise<C>;

interface Request {
  membershipId: string;
  now: number;
  needs?: Needs;
}

const lockMembership = statement(
  'lock_membership',
  sql`select from memberships where id = ${placeholder('membershipId')} for no key update`
);

function viewOf(loaded: LoadedAccount, account: Account): AccountView {
  const { id, studioId, role } = loaded.row;
  const { xp, stars, hearts, streak } = account.standing;
  const membership = {
    id,
    studioId,
    role,
    xp,
    level: levelOf(xp),
    stars,
    hearts,
    streakDays: streakDaysOf(streak),
    streakFreezes: streak.freezes.length,
  };
  return { ...loaded, account, membership };
}

async function attempt<C extends AccountChange>(
  db: Db,
  { membershipId, now, needs }: Request,
  decide: Decide<C>
): Promise<(AccountView & C) | undefined> {
  const loaded = await loadAccount(db, membershipId, now, needs);
  const change = await decide(viewOf(loaded, loaded.account), db);
  const saved = await saveAccount(db, loaded, change, now);
  return saved ? { ...change, ...viewOf(loaded, change.account) } : undefined;
}

async function underLock<C extends AccountChange>(
  tx: Db,
  request: Request,
  decide: Decide<C>
): Promise<AccountView & C> {
  await lockMembership(tx, { membershipId: request.membershipId });
  const result = await attempt(tx, request, decide);
  if (!result) throw new Error('The account was changed from within a change');
  return result;
}

/**
 * Changes an account inside the caller's transaction, with the membership
 * locked. Lock several members in the order of their ids.
 */
export function changeAccount(
  tx: Db,
  membershipId: string,
  now: number,
  change: (current: AccountView) => Account | Promise<Account>
): Promise<AccountView> {
  return underLock(tx, { membershipId, now }, async (current) => ({
    account: await change(current),
  }));
}

/**
 * For changes that write nothing else, so that `decide` may run twice: two
 * statements and no transaction, and the lock only after losing a race.
 */
export async function updateAccount<C extends AccountChange>(
  db: Db,
  request: Request,
  decide: Decide<C>
): Promise<AccountView & C> {
  return (
    (await attempt(db, request, decide)) ??
    db.transaction((tx) => underLock(tx, request, decide))
  );
}

/** Writes only if the studio's rules changed since the account was last touched. */
export function readAccount(
  db: Db,
  membershipId: string,
  now: number,
  needs?: Needs
): Promise<AccountView> {
  return updateAccount(db, { membershipId, now, needs }, ({ account }) => ({
    account,
  }));
}
