import { Refusal } from '@gym/core/api/refusals';
import type { OpenRun } from '@gym/core/rewards/api';
import { recapOf } from '@gym/core/sync/runs';

import { serverNow } from '../../../services/api/serverClock';
import { askForAlerts } from '../../../services/cues/askForAlerts';
import { prepareSounds } from '../../../services/cues/sounds';
import { useCueSwitches } from '../../../services/cues/switches';
import { personStorage } from '../../../services/storage/storage';
import { currentStudio } from '../../../store/account';
import { currentTraining } from '../../../store/training';
import { recordExercise, startRun } from '../../../store/trainingActions';
import {
  createPlay,
  type Journal,
  type Play,
  type Progress,
} from './createPlay';

export interface OpenPlay {
  run: OpenRun;
  play: Play;
  isRepeat: boolean;
}

interface Bookmark extends Omit<Progress, 'doneIds'> {
  runId: string;
}

/** Begins the stage, or takes its open run up where this phone left it. */
export async function openPlay(
  pathId: string,
  stageId: string
): Promise<OpenPlay> {
  // A browser allows sound only if it is first asked for within a tap.
  prepareSounds().catch(console.warn);
  if (useCueSwitches.getState().alerts) await askForAlerts();

  const run = await startRun(pathId, stageId);
  const studio = currentStudio();
  const training = currentTraining();
  if (!studio || !training) throw new Refusal('unauthenticated');

  const storage = personStorage(studio.userId);
  const key = `bookmarks/${stageId}`;
  const stored = await storage.get<Bookmark>(key);
  const bookmark = stored?.runId === run.id ? stored : undefined;

  const journal: Journal = {
    record: ({ exerciseId, measure, at }) =>
      recordExercise(run, exerciseId, measure, at + serverNow() - Date.now()),
    remember({ position, values }) {
      const written = position
        ? storage.set(key, { runId: run.id, position, values })
        : storage.remove(key);
      written.catch(console.warn);
    },
  };
  const progress = {
    position: bookmark?.position ?? null,
    doneIds: run.completedExerciseIds,
    values: { ...bookmark?.values, ...recapOf(training, run.id).values },
  };
  return {
    run,
    play: createPlay(run.exercises, progress, journal),
    isRepeat: training.standing.progress[pathId]?.[stageId] === 'completed',
  };
}
