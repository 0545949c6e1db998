import {
  type Account,
  post,
  type Rulebook,
  settle,
  withStanding,
} from '../rewards/account';
import { type Amounts, totalOf } from '../rewards/ledger';

interface Correction {
  /** The session's real start. */
  at: number;
  label: string;
  amounts: Amounts;
}

/** What the ledger really moved between two states of one account. */
export function movedBetween(before: Account, after: Account): Amounts {
  return totalOf(
    after.entries
      .slice(before.entries.length)
      .filter(({ reason }) => reason !== 'streak')
  );
}

export function negated({ xp, stars, hearts }: Amounts): Amounts {
  return { xp: 0 - xp, stars: 0 - stars, hearts: 0 - hearts };
}

function withSessionCount(account: Account, step: number): Account {
  const sessionsCredited = account.standing.sessionsCredited + step;
  return withStanding(account, { sessionsCredited });
}

/** Down to zero at most. The streak day and its bonus stay. */
export function takeBackCredit(
  account: Account,
  rules: Rulebook,
  { amounts, ...entry }: Correction
): Account {
  return post(withSessionCount(account, -1), rules, {
    reason: 'sessionReversal',
    ...entry,
    ...negated(amounts),
  });
}

/** Gives back what was taken, whatever the settings have become since. */
export function restoreCredit(
  account: Account,
  rules: Rulebook,
  { amounts, ...entry }: Correction
): Account {
  const posting = { reason: 'session', ...entry, ...amounts } as const;
  return settle(post(withSessionCount(account, 1), rules, posting), rules);
}
