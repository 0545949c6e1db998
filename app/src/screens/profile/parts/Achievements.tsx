import type { ReactElement } from 'react';

import { Loadable } from '../../../components/layout/Loadable';
import { StatRow } from '../../../components/ui/StatRow';
import { useT } from '../../../i18n/useT';
import { useSyncStatus, useTraining } from '../../../store/training';
import { syncSoon } from '../../../store/trainingSync';
import { LevelCard } from '../../home/parts/LevelCard';
import { BadgeGrid } from './BadgeGrid';
import { BestList } from './BestList';
import { WeeklyActivity } from './WeeklyActivity';

export function Achievements(): ReactElement {
  const t = useT();
  const data = useTraining() ?? undefined;
  const { error } = useSyncStatus();
  return (
    <Loadable query={{ data, error, refetch: syncSoon }}>
      {({ standing, rules, bests }) => (
        <>
          <LevelCard xp={standing.xp} />
          <StatRow
            stats={[
              {
                icon: 'flag',
                label: t('people.totals.stages'),
                value: standing.stagesCompleted,
              },
              {
                icon: 'people',
                label: t('people.totals.sessions'),
                value: standing.sessionsCredited,
              },
              {
                icon: 'flame',
                label: t('people.totals.streak'),
                value: standing.streak.best,
              },
            ]}
          />
          <WeeklyActivity />
          <BadgeGrid badges={rules.badges} standing={standing} />
          <BestList bests={bests} timeZone={rules.timeZone} />
        </>
      )}
    </Loadable>
  );
}
