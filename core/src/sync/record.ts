/** What the member does, as changes to the phone's state. */
import { LIMITS } from '../api/limits';
import { Refusal } from '../api/refusals';
import { entryStates } from '../paths/status';
import type { OpenRun } from '../rewards/api';
import type { Badge } from '../rewards/badges';
import { type Measure, measureOf } from '../rewards/bests';
import { applyCompletion, type Completion } from '../rewards/completions';
import type { Reward } from '../rewards/ledger';
import { isRunOpen, type Standing } from '../rewards/standing';
import { toIso } from '../time/days';
import { bestOf, logKey, type NewBest, newBestOf } from './bests';
import { judgeOf, predict, stillStarted, type Training } from './predict';
import { openRunOf } from './runs';
import type { PhoneState, QueueItem, Snapshot } from './stored';

const LOGS_KEPT = 2 * LIMITS.exercisesPerStage;

export interface Change<Result> {
  state: PhoneState;
  result: Result;
}

export interface Outcome {
  rewards: Reward[];
  before: Standing;
  after: Standing;
  badges: Badge[];
  best: NewBest | null;
  runFinished: boolean;
}

function trainingOf(snapshot: Snapshot, now: number): Training {
  const training = predict(snapshot, now);
  if (!training) throw new Refusal('not_found');
  return training;
}

/** Resumes the stage's open run, or begins one as `runId`. */
export function withRunStarted(
  snapshot: Snapshot,
  start: { runId: string; pathId: string; stageId: string },
  now: number
): Change<OpenRun> {
  const { state } = snapshot;
  const { runId, pathId, stageId } = start;
  const training = trainingOf(snapshot, now);
  const open = openRunOf(training, pathId, stageId);
  if (open) return { state, result: open };

  const path = training.rules.paths.find(({ id }) => id === pathId);
  const entry =
    path &&
    entryStates(path, training.standing).find(
      ({ stage }) => stage.id === stageId
    );
  if (!entry) throw new Refusal('not_found');
  if (entry.status === 'locked') throw new Refusal('stage_locked');

  const { title, exercises } = entry.stage;
  const run = {
    id: runId,
    pathId,
    revision: path.revision,
    stageId,
    exerciseIds: exercises.map(({ id }) => id),
    completedExerciseIds: [],
    lastAt: now,
    pathTitle: path.title,
    stageTitle: title,
    exercises,
  };
  const started = [...stillStarted(state.started, now), run];
  return { state: { ...state, started }, result: run };
}

export interface Deed {
  /** Of the completion. */
  id: string;
  run: OpenRun;
  /** Null passes a gate that has no exercises. */
  exerciseId: string | null;
  measure: Measure | null;
  at: number;
}

/** Work that the phone would refuse is queued all the same: the server decides. */
function outcomeOf(
  snapshot: Snapshot,
  { standing: before, rules }: Training,
  { work, corrects }: QueueItem,
  now: number
): Omit<Outcome, 'best'> {
  const account = { standing: before, entries: [] };
  const verdict = corrects
    ? { account }
    : applyCompletion(account, work, judgeOf(snapshot, rules, now));
  const { standing: after, entries } =
    'account' in verdict ? verdict.account : account;
  // The server's standing holds open runs only.
  const run = after.runs[work.runId];
  return {
    rewards: entries.map(({ at, label, ...reward }) => reward),
    before,
    after,
    badges: rules.badges.filter(
      ({ id }) => after.badgeIds.includes(id) && !before.badgeIds.includes(id)
    ),
    runFinished: run ? !isRunOpen(run) : 'account' in verdict,
  };
}

/** Queues a finished exercise. A second time in one run, it corrects the value. */
export function withWorkRecorded(
  snapshot: Snapshot,
  deed: Deed,
  now: number
): Change<Outcome> {
  const { state } = snapshot;
  const { id, run, exerciseId } = deed;
  const training = trainingOf(snapshot, now);
  const exercise = run.exercises.find((each) => each.id === exerciseId);
  const measure = deed.measure && measureOf(deed.measure, null);
  const key = logKey({ runId: run.id, exerciseId });
  const earlier = state.logs.find((log) => logKey(log) === key);
  const isDone = run.completedExerciseIds.some((done) => done === exerciseId);

  const work: Completion = {
    id,
    runId: run.id,
    pathId: run.pathId,
    revision: run.revision,
    stageId: run.stageId,
    exerciseId,
    completedAt: earlier?.completedAt ?? toIso(deed.at),
    ...measure,
  };
  const item: QueueItem = { work, stageTitle: run.stageTitle };
  if (exercise) {
    const { movementId, name, lowerIsBetter } = exercise;
    item.movement = { movementId, name, lowerIsBetter };
  }
  if (earlier || isDone) {
    item.corrects = {
      measure: earlier?.measure ?? null,
      bestBefore: earlier?.bestBefore ?? null,
    };
  }

  const outcome = outcomeOf(snapshot, training, item, now);
  const queued = {
    ...state,
    queue: [...state.queue, item],
    started: state.started.filter((each) => each.id !== run.id),
  };
  if (!exercise) return { state: queued, result: { ...outcome, best: null } };

  const unit = measure?.unit ?? exercise.unit;
  const log = {
    runId: run.id,
    pathId: run.pathId,
    exerciseId: exercise.id,
    name: exercise.name,
    completedAt: work.completedAt,
    rewards: outcome.rewards,
    badgeIds: outcome.badges.map((badge) => badge.id),
    ...earlier,
    measure,
    bestBefore:
      earlier?.measure?.unit === unit
        ? earlier.bestBefore
        : (bestOf(training.bests, exercise.movementId, unit) ?? null),
  };
  const logs = earlier
    ? state.logs.map((each) => (each === earlier ? log : each))
    : [...state.logs, log].slice(-LOGS_KEPT);
  return {
    state: { ...queued, logs },
    result: { ...outcome, best: newBestOf(log) },
  };
}
