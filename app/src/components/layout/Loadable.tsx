import type { ReactNode } from 'react';

import { refusalText } from '../../i18n/refusalText';
import { useT } from '../../i18n/useT';
import { Unreachable } from '../../services/api/errors';
import { Spinner } from '../ui/Spinner';
import { EmptyState } from './EmptyState';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** What to show in place of the children, or false if there is content. */
  empty?: (data: NoInfer<Data>) => ReactNode;
  children: (data: NoInfer<Data>) => ReactNode;
}

/** What was read before stays in view when reading it again fails. */
export function Loadable<Data>({
  query,
  empty,
  children,
}: Props<Data>): ReactNode {
  const t = useT();
  const { data, error, refetch } = query;
  if (data !== undefined) return empty?.(data) || children(data);
  if (!error) return <Spinner />;
  return (
    <EmptyState
      icon={error instanceof Unreachable ? 'cloud-offline' : 'alert-circle'}
      title={t('common.loadFailed')}
      message={refusalText(error)}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
