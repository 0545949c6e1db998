import { entryStates } from '@gym/core/paths/status';
import { openRunOf } from '@gym/core/sync/runs';
import { useCallback, useState } from 'react';

import { useNav } from '../../../navigation/useNav';
import { currentTraining } from '../../../store/training';
import { passGate } from '../../../store/trainingActions';
import { showFailure } from './showFailure';

interface EntryOpener {
  open: (pathId: string, stageId: string) => void;
  /** The locked gate whose sheet is up. */
  gate?: { pathId: string; stageId: string };
  closeGate: () => void;
}

export function useOpenEntry(): EntryOpener {
  const nav = useNav();
  const [gate, setGate] = useState<EntryOpener['gate']>();

  const open = useCallback(
    (pathId: string, stageId: string) => {
      const training = currentTraining();
      if (!training) return;
      const path = training.rules.paths.find(({ id }) => id === pathId);
      const entry = (path ? entryStates(path, training.standing) : []).find(
        ({ stage }) => stage.id === stageId
      );
      const { exercises } =
        openRunOf(training, pathId, stageId) ?? entry?.stage ?? {};

      if (entry?.stage.kind === 'gate' && entry.status === 'locked') {
        setGate({ pathId, stageId });
      } else if (exercises?.length === 0) {
        passGate(pathId, stageId).catch(showFailure);
      } else {
        nav.go('Stage', { pathId, stageId });
      }
    },
    [nav]
  );

  return { open, gate, closeGate: useCallback(() => setGate(undefined), []) };
}
