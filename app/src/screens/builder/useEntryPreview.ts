import { playable } from '@gym/core/builder/outline';
import { lookUpMovements } from '@gym/core/library/api';
import type { Movement } from '@gym/core/library/schemas';
import type { StageInput } from '@gym/core/paths/schemas';
import { useMutation } from '@tanstack/react-query';

import { movementNamed } from '../../components/exercises/useMovements';
import { showToast } from '../../components/ui/toast';
import { t } from '../../i18n/translate';
import { useNav } from '../../navigation/useNav';
import { call } from '../../services/api/call';
import { useStudio } from '../../store/account';
import { previewStage } from '../player/previewStage';

const LIBRARY_WAIT_MS = 3000;

/** Plays a draft's entry with its videos and instructions, or offline without them. */
export function useEntryPreview(): {
  open: (entry: StageInput) => void;
  isLoading: boolean;
} {
  const nav = useNav();
  const { studioId } = useStudio();
  const lookUp = useMutation({
    mutationFn: (names: string[]) =>
      call(
        lookUpMovements,
        { params: { studioId }, body: { names } },
        { timeoutMs: LIBRARY_WAIT_MS }
      ),
  });

  function play(
    { title, exercises }: StageInput,
    movements?: Movement[]
  ): void {
    previewStage(nav, {
      title,
      exercises: exercises.map((exercise) => {
        const movement = movementNamed(movements, exercise.name);
        return movement
          ? { ...movement, movementId: movement.id, ...exercise }
          : exercise;
      }),
    });
  }

  return {
    isLoading: lookUp.isPending,
    open(entry) {
      if (playable(entry.exercises).length < entry.exercises.length) {
        return showToast(t('builder.timing.check'), { tone: 'warning' });
      }
      lookUp.mutate(
        entry.exercises.map(({ name }) => name),
        { onSettled: (reply) => play(entry, reply?.movements) }
      );
    },
  };
}
