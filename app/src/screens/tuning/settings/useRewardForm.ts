import {
  DEFAULT_REWARD_CONFIG,
  type RewardConfig,
  rewardConfig,
} from '@gym/core/rewards/config';
import { rewardSetting, updateRewardConfig } from '@gym/core/tuning/api';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useZodForm } from '../../../components/form/useZodForm';
import { showToast } from '../../../components/ui/toast';
import { useT } from '../../../i18n/useT';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { useCommand } from '../../../services/api/useCommand';
import { useStudio } from '../../../store/account';
import { confirmHeartCap } from './confirmHeartCap';

interface RewardFormState {
  form: UseFormReturn<RewardConfig>;
  isBusy: boolean;
  error: unknown;
  save: () => void;
  fillDefaults: () => void;
}

export function useRewardForm(saved: RewardConfig): RewardFormState {
  const t = useT();
  const { studioId } = useStudio();
  const form = useZodForm(rewardConfig, saved);
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const saving = useCommand(updateRewardConfig);
  const [error, setError] = useState<unknown>(null);
  useLeaveGuard(isDirty);

  // Another admin's change shows in the fields that were not touched here.
  const { reset } = form;
  useEffect(
    () => reset(saved, { keepDirtyValues: true, keepDirty: true }),
    [reset, saved]
  );

  const save = form.handleSubmit(async (values) => {
    const body = Object.fromEntries(
      rewardSetting.options
        .filter((setting) => dirtyFields[setting])
        .map((setting) => [setting, values[setting]])
    );
    setError(null);
    try {
      const lowersCap = values.maxHearts < saved.maxHearts;
      if (lowersCap && !(await confirmHeartCap(studioId, values.maxHearts)))
        return;
      const reply = await saving.mutateAsync({ params: { studioId }, body });
      reset(reply.rewardConfig);
      showToast(t('common.saved'));
    } catch (failure) {
      setError(failure);
    }
  });

  return {
    form,
    isBusy: isSubmitting,
    error,
    save: () => void save(),
    fillDefaults() {
      for (const setting of rewardSetting.options) {
        form.setValue(setting, DEFAULT_REWARD_CONFIG[setting], {
          shouldDirty: true,
          shouldValidate: true,
        });
      }
    },
  };
}
