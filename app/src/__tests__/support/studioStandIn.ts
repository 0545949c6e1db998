import { Refusal } from '@gym/core/api/refusals';
import type { Path, Stage } from '@gym/core/paths/schemas';
import { entryStates } from '@gym/core/paths/status';
import {
  getBests,
  getHome,
  getStanding,
  sendCompletions,
} from '@gym/core/rewards/api';
import {
  applyCompletion,
  type Completion,
} from '@gym/core/rewards/completions';
import { DEFAULT_REWARD_CONFIG } from '@gym/core/rewards/config';
import { newStanding, type Standing } from '@gym/core/rewards/standing';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { NO_ACCOUNT, useAccount } from '../../store/account';
import { recordExercise, startRun } from '../../store/trainingActions';
import { syncNow } from '../../store/trainingSync';
import { newId } from '../../utils/newId';
import { MEMBERSHIP, STUDIO, TOKEN } from './account';
import { answer } from './fakeServer';

/** Three exercises, so 80 XP under the default rewards. */
export function stageCalled(
  title: string,
  changes: Partial<Stage> = {}
): Stage {
  const exercises = ['Squat', 'Push-up', 'Lunge'].map((name) => ({
    id: newId(),
    movementId: newId(),
    name,
    mode: 'reps' as const,
    sets: 1,
    reps: 10,
    instructions: null,
    unit: 'kg' as const,
    lowerIsBetter: false,
  }));
  return { id: newId(), kind: 'stage', title, exercises, ...changes };
}

export function pathOf(stages: Stage[], title = 'Foundations'): Path {
  return { id: newId(), revision: 1, title, published: true, stages };
}

/** Answers the training calls by the real rules, for whoever holds a token. */
export function standInForStudio(paths: Path[]) {
  const rules = {
    timeZone: STUDIO.timeZone,
    rewardConfig: DEFAULT_REWARD_CONFIG,
    badges: [],
    paths,
  };
  const studio = {
    standings: { [TOKEN]: newStanding(0) } as Record<string, Standing>,
    batches: [] as Completion[][],
    /** Thrown at every call while it is set. */
    failure: undefined as Error | undefined,
  };

  function ownPart({ token = '' }: { token?: string }) {
    if (studio.failure) throw studio.failure;
    const standing = studio.standings[token];
    if (!standing) throw new Refusal('unauthenticated');
    const serverTime = new Date().toISOString();
    return {
      membership: MEMBERSHIP,
      standing,
      openRuns: [],
      rulesVersion: 1,
      serverTime,
    };
  }

  answer(getStanding, ownPart);
  answer(getBests, { bests: [] });
  answer(getHome, (request) => {
    const own = ownPart(request);
    const withStatus = paths.map((path) => ({
      ...path,
      stages: entryStates(path, own.standing).map(({ stage, status }) => ({
        ...stage,
        status,
      })),
    }));
    return { ...own, ...rules, studio: STUDIO, paths: withStatus };
  });
  answer(sendCompletions, (request) => {
    let { standing } = ownPart(request);
    const completions: Completion[] = request.body.completions;
    const results = completions.map((work) => {
      const verdict = applyCompletion({ standing, entries: [] }, work, {
        rules,
        now: Date.now(),
        findRevision: (pathId) => paths.find(({ id }) => id === pathId),
      });
      if (!verdict.refusal) standing = verdict.account.standing;
      const status = verdict.refusal
        ? ('refused' as const)
        : ('applied' as const);
      return { id: work.id, status, code: verdict.refusal, rewards: [] };
    });
    studio.batches.push(completions);
    studio.standings[request.token!] = standing;
    return { results, membership: MEMBERSHIP };
  });
  return studio;
}

/** Finishes the entry at `index` as the player does. */
export async function play(path: Path, index: number) {
  const run = await startRun(path.id, path.stages[index]!.id);
  for (const exerciseId of run.exerciseIds)
    await recordExercise(run, exerciseId);
  return run;
}

/** A phone with nothing stored and nobody signed in. */
export async function resetPhone() {
  useAccount.setState(NO_ACCOUNT);
  await syncNow();
  await AsyncStorage.clear();
}
