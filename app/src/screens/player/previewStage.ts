import type { Exercise, ExerciseInput } from '@gym/core/paths/schemas';
import { create } from 'zustand';

import type { Nav } from '../../navigation/useNav';
import { onStudioChange } from '../../store/account';

interface Draft<Item> {
  title: string;
  exercises: Item[];
}

/** A draft does not fit in an address, so it travels beside the route. */
export const usePreviewed = create<Draft<Exercise> | null>(() => null);

onStudioChange(() => usePreviewed.setState(null, true));

/** Plays a stage that may not be saved yet, and records nothing. */
export function previewStage(
  nav: Nav,
  { title, exercises }: Draft<ExerciseInput & Partial<Exercise>>
): void {
  const filledIn = exercises.map((exercise) => ({
    movementId: exercise.id,
    instructions: null,
    unit: null,
    lowerIsBetter: false,
    ...exercise,
  }));
  usePreviewed.setState({ title, exercises: filledIn }, true);
  nav.go('StagePreview');
}
