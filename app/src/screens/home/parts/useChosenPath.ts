import type { Path } from '@gym/core/paths/schemas';
import { entryStates } from '@gym/core/paths/status';
import { nextUp } from '@gym/core/sync/nextUp';
import type { Training } from '@gym/core/sync/predict';
import { useState } from 'react';

import { placeOn } from '../../../components/map/trailLayout';

interface Choice {
  pathId: string;
  /** Completed entries folded away, so that the map opens at the member's place. */
  folded: number;
}

interface ChosenPath {
  path?: Path;
  folded: number;
  choose: (pathId: string) => void;
  unfold: () => void;
}

function choiceOf(path: Path, { standing }: Training): Choice {
  const behind = placeOn(entryStates(path, standing)) - 1;
  return { pathId: path.id, folded: behind > 1 ? behind : 0 };
}

/** The choice stays as the member moves on, or the map would shift under them. */
export function useChosenPath(training: Training): ChosenPath {
  const { paths } = training.rules;
  const [choice, setChoice] = useState<Choice>();
  const find = (pathId?: string): Path | undefined =>
    paths.find(({ id }) => id === pathId);

  const chosen = find(choice?.pathId);
  const path = chosen ?? find(nextUp(training)?.pathId) ?? paths[0];
  const fresh = path && choiceOf(path, training);
  if (fresh && !chosen) setChoice(fresh);

  return {
    path,
    // An edit may have put new work among the folded entries.
    folded: Math.min(choice?.folded ?? 0, fresh?.folded ?? 0),
    choose(pathId) {
      const other = find(pathId);
      if (other && other !== path) setChoice(choiceOf(other, training));
    },
    unfold: () => path && setChoice({ pathId: path.id, folded: 0 }),
  };
}
