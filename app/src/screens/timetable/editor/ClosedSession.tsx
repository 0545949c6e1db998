import { restoreSession } from '@gym/core/sessions/api';
import type { Session } from '@gym/core/sessions/schemas';
import type { ReactElement } from 'react';

import { Column } from '../../../components/layout/Column';
import { EmptyState } from '../../../components/layout/EmptyState';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { useT } from '../../../i18n/useT';
import { useCommand } from '../../../services/api/useCommand';
import { useStudio } from '../../../store/account';

export function ClosedSession({ session }: { session: Session }): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const restoring = useCommand(restoreSession);
  const isCancelled = session.status === 'cancelled';

  return (
    <Column>
      <EmptyState
        icon="calendar"
        title={session.title}
        message={t(isCancelled ? 'timetable.isCancelled' : 'timetable.isOver')}
      />
      <ErrorNotice error={restoring.error} />
      {isCancelled && (
        <Button
          label={t('timetable.restore')}
          busy={restoring.isPending}
          onPress={() =>
            restoring.mutate({ params: { studioId, sessionId: session.id } })
          }
        />
      )}
    </Column>
  );
}
