import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/layout/EmptyState';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';

export function SessionOver({
  status,
}: {
  status: 'ended' | 'cancelled';
}): ReactElement {
  const t = useT();
  const nav = useNav();
  return (
    <EmptyState
      icon={status === 'ended' ? 'flag' : 'close-circle'}
      title={t(`live.${status}`)}
      action={{ label: t('common.done'), onPress: nav.back }}
    />
  );
}
