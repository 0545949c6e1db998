/** Each action is stored before it resolves, and none waits for the network. */
import { Refusal } from '@gym/core/api/refusals';
import type { OpenRun } from '@gym/core/rewards/api';
import type { Measure } from '@gym/core/rewards/bests';
import { withoutNotice } from '@gym/core/sync/exchange';
import {
  type Change,
  type Deed,
  type Outcome,
  withRunStarted,
  withWorkRecorded,
} from '@gym/core/sync/record';
import type { Snapshot } from '@gym/core/sync/stored';

import { isOnline } from '../services/api/connection';
import { serverNow } from '../services/api/serverClock';
import { changeState } from '../services/training/shelf';
import { newId } from '../utils/newId';
import { currentStudio } from './account';
import { syncSoon } from './trainingSync';

async function change<Result>(
  apply: (snapshot: Snapshot, now: number) => Change<Result>
): Promise<Result> {
  const owner = currentStudio();
  if (!owner) throw new Refusal('unauthenticated');
  return changeState(owner, (snapshot) => apply(snapshot, serverNow()));
}

async function record(deed: Omit<Deed, 'id'>): Promise<Outcome> {
  const outcome = await change((snapshot, now) =>
    withWorkRecorded(snapshot, { ...deed, id: newId() }, now)
  );
  if (isOnline()) syncSoon();
  return outcome;
}

/** Resumes the stage's open run, or begins one. */
export function startRun(pathId: string, stageId: string): Promise<OpenRun> {
  return change((snapshot, now) =>
    withRunStarted(snapshot, { runId: newId(), pathId, stageId }, now)
  );
}

export function recordExercise(
  run: OpenRun,
  exerciseId: string,
  measure: Measure | null = null,
  at = serverNow()
): Promise<Outcome> {
  return record({ run, exerciseId, measure, at });
}

/** Works after the run has ended too. Null clears the value. */
export function correctValue(
  run: OpenRun,
  exerciseId: string,
  measure: Measure | null
): Promise<Outcome> {
  return recordExercise(run, exerciseId, measure);
}

/** For an open gate that has no exercises. */
export async function passGate(
  pathId: string,
  stageId: string
): Promise<Outcome> {
  const run = await startRun(pathId, stageId);
  return record({ run, exerciseId: null, measure: null, at: serverNow() });
}

export function dismissNotice(runId: string): Promise<undefined> {
  return change(({ state }) => ({
    state: withoutNotice(state, runId),
    result: undefined,
  }));
}
