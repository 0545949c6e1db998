import {
  cancelSession,
  createSession,
  updateSession,
} from '@gym/core/sessions/api';
import {
  changesTo,
  type ClassDraft,
  classDraft,
  startOfDraft,
} from '@gym/core/sessions/classDraft';
import { classInput, recurrenceInput } from '@gym/core/sessions/schemas';
import {
  cancelSeries,
  createSeries,
  updateSeries,
} from '@gym/core/sessions/timetableApi';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useZodForm } from '../../../components/form/useZodForm';
import { confirm } from '../../../components/ui/confirm';
import { showToast } from '../../../components/ui/toast';
import { useT } from '../../../i18n/useT';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { useNav } from '../../../navigation/useNav';
import { call } from '../../../services/api/call';
import { refreshReads } from '../../../services/api/queryClient';
import { serverNow } from '../../../services/api/serverClock';
import { useStudio } from '../../../store/account';
import { newId } from '../../../utils/newId';
import { draftFrom, type Edited } from './edited';
import { SCOPE_TEXTS } from './scopeTexts';

interface ClassFormState {
  form: UseFormReturn<ClassDraft>;
  isBusy: boolean;
  error: unknown;
  save: () => void;
  callOff: () => void;
}

export function useClassForm(
  edited: Edited,
  startsWeekly: boolean
): ClassFormState {
  const t = useT();
  const nav = useNav();
  const { studioId, membershipId, studio } = useStudio();
  const { timeZone } = studio;
  const { session, series } = edited;
  // Made once, so that saving again after a lost reply makes no second class.
  const [id] = useState(() => (session ?? series)?.id ?? newId());
  const [opened] = useState(() =>
    draftFrom(edited, {
      now: serverNow(),
      timeZone,
      membershipId,
      startsWeekly,
    })
  );
  const form = useZodForm(classDraft, opened);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const ofSession = { studioId, sessionId: id };
  const ofSeries = { studioId, seriesId: id };

  const change = useMutation({
    mutationFn: (send: () => Promise<unknown>) => send(),
    onSettled: () => void refreshReads(),
  });

  function submit(send: () => Promise<unknown>, done: string): void {
    change.mutate(send, {
      onSuccess() {
        showToast(done);
        allowLeaving();
        nav.back();
      },
    });
  }

  function store(draft: ClassDraft): Promise<unknown> {
    const params = { studioId };
    const fields = classInput.parse(draft);
    if (draft.weekly) {
      const body = { ...fields, ...recurrenceInput.parse(draft) };
      return series
        ? call(updateSeries, {
            params: ofSeries,
            body: changesTo<typeof body>(opened, body),
          })
        : call(createSeries, { params, body: { ...body, id } });
    }
    const body = { ...fields, startsAt: startOfDraft(draft, timeZone) };
    if (!session) return call(createSession, { params, body: { ...body, id } });
    const before = { ...opened, startsAt: startOfDraft(opened, timeZone) };
    return call(updateSession, {
      params: ofSession,
      body: { ...changesTo<typeof body>(before, body), scope: draft.scope },
    });
  }

  const save = form.handleSubmit((draft) =>
    submit(() => store(draft), t('common.saved'))
  );

  async function callOff(): Promise<void> {
    const scope = form.getValues('scope');
    const isSure = await confirm({
      title: t(`timetable.callOff.${series ? 'series' : SCOPE_TEXTS[scope]}`),
      message: t('timetable.callOff.hint'),
      confirmLabel: t('timetable.callOff.confirm'),
      cancelLabel: t('timetable.callOff.keep'),
      destructive: true,
    });
    if (!isSure) return;
    submit(
      () =>
        series
          ? call(cancelSeries, { params: ofSeries })
          : call(cancelSession, { params: ofSession, query: { scope } }),
      t('timetable.callOff.done')
    );
  }

  return {
    form,
    isBusy: change.isPending,
    error: change.error,
    save: () => void save(),
    callOff: () => void callOff(),
  };
}
