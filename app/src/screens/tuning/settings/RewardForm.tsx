import { LIMITS } from '@gym/core/api/limits';
import {
  DEFAULT_REWARD_CONFIG,
  type RewardConfig,
  rewardConfig,
} from '@gym/core/rewards/config';
import { rewardSetting } from '@gym/core/tuning/api';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormNumber } from '../../../components/form/FormNumber';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { useDebounced } from '../../../hooks/useDebounced';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { ForecastPanel } from '../forecast/ForecastPanel';
import { useRewardForm } from './useRewardForm';

export function RewardForm({ saved }: { saved: RewardConfig }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { form, isBusy, error, save, fillDefaults } = useRewardForm(saved);
  const typed = useDebounced(useWatch({ control: form.control }));
  const draft = useMemo(() => rewardConfig.safeParse(typed).data, [typed]);
  return (
    <Screen
      wide
      title={t('tuning.title')}
      action={
        <IconButton
          icon="time-outline"
          label={t('tuning.changes')}
          onPress={() => nav.go('SettingChanges')}
        />
      }
      footer={
        <Column>
          <ErrorNotice error={error} />
          <Button label={t('common.save')} busy={isBusy} onPress={save} />
        </Column>
      }
    >
      <Row wrap gap="lg" align="flex-start">
        <Column gap="md" style={styles.half}>
          <Text variant="small" color="textSecondary">
            {t('tuning.intro', { max: LIMITS.rewardSetting })}
          </Text>
          {rewardSetting.options.map((setting) => (
            <FormNumber
              key={setting}
              control={form.control}
              name={setting}
              label={t(`tuning.labels.${setting}`)}
              hint={`${t(`tuning.hints.${setting}`)} ${t('tuning.standard', { value: DEFAULT_REWARD_CONFIG[setting] ?? t('tuning.noLimit') })}`}
            />
          ))}
          <Button
            variant="secondary"
            label={t('tuning.reset')}
            onPress={fillDefaults}
          />
        </Column>
        <Column gap="md" style={styles.half}>
          <ForecastPanel rewardConfig={draft} />
        </Column>
      </Row>
    </Screen>
  );
}

// Side by side where both fit, else one below the other.
const styles = StyleSheet.create({
  half: { flexBasis: 320, flexGrow: 1, flexShrink: 1 },
});
