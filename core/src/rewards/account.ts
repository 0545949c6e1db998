/**
 * The only way to a member's balances. Every function returns a new account
 * and shares what it did not change, so callers find changes by identity.
 */
import type { PathInput } from '../paths/schemas';
import { withReachedStages } from '../paths/status';
import { DAY_MS, dayOf } from '../time/days';
import { type Badge, withEarnedBadges } from './badges';
import type { RewardConfig } from './config';
import type { Amounts, LedgerEntry } from './ledger';
import { levelOf } from './levels';
import type { Standing } from './standing';
import { LATE_DAYS_ACCEPTED, withActiveDay } from './streak';

/** What a studio has laid down, as it stands now. */
export interface Rulebook<P extends PathInput = PathInput> {
  timeZone: string;
  rewardConfig: RewardConfig;
  badges: Badge[];
  /** The published ones, in order. */
  paths: P[];
}

/** A standing, with the ledger entries made since it was loaded. */
export interface Account {
  standing: Standing;
  entries: LedgerEntry[];
}

export type Posting = Omit<LedgerEntry, keyof Amounts> & Partial<Amounts>;

export function withStanding(
  account: Account,
  change: Partial<Standing>
): Account {
  return { ...account, standing: { ...account.standing, ...change } };
}

/** Opens the stages and awards the badges that the standing has earned. */
export function settle(account: Account, rules: Rulebook): Account {
  const opened = withReachedStages(account.standing, rules.paths);
  return { ...account, standing: withEarnedBadges(opened, rules.badges) };
}

/** Changes balances, cut at zero and the heart cap; records what was really moved. */
export function post(
  account: Account,
  rules: Rulebook,
  posting: Posting
): Account {
  const before = account.standing;
  const heartRoom = Math.max(0, rules.rewardConfig.maxHearts - before.hearts);
  const xp = Math.max(0, before.xp + (posting.xp ?? 0));
  const stars = Math.max(0, before.stars + (posting.stars ?? 0));
  const hearts = Math.max(
    0,
    before.hearts + Math.min(posting.hearts ?? 0, heartRoom)
  );
  const entry = {
    ...posting,
    xp: xp - before.xp,
    stars: stars - before.stars,
    hearts: hearts - before.hearts,
  };
  if (entry.xp === 0 && entry.stars === 0 && entry.hearts === 0) return account;

  const posted = {
    standing: { ...before, xp, stars, hearts },
    entries: [...account.entries, entry],
  };
  return levelOf(xp) > levelOf(before.xp) ? settle(posted, rules) : posted;
}

/** Counts the day of a completed stage or a credited class towards the streak. */
export function countActiveDay(
  account: Account,
  rules: Rulebook,
  { at, now }: { at: number; now: number }
): Account {
  if (now - at > LATE_DAYS_ACCEPTED * DAY_MS) return settle(account, rules);

  const { streak, bonuses } = withActiveDay(account.standing.streak, {
    day: dayOf(at, rules.timeZone),
    at,
    bonusPerDay: rules.rewardConfig.streakBonusPerDay,
    bonusCap: rules.rewardConfig.streakBonusCap,
  });
  const paid = bonuses.reduce(
    (sum, bonus) => post(sum, rules, { reason: 'streak', ...bonus }),
    withStanding(account, { streak })
  );
  return settle(paid, rules);
}

/** Pays for a class. `at` is its real start. */
export function creditSession(
  account: Account,
  rules: Rulebook,
  { at, now, label }: { at: number; now: number; label?: string }
): Account {
  const { xpPerSession, starsPerSession, heartsPerSession } =
    rules.rewardConfig;
  const sessionsCredited = account.standing.sessionsCredited + 1;
  const paid = post(withStanding(account, { sessionsCredited }), rules, {
    reason: 'session',
    xp: xpPerSession,
    stars: starsPerSession,
    hearts: heartsPerSession,
    at,
    label,
  });
  return countActiveDay(paid, rules, { at, now });
}

/**
 * Brings a standing up to rules that changed since it was last touched.
 * `replaced` holds the revisions that were published meanwhile: what they made
 * available stays so.
 */
export function catchUp(
  account: Account,
  rules: Rulebook,
  { replaced, now }: { replaced: PathInput[]; now: number }
): Account {
  const standing = withReachedStages(account.standing, replaced);
  const hearts = Math.min(0, rules.rewardConfig.maxHearts - standing.hearts);
  const cut = { reason: 'heartCap', hearts, at: now } as const;
  return settle(post({ ...account, standing }, rules, cut), rules);
}
