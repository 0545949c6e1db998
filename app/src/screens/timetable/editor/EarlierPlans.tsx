import type { ExerciseInput } from '@gym/core/paths/schemas';
import { getSession } from '@gym/core/sessions/api';
import { listEarlierPlans } from '@gym/core/sessions/timetableApi';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Column } from '../../../components/layout/Column';
import { EmptyState } from '../../../components/layout/EmptyState';
import { Loadable } from '../../../components/layout/Loadable';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Spinner } from '../../../components/ui/Spinner';
import { useT } from '../../../i18n/useT';
import { call } from '../../../services/api/call';
import { useCall } from '../../../services/api/useCall';
import { useStudio } from '../../../store/account';

interface Props {
  onPick: (exercises: ExerciseInput[]) => void;
}

export function EarlierPlans({ onPick }: Props): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const earlier = useCall(listEarlierPlans, { params: { studioId } });
  const reading = useMutation({
    mutationFn: (sessionId: string) =>
      call(getSession, { params: { studioId, sessionId } }),
  });

  if (reading.isPending) return <Spinner />;
  return (
    <Column>
      <ErrorNotice error={reading.error} />
      <Loadable
        query={earlier}
        empty={({ sessions }) =>
          sessions.length === 0 && (
            <EmptyState icon="barbell" title={t('timetable.plan.none')} />
          )
        }
      >
        {({ sessions }) =>
          sessions.map(({ id, title, exerciseNames }) => (
            <LinkRow
              key={id}
              title={title}
              hint={exerciseNames.join(', ')}
              onPress={() =>
                reading.mutate(id, { onSuccess: ({ plan }) => onPick(plan) })
              }
            />
          ))
        }
      </Loadable>
    </Column>
  );
}
