import { LIMITS } from '@gym/core/api/limits';

export interface Slice {
  limit: number;
  offset: number;
}

/** Reads one row more than a page holds, to learn whether another follows. */
export async function readPage<Row>(
  cursor: string | undefined,
  read: (slice: Slice) => Promise<Row[]>
): Promise<{ rows: Row[]; nextCursor: string | null }> {
  const offset = Number(cursor ?? 0);
  const rows = await read({ limit: LIMITS.page + 1, offset });
  return {
    rows: rows.slice(0, LIMITS.page),
    nextCursor: rows.length > LIMITS.page ? String(offset + LIMITS.page) : null,
  };
}
