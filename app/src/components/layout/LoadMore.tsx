import type { ReactElement } from 'react';

import { useT } from '../../i18n/useT';
import type { Paging } from '../../services/api/usePagedCall';
import { Button } from '../ui/Button';

export function LoadMore({ list }: { list: Paging }): ReactElement | null {
  const t = useT();
  if (!list.hasMore) return null;
  return (
    <Button
      label={t('common.loadMore')}
      variant="ghost"
      busy={list.isLoadingMore}
      onPress={list.loadMore}
    />
  );
}
