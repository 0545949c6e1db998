import {
  STARTER_MOVEMENT_KEYS,
  starterMovement,
} from '@gym/core/builder/starters/starters';
import { addMovements } from '@gym/core/library/api';
import type { ReactElement } from 'react';

import { useT } from '../../i18n/useT';
import { useCommand } from '../../services/api/useCommand';
import { useStudio } from '../../store/account';
import { EmptyState } from '../layout/EmptyState';
import { ErrorNotice } from '../ui/ErrorNotice';

export function EmptyLibrary(): ReactElement {
  const t = useT();
  const { studio, studioId, role } = useStudio();
  const add = useCommand(addMovements);

  function addBasics(): void {
    const movements = STARTER_MOVEMENT_KEYS.map((key) =>
      starterMovement(key, studio.defaultLocale)
    );
    add.mutate({ params: { studioId }, body: { movements } });
  }

  const label = t('builder.library.addBasics', {
    count: STARTER_MOVEMENT_KEYS.length,
  });
  return (
    <>
      <EmptyState
        icon="barbell"
        title={t('builder.library.empty')}
        message={t('builder.library.emptyHint')}
        action={role === 'admin' ? { label, onPress: addBasics } : undefined}
      />
      <ErrorNotice error={add.error} />
    </>
  );
}
