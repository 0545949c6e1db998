import { listSessions } from '@gym/core/sessions/api';
import type { Session } from '@gym/core/sessions/schemas';
import { addDays, type Day, instantOn, toIso } from '@gym/core/time/days';
import type { UseQueryResult } from '@tanstack/react-query';

import { useCall } from '../../../services/api/useCall';
import { useStudio } from '../../../store/account';

export function useWeekSessions(
  monday: Day
): UseQueryResult<{ sessions: Session[] }> {
  const { studioId, studio } = useStudio();
  const startOf = (day: Day): string =>
    toIso(instantOn(day, '00:00', studio.timeZone));
  return useCall(
    listSessions,
    {
      params: { studioId },
      query: { from: startOf(monday), to: startOf(addDays(monday, 7)) },
    },
    { keepOffline: true }
  );
}
