import type { ReactElement } from 'react';

import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { useSyncStatus } from '../../store/training';
import { syncSoon } from '../../store/trainingSync';
import { Greeting } from './parts/Greeting';
import { HomeContent } from './parts/HomeContent';
import { useShownTraining } from './parts/useShownTraining';

export function HomeScreen(): ReactElement {
  const training = useShownTraining();
  const { error } = useSyncStatus();
  return (
    <Screen
      header={<Greeting standing={training?.standing} />}
      scroll={false}
      padded={false}
    >
      <Loadable
        query={{ data: training ?? undefined, error, refetch: syncSoon }}
      >
        {(loaded) => <HomeContent training={loaded} />}
      </Loadable>
    </Screen>
  );
}
