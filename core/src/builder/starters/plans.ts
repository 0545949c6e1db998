import { counted, type ExerciseTiming, timed } from '../timings';
import type { StarterKey, StarterMovementKey } from './catalogue';

export interface PlannedEntry {
  /** Makes it a gate. The stages before it pay enough XP for this level. */
  gateLevel?: number;
  /** In the order in which they are done. */
  exercises: Partial<Record<StarterMovementKey, ExerciseTiming>>;
}

const warmUp = timed(1, 60, 15);

const stage = (exercises: PlannedEntry['exercises']): PlannedEntry => ({
  exercises,
});

// Side planks have an even number of sets, because the side changes each set.
export const STARTER_PLANS: Record<StarterKey, PlannedEntry[]> = {
  foundations: [
    stage({
      march: warmUp,
      squat: counted(2, 8, 30),
      kneePushUp: counted(2, 5, 30),
      gluteBridge: counted(2, 10, 30),
      plank: timed(2, 15, 20),
    }),
    stage({
      march: warmUp,
      squat: counted(2, 10, 30),
      kneePushUp: counted(2, 8, 30),
      birdDog: counted(2, 10, 30),
      wallSit: timed(2, 20, 30),
    }),
    stage({
      jumpingJack: warmUp,
      lunge: counted(2, 10, 40),
      kneePushUp: counted(3, 8, 40),
      calfRaise: counted(2, 15, 30),
      plank: timed(2, 25, 20),
    }),
    {
      gateLevel: 3,
      exercises: {
        march: warmUp,
        squat: timed(1, 45, 60),
        plank: timed(1, 30, null),
      },
    },
    stage({
      jumpingJack: warmUp,
      squat: counted(3, 12, 45),
      lunge: counted(3, 12, 45),
      gluteBridge: counted(3, 12, 30),
      wallSit: timed(2, 30, 30),
    }),
    stage({
      jumpingJack: warmUp,
      pushUp: counted(3, 5, 60),
      superman: counted(3, 10, 30),
      deadBug: counted(3, 10, 30),
      plank: timed(3, 30, 30),
    }),
    stage({
      highKnees: warmUp,
      squat: counted(3, 15, 45),
      pushUp: counted(3, 6, 60),
      lunge: counted(3, 16, 45),
      sidePlank: timed(4, 20, 15),
    }),
    {
      gateLevel: 4,
      exercises: {
        jumpingJack: warmUp,
        pushUp: timed(1, 45, 60),
        wallSit: timed(1, 45, null),
      },
    },
    stage({
      jumpingJack: warmUp,
      squat: counted(4, 15, 45),
      pushUp: counted(3, 8, 60),
      lunge: counted(3, 20, 45),
      superman: counted(3, 12, 30),
      plank: timed(3, 40, 30),
    }),
  ],
  core: [
    stage({
      march: warmUp,
      deadBug: counted(2, 8, 30),
      birdDog: counted(2, 8, 30),
      gluteBridge: counted(2, 10, 30),
      plank: timed(2, 20, 20),
    }),
    stage({
      march: warmUp,
      crunch: counted(2, 12, 30),
      superman: counted(2, 8, 30),
      deadBug: counted(2, 12, 30),
      sidePlank: timed(2, 20, 15),
    }),
    stage({
      march: warmUp,
      birdDog: counted(3, 10, 30),
      gluteBridge: counted(3, 12, 30),
      mountainClimber: timed(2, 20, 20),
      plank: timed(3, 30, 30),
    }),
    { gateLevel: 3, exercises: { march: warmUp, plank: timed(1, 45, null) } },
    stage({
      jumpingJack: warmUp,
      deadBug: counted(3, 14, 30),
      superman: counted(3, 12, 30),
      crunch: counted(3, 15, 30),
      sidePlank: timed(4, 25, 15),
    }),
    stage({
      jumpingJack: warmUp,
      mountainClimber: timed(3, 30, 20),
      birdDog: counted(3, 14, 30),
      gluteBridge: counted(3, 15, 30),
      plank: timed(3, 40, 30),
    }),
    stage({
      highKnees: warmUp,
      crunch: counted(3, 20, 30),
      superman: counted(3, 15, 30),
      sidePlank: timed(4, 30, 15),
      plank: timed(3, 45, 30),
    }),
    {
      gateLevel: 4,
      exercises: {
        march: warmUp,
        sidePlank: timed(2, 40, 30),
        plank: timed(1, 75, null),
      },
    },
  ],
  cardio: [
    stage({
      march: warmUp,
      jumpingJack: timed(2, 20, 40),
      squat: timed(2, 20, 40),
      highKnees: timed(2, 20, 40),
      mountainClimber: timed(2, 20, 40),
    }),
    stage({
      march: warmUp,
      jumpingJack: timed(2, 30, 30),
      lunge: timed(2, 30, 30),
      highKnees: timed(2, 30, 30),
      plank: timed(2, 30, 30),
    }),
    stage({
      march: warmUp,
      jumpingJack: timed(3, 30, 30),
      squat: timed(3, 30, 30),
      mountainClimber: timed(3, 30, 30),
      burpee: timed(2, 20, 40),
    }),
    {
      gateLevel: 3,
      exercises: { jumpingJack: warmUp, burpee: timed(1, 60, null) },
    },
    stage({
      march: warmUp,
      jumpingJack: timed(3, 40, 20),
      lunge: timed(3, 40, 20),
      highKnees: timed(3, 40, 20),
      mountainClimber: timed(3, 40, 20),
    }),
    stage({
      jumpingJack: warmUp,
      jumpSquat: timed(3, 30, 30),
      pushUp: timed(3, 30, 30),
      highKnees: timed(3, 40, 20),
      burpee: timed(3, 30, 30),
    }),
    stage({
      jumpingJack: warmUp,
      squat: timed(8, 20, 10),
      march: timed(1, 90, 10),
      mountainClimber: timed(8, 20, 10),
      plank: timed(1, 40, null),
    }),
    {
      gateLevel: 4,
      exercises: {
        jumpingJack: warmUp,
        jumpSquat: timed(4, 20, 10),
        march: timed(1, 90, 10),
        burpee: timed(8, 20, 10),
      },
    },
  ],
};
