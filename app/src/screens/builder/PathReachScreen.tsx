import { getPathReach } from '@gym/core/builder/api';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/layout/EmptyState';
import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/ui/Text';
import { useT } from '../../i18n/useT';
import { useParams } from '../../navigation/useNav';
import { useCall } from '../../services/api/useCall';
import { useStudio } from '../../store/account';
import { ReachChart } from './reach/ReachChart';

export function PathReachScreen(): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const { pathId } = useParams('PathReach');
  const reach = useCall(getPathReach, { params: { studioId, pathId } });

  return (
    <Screen title={t('builder.reach.title')} onRefresh={reach.refetch}>
      <Loadable
        query={reach}
        empty={({ entries }) =>
          entries.every(({ reached }) => reached === 0) && (
            <EmptyState
              icon="stats-chart"
              title={t('builder.reach.empty')}
              message={t('builder.reach.emptyHint')}
            />
          )
        }
      >
        {({ title, entries }) => (
          <>
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            <ReachChart entries={entries} />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
