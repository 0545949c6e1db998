import { entryStates } from '@gym/core/paths/status';
import type { OpenRun } from '@gym/core/rewards/api';
import { totalOf } from '@gym/core/rewards/ledger';
import { streakDaysOf } from '@gym/core/rewards/streak';
import type { Training } from '@gym/core/sync/predict';
import { recapOf } from '@gym/core/sync/runs';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/ui/Button';
import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import { useOnline } from '../../services/api/connection';
import { useSyncStatus, useTraining } from '../../store/training';
import type { Celebration } from '../reward/celebration';
import { RewardPages } from '../reward/parts/RewardPages';

interface Props {
  run: OpenRun;
  isRepeat: boolean;
  onOpenValues: () => void;
}

function celebrationOf(
  training: Training,
  { run, isRepeat }: Omit<Props, 'onOpenValues'>
): Celebration {
  const { standing, rules } = training;
  const { rewards, badges } = recapOf(training, run.id);
  const path = rules.paths.find(({ id }) => id === run.pathId);
  const endsPath =
    !isRepeat &&
    path &&
    entryStates(path, standing).every(({ status }) => status === 'completed');
  return {
    kind: endsPath ? 'path' : 'stage',
    title: endsPath ? run.pathTitle : run.stageTitle,
    rewards,
    xpBefore: Math.max(0, standing.xp - totalOf(rewards).xp),
    streakDays: streakDaysOf(standing.streak),
    badges,
  };
}

export function StageReward(props: Props): ReactElement | null {
  const t = useT();
  const nav = useNav();
  const training = useTraining();
  const online = useOnline();
  const { error } = useSyncStatus();
  // Taken once: no number may move when the server answers.
  const [celebration] = useState(
    () => training && celebrationOf(training, props)
  );
  if (!training || !celebration) return null;

  const { id, stageId } = props.run;
  return (
    <RewardPages
      celebration={{ ...celebration, bests: recapOf(training, id).bests }}
      waiting={
        (!online || !!error) && training.waitingStageIds.includes(stageId)
      }
      doneLabel={t('reward.backToMap')}
      onDone={() => nav.backTo('Home')}
      extra={
        <Button
          variant="ghost"
          size="small"
          icon="create-outline"
          label={t('player.value.open')}
          onPress={props.onOpenValues}
        />
      }
    />
  );
}
