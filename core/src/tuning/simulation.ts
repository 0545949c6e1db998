/** A new member who keeps a habit and spends nothing, paid by the real rules. */
import type { PathInput, StageInput } from '../paths/schemas';
import { entryStates } from '../paths/status';
import {
  type Account,
  creditSession,
  type Rulebook,
  settle,
} from '../rewards/account';
import { playThrough } from '../rewards/playThrough';
import { newStanding, type Standing } from '../rewards/standing';
import { addDays, instantOn } from '../time/days';

export const FORECAST_WEEKS = 12;
export const FREQUENCIES = ['once', 'threeTimes', 'fiveTimes'] as const;
export const ACTIVITIES = ['stages', 'mixed', 'classes'] as const;

export interface Habit {
  frequency: (typeof FREQUENCIES)[number];
  activity: (typeof ACTIVITIES)[number];
}

/** Days after Monday. */
const TRAINING_DAYS = {
  once: [0],
  threeTimes: [0, 2, 4],
  fiveTimes: [0, 1, 2, 3, 4],
};
// Any Monday gives the same result.
const FIRST_MONDAY = '2027-01-11';

interface Entry {
  path: PathInput;
  stage: StageInput;
}

export interface Visit {
  /** Counts from 1. */
  week: number;
  at: number;
  isClass: boolean;
  /** A stage, and the gates without exercises that were passed on the way. */
  played: Entry[];
  standing: Standing;
}

function nextEntry({ paths }: Rulebook, standing: Standing): Entry | undefined {
  for (const path of paths) {
    const state = entryStates(path, standing).find(
      ({ status }) => status === 'available'
    );
    if (state) return { path, stage: state.stage };
  }
  return undefined;
}

/** Trains the next new stage, or repeats the latest when none is open. */
function train(
  start: Account,
  rules: Rulebook,
  { at, latest }: { at: number; latest?: Entry }
): { account: Account; played: Entry[] } {
  const played: Entry[] = [];
  let account = start;
  for (;;) {
    const entry = nextEntry(rules, account.standing) ?? latest;
    if (!entry) return { account, played };
    const runId = `${at}-${played.length}`;
    const after = playThrough(account, rules, { ...entry, runId, at });
    if (after === account) return { account, played };
    account = after;
    played.push(entry);
    if (entry.stage.exercises.length > 0) return { account, played };
  }
}

export function simulate(
  rules: Rulebook,
  { frequency, activity }: Habit
): Visit[] {
  const eveningOf = (day: number): number =>
    instantOn(addDays(FIRST_MONDAY, day), '18:00', rules.timeZone);
  const visits: Visit[] = [];
  let account = settle(
    { standing: newStanding(eveningOf(0)), entries: [] },
    rules
  );
  let latest: Entry | undefined;

  for (let week = 1; week <= FORECAST_WEEKS; week += 1) {
    for (const weekday of TRAINING_DAYS[frequency]) {
      const at = eveningOf((week - 1) * 7 + weekday);
      const isClass =
        activity === 'classes' ||
        (activity === 'mixed' && visits.length % 2 === 1);
      const done = isClass
        ? {
            account: creditSession(account, rules, { at, now: at }),
            played: [],
          }
        : train(account, rules, { at, latest });
      const { played } = done;
      account = { standing: done.account.standing, entries: [] };
      latest = played.find(({ stage }) => stage.exercises.length > 0) ?? latest;
      visits.push({ week, at, isClass, played, standing: account.standing });
    }
  }
  return visits;
}
