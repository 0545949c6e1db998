import { retireBadge, saveBadge } from '@gym/core/badges/api';
import { BADGE_ICONS, badgeIcon, badgeInput } from '@gym/core/badges/schemas';
import { type Badge, BADGE_RULES } from '@gym/core/rewards/badges';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormNumber } from '../../../components/form/FormNumber';
import { FormText } from '../../../components/form/FormText';
import { useZodForm } from '../../../components/form/useZodForm';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { confirm } from '../../../components/ui/confirm';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { IconButton } from '../../../components/ui/IconButton';
import { PillSelector } from '../../../components/ui/PillSelector';
import { useT } from '../../../i18n/useT';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { useNav } from '../../../navigation/useNav';
import { useCommand } from '../../../services/api/useCommand';
import { useStudio } from '../../../store/account';
import { newId } from '../../../utils/newId';
import { type BadgeLook, LookChooser } from './LookChooser';

export function BadgeForm({ badge }: { badge?: Badge }): ReactElement {
  const t = useT();
  const nav = useNav();
  const [badgeId] = useState(() => badge?.id ?? newId());
  const params = { studioId: useStudio().studioId, badgeId };
  const form = useZodForm(badgeInput, {
    name: badge?.name ?? '',
    ruleType: badge?.ruleType ?? 'stages',
    threshold: badge?.threshold ?? 10,
  });
  const { control } = form;
  const ruleType = useWatch({ control, name: 'ruleType' });
  const [look, setLook] = useState<BadgeLook>();
  const allowLeaving = useLeaveGuard(form.formState.isDirty || Boolean(look));
  const saving = useCommand(saveBadge);
  const retiring = useCommand(retireBadge);
  const stored = badge?.icon ?? BADGE_ICONS[0];

  function onSuccess(): void {
    allowLeaving();
    nav.backTo('BadgeAdmin');
  }

  const save = form.handleSubmit((input) =>
    saving.mutate({ params, body: { ...input, ...look } }, { onSuccess })
  );

  async function retire(): Promise<void> {
    const isSure = await confirm({
      title: t('members.badges.retireQuestion'),
      message: t('members.badges.retireEffect'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isSure) retiring.mutate({ params }, { onSuccess });
  }

  return (
    <Screen
      title={t(badge ? 'members.badges.edit' : 'members.badges.create')}
      action={
        badge && (
          <IconButton
            icon="trash-outline"
            label={t('common.remove')}
            onPress={() => void retire()}
          />
        )
      }
      footer={
        <>
          <ErrorNotice error={saving.error ?? retiring.error} />
          <Button
            label={t('common.save')}
            busy={saving.isPending || retiring.isPending}
            onPress={() => void save()}
          />
        </>
      }
    >
      <FormText
        control={control}
        name="name"
        label={t('members.badges.name')}
      />
      <PillSelector
        label={t('members.badges.rule')}
        options={BADGE_RULES.map((value) => ({
          value,
          label: t(`members.badges.rules.${value}`),
        }))}
        value={ruleType}
        onChange={(value) =>
          form.setValue('ruleType', value, { shouldDirty: true })
        }
      />
      <FormNumber
        control={control}
        name="threshold"
        label={t(`members.badges.goals.${ruleType}`)}
        hint={t('members.badges.atOnce')}
      />
      <LookChooser
        stored={stored}
        look={look ?? { icon: badgeIcon.safeParse(stored).data }}
        onChange={setLook}
      />
    </Screen>
  );
}
