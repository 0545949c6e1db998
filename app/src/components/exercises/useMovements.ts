import { lookUpMovements } from '@gym/core/library/api';
import type { Movement } from '@gym/core/library/schemas';
import { movementKey } from '@gym/core/paths/movements';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useIsShown } from '../../hooks/useIsShown';
import { call } from '../../services/api/call';
import { useStudio } from '../../store/account';

/** The library entries of these names. A name that was never saved has none. */
export function useMovements(wanted: string[]): UseQueryResult<Movement[]> {
  const { userId, studioId } = useStudio();
  const names = [...new Set(wanted)].sort();
  return useQuery({
    queryKey: [userId, studioId, 'movements', names],
    queryFn: async () =>
      (await call(lookUpMovements, { params: { studioId }, body: { names } }))
        .movements,
    placeholderData: keepPreviousData,
    subscribed: useIsShown(),
  });
}

export function movementNamed(
  movements: Movement[] | undefined,
  name: string
): Movement | undefined {
  return movements?.find(
    (entry) => movementKey(entry.name) === movementKey(name)
  );
}
