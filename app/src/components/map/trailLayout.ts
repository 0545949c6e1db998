import type { PathInput, StageInput } from '@gym/core/paths/schemas';
import {
  buyableGate,
  type Climber,
  type EntryState,
  entryStates,
} from '@gym/core/paths/status';
import type { OpenRun } from '@gym/core/rewards/api';

import { bendBetween, type Curve, type Point } from './curve';

export const DISC_SIZE = 60;
export const EMBLEM_SIZE = 96;

const STAGE_HEIGHT = 128;
const PLAQUE_HEIGHT = 116;
const PRICE_HEIGHT = 16;
const GAP_BELOW_PLAQUE = 56;
const GAP_ABOVE_EMBLEM = 24;

/** How far discs stand from the edge. Uneven, so the trail looks walked. */
const INSETS = [6, 22, 26, 4, 14];

/** The trail stops short of a gate that the member stands before. */
const SHARE_BEFORE_GATE = 0.62;

export type Side = 'left' | 'right' | 'centre';

/** One stop on the trail, with the stretch that leads on from it. */
export interface TrailStop {
  key: string;
  /** Absent at the finish. */
  entry?: EntryState;
  /** Among the stages, or among the gates; from 1. */
  number: number;
  /** What a locked stage waits for. */
  followsGate: boolean;
  /** Completed entries before this one, as a share of all before it. */
  shareBehind: number;
  /** The entries before this one that are not completed. */
  entriesLeft: number;
  side: Side;
  /** Of the disc or emblem, within the row. */
  centre: Point;
  top: number;
  height: number;
  /** The height that the label may take. */
  labelHeight: number;
  onward?: Curve;
  /** How much of `onward` is lit, from 0 to 1. */
  lit: number;
  isBuyable: boolean;
  run?: Pick<OpenRun, 'exercises' | 'completedExerciseIds'>;
  isWaiting: boolean;
}

export interface TrailSource {
  path: PathInput;
  climber: Climber;
  openRuns?: OpenRun[];
  waitingStageIds?: string[];
}

interface TrailInput extends TrailSource {
  width: number;
  fontScale: number;
}

/** The first entry still to do; past the last once all are completed. */
export function placeOn(entries: EntryState[]): number {
  const index = entries.findIndex(({ status }) => status !== 'completed');
  return index === -1 ? entries.length : index;
}

function litShare(entries: EntryState[], from: number): number {
  const next = entries[from + 1];
  if (!next) return placeOn(entries) === entries.length ? 1 : 0;
  if (next.status !== 'locked') return 1;
  return entries[from]?.status === 'completed' ? SHARE_BEFORE_GATE : 0;
}

type Footing = Pick<TrailStop, 'side' | 'centre' | 'height' | 'labelHeight'> & {
  /** Where the trail leaves. */
  exit: Point;
};

function stageFooting(number: number, input: TrailInput): Footing {
  const height = Math.round(STAGE_HEIGHT * input.fontScale);
  const side = number % 2 === 1 ? 'left' : 'right';
  const inset = (INSETS[(number - 1) % INSETS.length] ?? 0) + DISC_SIZE / 2;
  const labelHeight = height * 0.72;
  const x = side === 'left' ? inset : input.width - inset;
  const centre = { x, y: labelHeight / 2 };
  return { side, centre, exit: centre, height, labelHeight };
}

function emblemFooting(
  gate: StageInput | undefined,
  { width, fontScale }: TrailInput
): Footing {
  const prices = [gate?.unlockCostStars, gate?.unlockCostHearts].filter(
    (price) => price != null
  );
  const labelHeight = Math.round(
    (PLAQUE_HEIGHT + prices.length * PRICE_HEIGHT) * fontScale
  );
  const x = width / 2;
  const y = EMBLEM_SIZE / 2;
  const bottom = EMBLEM_SIZE + labelHeight;
  return {
    side: 'centre',
    centre: { x, y },
    exit: { x, y: bottom - 16 },
    height: bottom + GAP_BELOW_PLAQUE,
    labelHeight,
  };
}

/** Every height is known beforehand, so a long trail can be drawn in part. */
export function layOutTrail(input: TrailInput): TrailStop[] {
  const { path, climber, openRuns = [], waitingStageIds = [] } = input;
  const entries = entryStates(path, climber);
  if (entries.length === 0) return [];

  const counts = { stage: 0, gate: 0 };
  const placed = [...entries, undefined].map((entry) => {
    const number = entry ? ++counts[entry.stage.kind] : 0;
    const isStage = entry?.stage.kind === 'stage';
    const footing = isStage
      ? stageFooting(number, input)
      : emblemFooting(entry?.stage, input);
    return { entry, number, ...footing };
  });

  const buyableId = buyableGate(entries)?.id;
  let top = 0;
  let completed = 0;
  return placed.map(({ exit, ...own }, index) => {
    const next = placed[index + 1];
    const stageId = own.entry?.stage.id;
    const isBeforeEmblem = next?.side === 'centre';
    const height = own.height + (isBeforeEmblem ? GAP_ABOVE_EMBLEM : 0);
    const arrival = next && {
      x: next.centre.x,
      y: height + (isBeforeEmblem ? 0 : next.centre.y),
    };
    const stop = {
      ...own,
      key: `${path.id}/${stageId ?? 'finish'}`,
      shareBehind: completed / Math.max(1, index),
      entriesLeft: index - completed,
      followsGate: entries[index - 1]?.stage.kind === 'gate',
      isBuyable: stageId !== undefined && stageId === buyableId,
      top,
      height,
      onward: arrival && bendBetween(exit, arrival),
      lit: litShare(entries, index),
      run: openRuns.find((run) => run.stageId === stageId),
      isWaiting: waitingStageIds.some((id) => id === stageId),
    };
    top += height;
    if (own.entry?.status === 'completed') completed += 1;
    return stop;
  });
}
