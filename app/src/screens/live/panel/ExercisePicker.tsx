import { movementKey } from '@gym/core/paths/movements';
import type { Exercise } from '@gym/core/paths/schemas';
import { type ReactElement, useState } from 'react';

import { SearchField } from '../../../components/form/SearchField';
import { Column } from '../../../components/layout/Column';
import { EmptyState } from '../../../components/layout/EmptyState';
import { Sheet } from '../../../components/layout/Sheet';
import { Button } from '../../../components/ui/Button';
import { LinkRow } from '../../../components/ui/LinkRow';
import { prescriptionOf } from '../../../components/workout/prescriptionOf';
import { useT } from '../../../i18n/useT';
import { useTraining } from '../../../store/training';

const ROWS_AT_ONCE = 30;

interface Props {
  plan: Exercise[];
  onPick: (exerciseId: string) => void;
  onClosed: () => void;
}

/** The plan first, then the published paths, without repeating a prescription. */
export function ExercisePicker({
  plan,
  onPick,
  onClosed,
}: Props): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(true);
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(ROWS_AT_ONCE);
  const published = (useTraining()?.rules.paths ?? []).flatMap(({ stages }) =>
    stages.flatMap(({ exercises }) => exercises)
  );
  const distinct = new Map(
    published.map((each) => [each.name + prescriptionOf(each), each])
  );
  const found = [...plan, ...distinct.values()].filter(({ name }) =>
    movementKey(name).includes(movementKey(search))
  );

  return (
    <Sheet
      open={open}
      title={t('live.pick')}
      onClose={() => setOpen(false)}
      onClosed={onClosed}
    >
      <Column gap="sm">
        <SearchField
          label={t('common.search')}
          value={search}
          onChange={setSearch}
        />
        {found.slice(0, limit).map((exercise) => (
          <LinkRow
            key={exercise.id}
            title={exercise.name}
            hint={prescriptionOf(exercise)}
            value={plan.includes(exercise) ? t('live.inPlan') : undefined}
            onPress={() => {
              onPick(exercise.id);
              setOpen(false);
            }}
          />
        ))}
        {found.length > limit && (
          <Button
            variant="ghost"
            label={t('common.loadMore')}
            onPress={() => setLimit(limit + ROWS_AT_ONCE)}
          />
        )}
        {found.length === 0 && (
          <EmptyState
            icon="barbell"
            title={t('live.noExercises')}
            message={t('live.noExercisesHint')}
          />
        )}
      </Column>
    </Sheet>
  );
}
