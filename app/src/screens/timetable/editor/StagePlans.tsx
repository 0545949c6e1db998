import { getPath, listPaths } from '@gym/core/builder/api';
import type { ExerciseInput } from '@gym/core/paths/schemas';
import { type ReactElement, useState } from 'react';

import { Column } from '../../../components/layout/Column';
import { EmptyState } from '../../../components/layout/EmptyState';
import { Loadable } from '../../../components/layout/Loadable';
import { LinkRow } from '../../../components/ui/LinkRow';
import { PillSelector } from '../../../components/ui/PillSelector';
import { useT } from '../../../i18n/useT';
import { useCall } from '../../../services/api/useCall';
import { useStudio } from '../../../store/account';

interface Props {
  onPick: (exercises: ExerciseInput[]) => void;
}

export function StagePlans({ onPick }: Props): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const [chosenId, setChosenId] = useState<string>();
  const list = useCall(listPaths, { params: { studioId } });
  const pathId = chosenId ?? list.data?.paths[0]?.id ?? '';
  const chosen = useCall(
    getPath,
    { params: { studioId, pathId } },
    { enabled: !!pathId }
  );

  return (
    <Loadable
      query={list}
      empty={({ paths }) =>
        paths.length === 0 && (
          <EmptyState icon="barbell" title={t('timetable.plan.none')} />
        )
      }
    >
      {({ paths }) => (
        <Column>
          <PillSelector
            label={t('timetable.plan.stage')}
            options={paths.map(({ id, title }) => ({
              value: id,
              label: title,
            }))}
            value={pathId}
            onChange={setChosenId}
          />
          <Loadable query={chosen}>
            {({ path }) =>
              path.stages
                .filter(({ exercises }) => exercises.length > 0)
                .map(({ id, title, exercises }) => (
                  <LinkRow
                    key={id}
                    title={title}
                    hint={exercises.map(({ name }) => name).join(', ')}
                    onPress={() => onPick(exercises)}
                  />
                ))
            }
          </Loadable>
        </Column>
      )}
    </Loadable>
  );
}
