import { randomUUID } from 'node:crypto';

import type { Path } from '@gym/core/paths/schemas';
import {
  getBests,
  getHome,
  type OpenRun,
  sendCompletions,
} from '@gym/core/rewards/api';
import { sendable, serverStateOf, withAnswers } from '@gym/core/sync/exchange';
import { predict } from '@gym/core/sync/predict';
import {
  type Change,
  withRunStarted,
  withWorkRecorded,
} from '@gym/core/sync/record';
import {
  EMPTY_STATE,
  refOf,
  revisionKey,
  revisionsNeeded,
  type Snapshot,
} from '@gym/core/sync/stored';

import type { TestServer, TestStudio } from './server';

/** The member's phone without its screens: the app's rules, kept in memory. */
export async function phoneIn(server: TestServer, studio: TestStudio) {
  const { params, member } = studio;
  const now = () => server.clock.now();
  let snapshot: Snapshot = {
    state: EMPTY_STATE,
    revisions: new Map(),
    bests: [],
  };

  function keep<Result>({ state, result }: Change<Result>) {
    snapshot = { ...snapshot, state };
    return result;
  }

  /** On its own, this is a sync whose reply is lost. */
  async function send() {
    const completions = sendable(snapshot, now()).map(({ work }) => work);
    const request = { params, body: { completions } };
    return (await server.api(member, sendCompletions, request)).results;
  }

  async function sync() {
    const results = await send();
    const home = await server.api(member, getHome, { params });
    const { bests } = await server.api(member, getBests, { params });
    const state = withAnswers(snapshot.state, results, serverStateOf(home));
    const revisions = [
      ...snapshot.revisions,
      ...home.paths.map((path) => [revisionKey(refOf(path)), path] as const),
    ].filter(([key]) => revisionsNeeded(state).includes(key));
    snapshot = { state, bests, revisions: new Map(revisions) };
    return results;
  }

  function start(path: Path, index: number) {
    const stageId = path.stages[index]!.id;
    const begin = { runId: randomUUID(), pathId: path.id, stageId };
    return keep(withRunStarted(snapshot, begin, now()));
  }

  function record(run: OpenRun, exerciseId: string | null, kg?: number | null) {
    const measure = kg == null ? null : { value: kg, unit: 'kg' as const };
    const deed = { id: randomUUID(), run, exerciseId, measure, at: now() };
    return keep(withWorkRecorded(snapshot, deed, now()));
  }

  function play(path: Path, index: number) {
    const run = start(path, index);
    if (run.exerciseIds.length === 0) record(run, null);
    for (const id of run.exerciseIds) {
      if (!run.completedExerciseIds.includes(id)) record(run, id);
    }
    return run;
  }

  await sync();
  return {
    send,
    sync,
    start,
    record,
    play,
    shows: () => predict(snapshot, now())!,
    queue: () => snapshot.state.queue,
  };
}
