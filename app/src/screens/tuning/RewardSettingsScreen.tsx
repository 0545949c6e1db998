import { getRewardConfig } from '@gym/core/tuning/api';
import type { ReactElement } from 'react';

import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { useT } from '../../i18n/useT';
import { useCall } from '../../services/api/useCall';
import { useStudio } from '../../store/account';
import { RewardForm } from './settings/RewardForm';

export function RewardSettingsScreen(): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const config = useCall(getRewardConfig, { params: { studioId } });
  if (config.data) return <RewardForm saved={config.data.rewardConfig} />;
  return (
    <Screen title={t('tuning.title')}>
      <Loadable query={config}>{() => null}</Loadable>
    </Screen>
  );
}
