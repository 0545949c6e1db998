import { type ClassDraft, startOfDraft } from '@gym/core/sessions/classDraft';
import { recurrenceInput } from '@gym/core/sessions/schemas';
import { findClashes } from '@gym/core/sessions/timetableApi';
import { weekdayOf } from '@gym/core/time/days';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Notice } from '../../../components/ui/Notice';
import { formatDateTime } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { call } from '../../../services/api/call';
import { useStudio } from '../../../store/account';
import type { Edited } from './edited';

const CLASHES_NAMED = 3;

interface Props {
  control: Control<ClassDraft>;
  edited: Edited;
}

/** Only a warning: a trainer may well look after two rooms. */
export function ClashWarning({
  control,
  edited: { session, series },
}: Props): ReactElement | null {
  const t = useT();
  const {
    studioId,
    studio: { timeZone },
  } = useStudio();
  const draft = useWatch({ control }) as ClassDraft;
  const following = draft.scope === 'following';
  const rule = recurrenceInput.safeParse(
    following ? { ...draft, weekdays: [weekdayOf(draft.firstDate)] } : draft
  ).data;
  const body = {
    trainerId: draft.trainerId,
    durationMin: draft.durationMin,
    when:
      rule && !draft.weekly && !following
        ? { startsAt: startOfDraft(rule, timeZone) }
        : (rule ?? { startsAt: '' }),
    exceptSessionId: session?.id,
    exceptSeriesId: (following ? session?.seriesId : series?.id) ?? undefined,
  };
  const enabled = findClashes.body.safeParse(body).success;
  // The answer depends on the body, which useCall leaves out of its key.
  const clashes = useQuery({
    queryKey: ['clashes', studioId, body],
    queryFn: () => call(findClashes, { params: { studioId }, body }),
    enabled,
    gcTime: 0,
  }).data?.clashes;
  if (!clashes?.length) return null;

  const lines = clashes
    .slice(0, CLASHES_NAMED)
    .map(
      ({ title, startsAt }) =>
        `${title} · ${formatDateTime(startsAt, timeZone)}`
    );
  if (clashes.length > CLASHES_NAMED) lines.push('…');
  return (
    <Notice
      tone="warning"
      text={[t('timetable.form.clash'), ...lines].join('\n')}
    />
  );
}
