import type { ReplyOf } from '@gym/core/api/endpoint';
import { searchMovements } from '@gym/core/library/api';
import type { Movement } from '@gym/core/library/schemas';

import { useDebounced } from '../../hooks/useDebounced';
import { type PagedList, usePagedCall } from '../../services/api/usePagedCall';
import { useStudio } from '../../store/account';

export function useLibrarySearch(
  typed: string
): PagedList<Movement, ReplyOf<typeof searchMovements>> {
  const { studioId } = useStudio();
  const search = useDebounced(typed.trim());
  return usePagedCall(
    searchMovements,
    { params: { studioId }, query: { search } },
    (reply) => reply.movements,
    { keepPrevious: true }
  );
}
