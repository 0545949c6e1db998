import type { ReactElement } from 'react';

import { useParams } from '../../navigation/useNav';
import { Panel } from './panel/Panel';
import { SessionLoader } from './parts/SessionLoader';

export function LivePanelScreen(): ReactElement {
  const { sessionId } = useParams('LivePanel');
  return (
    <SessionLoader sessionId={sessionId}>
      {(session, plan) => (
        <Panel key={session.id} session={session} plan={plan} />
      )}
    </SessionLoader>
  );
}
