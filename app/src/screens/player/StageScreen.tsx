import { type ReactElement, useState } from 'react';

import { useParams } from '../../navigation/useNav';
import { StageOverview } from './overview/StageOverview';
import { type OpenPlay, openPlay } from './play/openPlay';
import { Workout } from './play/Workout';
import { StageReward } from './StageReward';

/** Overview, workout and reward share a route, so each step shows at once. */
export function StageScreen(): ReactElement {
  const { pathId, stageId } = useParams('Stage');
  const [opened, setOpened] = useState<OpenPlay>();

  if (!opened) {
    return (
      <StageOverview
        pathId={pathId}
        stageId={stageId}
        onStart={async () => setOpened(await openPlay(pathId, stageId))}
      />
    );
  }
  const { play, run, isRepeat } = opened;
  return (
    <Workout
      play={play}
      runId={run.id}
      finale={(openValues) => (
        <StageReward run={run} isRepeat={isRepeat} onOpenValues={openValues} />
      )}
    />
  );
}
