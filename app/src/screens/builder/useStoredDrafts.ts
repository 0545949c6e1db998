import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useStudio } from '../../store/account';
import { loadDrafts, usePathDrafts } from '../../store/pathDrafts';

/** Reads the device's drafts once. Until then no path may be edited, or one would be overwritten. */
export function useStoredDrafts(): Pick<UseQueryResult, 'error' | 'refetch'> & {
  loaded: boolean;
} {
  const { membershipId } = useStudio();
  const loaded = usePathDrafts((state) => state.loaded);
  const { error, refetch } = useQuery({
    queryKey: [membershipId, 'pathDrafts'],
    queryFn: () => loadDrafts().then(() => true),
    enabled: !loaded,
  });
  return { loaded, error, refetch };
}
