import {
  type ExerciseInput,
  exerciseInput,
  type StageInput,
} from '../paths/schemas';
import type { RewardConfig } from '../rewards/config';
import { levelOf } from '../rewards/levels';
import { playThrough } from '../rewards/playThrough';
import { newStanding } from '../rewards/standing';
import { stageMinutes } from '../workout/estimate';
import { PROPOSED_GATE_STARS } from './draft';

export interface EntryOutline {
  entry: StageInput;
  /** Counts stages and gates apart, from 1. */
  number: number;
  minutes: number;
  xp: number;
  /** What a new member has on arriving here, without repeats or streaks. */
  xpBefore: number;
}

/** What a first run of a stage pays, apart from the streak bonus. */
export function stageXp(entry: StageInput, config: RewardConfig): number {
  const stage: StageInput = { ...entry, kind: 'stage' };
  const path = {
    id: '',
    revision: 0,
    title: '',
    published: true,
    stages: [stage],
  };
  const rewardConfig = { ...config, streakBonusPerDay: 0 };
  return playThrough(
    { standing: newStanding(0), entries: [] },
    { timeZone: 'UTC', rewardConfig, badges: [], paths: [path] },
    { path, stage, runId: '', at: 0 }
  ).standing.xp;
}

const knownMinutes = new WeakMap<ExerciseInput[], number>();

/** A draft holds whatever was typed; only what is valid can be timed or played. */
export function playable(exercises: ExerciseInput[]): ExerciseInput[] {
  return exercises.filter((each) => exerciseInput.safeParse(each).success);
}

function minutesOf(exercises: ExerciseInput[]): number {
  const minutes =
    knownMinutes.get(exercises) ?? stageMinutes(playable(exercises));
  knownMinutes.set(exercises, minutes);
  return minutes;
}

export function outlineOf(
  entries: StageInput[],
  config: RewardConfig
): EntryOutline[] {
  // Stages of one size pay the same, so a long path plays only a few of them.
  const xpBySize = new Map<number, number>();
  const numbers = { stage: 0, gate: 0 };
  let xpSoFar = 0;

  return entries.map((entry) => {
    const size = entry.exercises.length;
    const xp = xpBySize.get(size) ?? stageXp(entry, config);
    xpBySize.set(size, xp);
    const xpBefore = xpSoFar;
    xpSoFar += xp;
    numbers[entry.kind] += 1;
    const minutes = minutesOf(entry.exercises);
    return { entry, number: numbers[entry.kind], minutes, xp, xpBefore };
  });
}

/** A new gate asks for the level that the entries before it lead to. */
export function proposedGate(
  before: EntryOutline[]
): Pick<StageInput, 'minLevel' | 'unlockCostStars' | 'unlockCostHearts'> {
  const xp = before.reduce((sum, outline) => sum + outline.xp, 0);
  return {
    minLevel: Math.max(2, levelOf(xp)),
    unlockCostStars: PROPOSED_GATE_STARS,
    unlockCostHearts: null,
  };
}
