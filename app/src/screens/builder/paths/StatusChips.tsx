import type { ReactElement } from 'react';

import { Chip } from '../../../components/ui/Chip';
import { useT } from '../../../i18n/useT';

export function StatusChips({
  published,
  isEdited,
}: {
  published: boolean;
  isEdited: boolean;
}): ReactElement {
  const t = useT();
  return (
    <>
      {published ? (
        <Chip
          icon="checkmark-circle"
          color="good"
          label={t('builder.status.published')}
        />
      ) : (
        <Chip icon="eye-off" label={t('builder.status.draft')} />
      )}
      {isEdited && (
        <Chip
          icon="pencil"
          color="warning"
          label={t('builder.status.unsaved')}
        />
      )}
    </>
  );
}
