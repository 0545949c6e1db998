import { LIMITS } from '@gym/core/api/limits';
import { exerciseDraftOf } from '@gym/core/builder/draft';
import type { ExerciseInput } from '@gym/core/paths/schemas';
import type { ClassDraft } from '@gym/core/sessions/classDraft';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { ExerciseListEditor } from '../../../components/exercises/ExerciseListEditor';
import { Column } from '../../../components/layout/Column';
import { Sheet } from '../../../components/layout/Sheet';
import { Button } from '../../../components/ui/Button';
import { useT } from '../../../i18n/useT';
import { newId } from '../../../utils/newId';
import { EarlierPlans } from './EarlierPlans';
import { StagePlans } from './StagePlans';

const SOURCES = ['stage', 'earlier'] as const;

export function PlanField({
  control,
}: {
  control: Control<ClassDraft>;
}): ReactElement {
  const t = useT();
  const { field, fieldState } = useController({ control, name: 'plan' });
  const [source, setSource] = useState<(typeof SOURCES)[number]>('stage');
  const [open, setOpen] = useState(false);
  const problem =
    field.value.length > LIMITS.exercisesPerStage
      ? t('timetable.plan.tooLong', { limit: LIMITS.exercisesPerStage })
      : fieldState.error && t('timetable.plan.check');

  function append(exercises: ExerciseInput[]): void {
    const copies = exercises.map((each) => ({
      ...exerciseDraftOf(each),
      id: newId(),
    }));
    field.onChange([...field.value, ...copies]);
    setOpen(false);
  }

  return (
    <Column>
      <ExerciseListEditor
        title={t('timetable.plan.title')}
        exercises={field.value}
        error={problem}
        onChange={field.onChange}
      />
      {SOURCES.map((each) => (
        <Button
          key={each}
          variant="secondary"
          label={t(`timetable.plan.${each}`)}
          onPress={() => {
            setSource(each);
            setOpen(true);
          }}
        />
      ))}
      <Sheet
        open={open}
        title={t(`timetable.plan.${source}`)}
        onClose={() => setOpen(false)}
      >
        {source === 'stage' ? (
          <StagePlans onPick={append} />
        ) : (
          <EarlierPlans onPick={append} />
        )}
      </Sheet>
    </Column>
  );
}
