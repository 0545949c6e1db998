import { adjustBalance, adjustmentInput } from '@gym/core/members/api';
import { type ReactElement, useState } from 'react';

import { FormNumber } from '../../components/form/FormNumber';
import { FormText } from '../../components/form/FormText';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Notice } from '../../components/ui/Notice';
import { useT } from '../../i18n/useT';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useNav, useParams } from '../../navigation/useNav';
import { useCommand } from '../../services/api/useCommand';
import { useStudio } from '../../store/account';
import { newId } from '../../utils/newId';

const BALANCES = ['xp', 'stars', 'hearts'] as const;

export function AdjustmentScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { studioId } = useStudio();
  const { membershipId } = useParams('Adjustment');
  // Made once, so that saving again after a lost reply counts once.
  const [id] = useState(newId);
  const form = useZodForm(
    adjustmentInput.refine((input) => BALANCES.some((kind) => input[kind]), {
      path: ['xp'],
      error: t('members.noAmount'),
    }),
    { note: '', xp: null, stars: null, hearts: null }
  );
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const saving = useCommand(adjustBalance);
  const save = form.handleSubmit((input) =>
    saving.mutate(
      { params: { studioId, membershipId }, body: { ...input, id } },
      {
        onSuccess() {
          allowLeaving();
          nav.backTo('Member', { membershipId });
        },
      }
    )
  );

  return (
    <Screen
      title={t('members.adjust')}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button
            label={t('common.save')}
            busy={saving.isPending}
            onPress={() => void save()}
          />
        </>
      }
    >
      <Notice text={t('members.adjustHint')} />
      {BALANCES.map((kind) => (
        <FormNumber
          key={kind}
          control={form.control}
          name={kind}
          label={t(`members.balances.${kind}`)}
          signed
        />
      ))}
      <FormText control={form.control} name="note" label={t('members.note')} />
    </Screen>
  );
}
