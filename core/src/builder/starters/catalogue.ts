import type { Unit } from '../../paths/schemas';

/** The starter paths' movements under stable keys, with the unit to record. */
export const STARTER_UNITS = {
  squat: 'reps',
  jumpSquat: 'reps',
  lunge: 'reps',
  wallSit: 'sec',
  gluteBridge: 'reps',
  calfRaise: 'reps',
  kneePushUp: 'reps',
  pushUp: 'reps',
  plank: 'sec',
  sidePlank: 'sec',
  birdDog: 'reps',
  deadBug: 'reps',
  superman: 'reps',
  crunch: 'reps',
  march: null,
  jumpingJack: 'reps',
  highKnees: 'reps',
  mountainClimber: 'reps',
  burpee: 'reps',
} as const satisfies Record<string, Unit | null>;

export type StarterMovementKey = keyof typeof STARTER_UNITS;

export const STARTER_KEYS = ['foundations', 'core', 'cardio'] as const;
export type StarterKey = (typeof STARTER_KEYS)[number];

export interface StarterTexts {
  movements: Record<StarterMovementKey, [name: string, instructions: string]>;
  /** `entries` holds a title for each entry of the path's plan, in order. */
  paths: Record<
    StarterKey,
    { title: string; about: string; entries: string[] }
  >;
}
