import type { Exercise } from '@gym/core/paths/schemas';
import { getSession } from '@gym/core/sessions/api';
import { statusAt, timesOf } from '@gym/core/sessions/lifecycle';
import type { Session } from '@gym/core/sessions/schemas';
import type { ReactElement } from 'react';

import { Loadable } from '../../../components/layout/Loadable';
import { Screen } from '../../../components/layout/Screen';
import { useT } from '../../../i18n/useT';
import { serverNow } from '../../../services/api/serverClock';
import { useCall } from '../../../services/api/useCall';
import { useStudio } from '../../../store/account';
import { SessionOver } from './SessionOver';

interface Props {
  sessionId: string;
  children: (session: Session, plan: Exercise[]) => ReactElement;
}

/** Shows its children for as long as the session is coming or live. */
export function SessionLoader({ sessionId, children }: Props): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const query = useCall(getSession, { params: { studioId, sessionId } });
  if (!query.data) {
    return (
      <Screen title={t('live.title')}>
        <Loadable query={query}>{() => null}</Loadable>
      </Screen>
    );
  }

  const { session, plan } = query.data;
  const status = statusAt(timesOf(session), serverNow());
  return status === 'ended' || status === 'cancelled' ? (
    <Screen title={session.title}>
      <SessionOver status={status} />
    </Screen>
  ) : (
    children(session, plan)
  );
}
