import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { useT } from '../../i18n/useT';
import { useParams } from '../../navigation/useNav';
import { Following } from './parts/Following';
import { OpenSessionCard } from './parts/OpenSessionCard';
import { SessionLoader } from './parts/SessionLoader';

export function LiveSessionScreen(): ReactElement {
  const t = useT();
  const { sessionId } = useParams('LiveSession');
  return (
    <SessionLoader sessionId={sessionId}>
      {(session) =>
        session.own?.joined ? (
          <Following key={session.id} session={session} />
        ) : (
          <Screen title={t('live.title')}>
            <OpenSessionCard session={session} />
          </Screen>
        )
      }
    </SessionLoader>
  );
}
