import type { RewardConfig } from '@gym/core/rewards/config';
import { forecast } from '@gym/core/tuning/forecast';
import {
  ACTIVITIES,
  FREQUENCIES,
  type Habit,
} from '@gym/core/tuning/simulation';
import { type ReactElement, useMemo, useState } from 'react';

import { Loadable } from '../../../components/layout/Loadable';
import { Heading } from '../../../components/ui/Heading';
import { Notice } from '../../../components/ui/Notice';
import { PillSelector } from '../../../components/ui/PillSelector';
import { Spinner } from '../../../components/ui/Spinner';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { useTraining } from '../../../store/training';
import { useShop } from '../../shop/useShop';
import { ForecastResult } from './ForecastResult';

interface Props {
  /** Missing while a field holds no valid number. */
  rewardConfig: RewardConfig | undefined;
}

export function ForecastPanel({ rewardConfig }: Props): ReactElement {
  const t = useT();
  const rules = useTraining()?.rules;
  const shop = useShop();
  const items = shop.data?.items;
  const [habit, setHabit] = useState<Habit>({
    frequency: 'threeTimes',
    activity: 'stages',
  });
  const result = useMemo(
    () =>
      rules &&
      items &&
      rewardConfig &&
      forecast({ ...rules, rewardConfig }, items, habit),
    [rules, items, rewardConfig, habit]
  );
  return (
    <>
      <Heading title={t('tuning.forecast')} />
      <Text variant="small" color="textSecondary">
        {t('tuning.assumption')}
      </Text>
      <PillSelector
        label={t('tuning.frequency')}
        options={FREQUENCIES.map((value) => ({
          value,
          label: t(`tuning.${value}`),
        }))}
        value={habit.frequency}
        onChange={(frequency) => setHabit({ ...habit, frequency })}
      />
      <PillSelector
        label={t('tuning.activity')}
        options={ACTIVITIES.map((value) => ({
          value,
          label: t(`tuning.${value}`),
        }))}
        value={habit.activity}
        onChange={(activity) => setHabit({ ...habit, activity })}
      />
      {rules?.paths.length === 0 && <Notice text={t('tuning.noPaths')} />}
      {rewardConfig ? (
        <Loadable query={shop}>
          {() => (result ? <ForecastResult result={result} /> : <Spinner />)}
        </Loadable>
      ) : (
        <Notice text={t('tuning.incomplete')} />
      )}
    </>
  );
}
