import { LIMITS } from '@gym/core/api/limits';
import {
  exerciseDraftOf,
  inserted,
  moved,
  patched,
} from '@gym/core/builder/draft';
import type { ExerciseInput } from '@gym/core/paths/schemas';
import { type ReactElement, useState } from 'react';

import { useReordering } from '../../hooks/useReordering';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval';
import { useT } from '../../i18n/useT';
import { newId } from '../../utils/newId';
import { Column } from '../layout/Column';
import { AddCard } from '../ui/AddCard';
import { Heading } from '../ui/Heading';
import { MoveButtons } from '../ui/MoveButtons';
import { Notice } from '../ui/Notice';
import { ExerciseItem } from './ExerciseItem';
import { LibraryPicker } from './LibraryPicker';
import { movementNamed, useMovements } from './useMovements';

interface Props {
  title?: string;
  /** They hold whatever is typed: check them with their schema before saving. */
  exercises: ExerciseInput[];
  error?: string;
  onChange: (exercises: ExerciseInput[]) => void;
}

/** The exercises of a stage or of a class plan. */
export function ExerciseListEditor({
  title,
  exercises,
  error,
  onChange,
}: Props): ReactElement {
  const t = useT();
  const [expandedId, setExpandedId] = useState<string>();
  const [picking, setPicking] = useState(false);
  const { reordering, toggle } = useReordering(exercises.length);
  const remove = useUndoableRemoval(exercises, onChange);
  const movements = useMovements(exercises.map(({ name }) => name)).data;
  const hasRoom = exercises.length < LIMITS.exercisesPerStage;

  function duplicate(exercise: ExerciseInput, index: number): void {
    const copy = { ...exerciseDraftOf(exercise), id: newId() };
    onChange(inserted(exercises, index + 1, copy));
    setExpandedId(copy.id);
  }

  return (
    <Column>
      <Heading title={title ?? t('builder.exercises.title')} action={toggle} />
      {error ? <Notice tone="bad" text={error} /> : null}
      {exercises.map((exercise, index) => (
        <ExerciseItem
          key={exercise.id}
          exercise={exercise}
          movement={movementNamed(movements, exercise.name)}
          number={index + 1}
          expanded={!reordering && exercise.id === expandedId}
          controls={
            reordering && (
              <MoveButtons
                name={exercise.name}
                index={index}
                count={exercises.length}
                onMove={(to) => onChange(moved(exercises, index, to))}
              />
            )
          }
          onToggle={() =>
            setExpandedId(exercise.id === expandedId ? undefined : exercise.id)
          }
          onChange={(timing) =>
            onChange(patched<ExerciseInput>(exercises, exercise.id, timing))
          }
          onDuplicate={hasRoom ? () => duplicate(exercise, index) : undefined}
          onRemove={() => remove(exercise, exercise.name)}
        />
      ))}
      {hasRoom && (
        <AddCard
          label={t('builder.exercises.add')}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <LibraryPicker
          exercises={exercises}
          onChange={onChange}
          onClosed={() => setPicking(false)}
        />
      )}
    </Column>
  );
}
