import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormNumber } from '../../../components/form/FormNumber';
import { FormText } from '../../../components/form/FormText';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Notice } from '../../../components/ui/Notice';
import { PillSelector } from '../../../components/ui/PillSelector';
import { useT } from '../../../i18n/useT';
import { isRefusal } from '../../../services/api/errors';
import { ClashWarning } from './ClashWarning';
import type { Edited } from './edited';
import { PlanField } from './PlanField';
import { SCOPE_TEXTS } from './scopeTexts';
import { TrainerField } from './TrainerField';
import { useClassForm } from './useClassForm';
import { WhenFields } from './WhenFields';

interface Props {
  edited: Edited;
  startsWeekly: boolean;
}

export function ClassForm({ edited, startsWeekly }: Props): ReactElement {
  const t = useT();
  const { form, isBusy, error, save, callOff } = useClassForm(
    edited,
    startsWeekly
  );
  const { control, formState } = form;
  const scope = useWatch({ control, name: 'scope' });
  const { session, series } = edited;
  const isLive = session?.status === 'live';
  const mayBeBadMove =
    scope === 'following' && isRefusal(error, 'invalid_input');

  return (
    <Screen
      title={t(
        `timetable.form.${series ? 'editSeries' : session ? 'edit' : 'create'}`
      )}
      footer={
        <>
          {Object.keys(formState.errors).length > 0 && (
            <Notice tone="bad" text={t('timetable.form.check')} />
          )}
          {mayBeBadMove ? (
            <Notice tone="bad" text={t('timetable.form.cannotMove')} />
          ) : (
            <ErrorNotice error={error} />
          )}
          <Button label={t('common.save')} busy={isBusy} onPress={save} />
        </>
      }
    >
      {series && <Notice tone="info" text={t('timetable.form.seriesHint')} />}
      {session?.seriesId && !isLive && (
        <PillSelector
          label={t('timetable.form.scope')}
          options={(['one', 'following'] as const).map((value) => ({
            value,
            label: t(`timetable.form.scopes.${SCOPE_TEXTS[value]}`),
          }))}
          value={scope}
          onChange={(tapped) => form.setValue('scope', tapped)}
        />
      )}
      <FormText
        control={control}
        name="title"
        label={t('timetable.form.title')}
      />
      {!isLive && <WhenFields form={form} isNew={!session && !series} />}
      <FormNumber
        control={control}
        name="durationMin"
        label={t('timetable.form.duration')}
      />
      <TrainerField control={control} />
      <ClashWarning control={control} edited={edited} />
      <FormNumber
        control={control}
        name="capacity"
        label={t('timetable.form.capacity')}
        hint={t('timetable.form.capacityHint')}
      />
      <PlanField control={control} />
      {(session ?? series) && (
        <Button
          variant="danger"
          label={t(
            `timetable.callOff.${series ? 'series' : SCOPE_TEXTS[scope]}`
          )}
          disabled={isBusy}
          onPress={callOff}
        />
      )}
    </Screen>
  );
}
