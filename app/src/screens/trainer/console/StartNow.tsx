import { createSession } from '@gym/core/sessions/api';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { useCommand } from '../../../services/api/useCommand';
import { useStudio } from '../../../store/account';
import { newId } from '../../../utils/newId';

export function StartNow(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { studioId } = useStudio();
  const create = useCommand(createSession);
  // Kept until a reply arrives, so that trying again starts no second session.
  const [id, setId] = useState(newId);

  function start(): void {
    const title = t('attendance.console.defaultTitle');
    create.mutate(
      { params: { studioId }, body: { id, title, spontaneous: true } },
      {
        onSuccess({ session }) {
          setId(newId());
          nav.go('LivePanel', { sessionId: session.id });
        },
      }
    );
  }

  return (
    <>
      <Button
        size="large"
        icon="play"
        label={t('attendance.console.startNow')}
        busy={create.isPending}
        onPress={start}
      />
      <ErrorNotice error={create.error} />
    </>
  );
}
