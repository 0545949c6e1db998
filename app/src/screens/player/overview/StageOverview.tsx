import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../../components/layout/EmptyState';
import { Loadable } from '../../../components/layout/Loadable';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Notice } from '../../../components/ui/Notice';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { serverNow } from '../../../services/api/serverClock';
import { useSyncStatus, useTraining } from '../../../store/training';
import { passGate } from '../../../store/trainingActions';
import { syncSoon } from '../../../store/trainingSync';
import { briefingOf } from './briefingOf';
import { Overview } from './Overview';

const START_LABELS = {
  available: 'player.overview.start',
  begun: 'common.continue',
  completed: 'player.overview.again',
} as const;

interface Props {
  pathId: string;
  stageId: string;
  onStart: () => Promise<void>;
}

export function StageOverview({
  pathId,
  stageId,
  onStart,
}: Props): ReactElement {
  const t = useT();
  const nav = useNav();
  const training = useTraining();
  const sync = useSyncStatus();
  const [startingAs, setStartingAs] = useState<string>();
  const [error, setError] = useState<unknown>(null);

  const briefing =
    training && briefingOf(training, { pathId, stageId }, serverNow());
  if (!briefing) {
    return (
      <Screen>
        <Loadable
          query={{
            data: training ?? undefined,
            error: sync.error,
            refetch: syncSoon,
          }}
        >
          {() => (
            <EmptyState
              icon="map-outline"
              title={t('player.overview.gone')}
              message={t('player.overview.goneHint')}
              action={{
                label: t('reward.backToMap'),
                onPress: () => nav.backTo('Home'),
              }}
            />
          )}
        </Loadable>
      </Screen>
    );
  }

  const { status, exercises } = briefing;
  if (status === 'locked') {
    return (
      <Overview
        {...briefing}
        notice={<Notice text={t('player.overview.locked')} />}
      />
    );
  }

  const isEmptyGate = exercises.length === 0;
  const label = t(
    isEmptyGate ? 'player.overview.passGate' : START_LABELS[status]
  );
  const start = (): void => {
    setStartingAs(label);
    const starting = isEmptyGate
      ? passGate(pathId, stageId).then(nav.back)
      : onStart();
    starting.catch((cause: unknown) => {
      setError(cause);
      setStartingAs(undefined);
    });
  };

  return (
    <Overview
      {...briefing}
      notice={
        status === 'completed' &&
        !isEmptyGate && <Notice text={t('player.overview.repeat')} />
      }
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={startingAs ?? label}
            icon="play"
            busy={!!startingAs}
            onPress={start}
          />
        </>
      }
    />
  );
}
