import { listOpenSessions } from '@gym/core/sessions/api';
import { MINUTE_MS } from '@gym/core/time/days';
import type { ReactElement } from 'react';

import { useOnline } from '../../services/api/connection';
import { useCall } from '../../services/api/useCall';
import { useStudio } from '../../store/account';
import { OpenSessionCard } from './parts/OpenSessionCard';

export function LiveNowCard(): ReactElement {
  const { studioId } = useStudio();
  const online = useOnline();
  // No event tells when the doors of a scheduled session open.
  const { data } = useCall(
    listOpenSessions,
    { params: { studioId } },
    { refetchInterval: MINUTE_MS, enabled: online }
  );
  return (
    <>
      {data?.sessions.map((session) => (
        <OpenSessionCard key={session.id} session={session} />
      ))}
    </>
  );
}
