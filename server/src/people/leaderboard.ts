import { Refusal } from '@gym/core/api/refusals';
import { ACTIVITY_DAYS, type Board, type Placing } from '@gym/core/people/api';
import { DAY_MS, dayOf, mondayOf, toIso } from '@gym/core/time/days';
import { type SQL, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { readPage } from '../sessions/paging';

export interface BoardRequest {
  studioId: string;
  membershipId: string;
  timeZone: string;
  board: Board;
  cursor?: string;
}

interface Scoring {
  score: SQL;
  reachedAt: SQL;
  join?: SQL;
}

function scoringOf(request: BoardRequest, now: number): Scoring {
  switch (request.board) {
    case 'xp':
      return { score: sql`m.xp`, reachedAt: sql`m.xp_reached_at` };
    case 'week': {
      const monday = mondayOf(dayOf(now, request.timeZone));
      const isCurrent = sql`m.week_start = ${monday}::date`;
      return {
        score: sql`case when ${isCurrent} then m.week_xp else 0 end`,
        reachedAt: sql`case when ${isCurrent} then m.week_reached_at end`,
      };
    }
    case 'activity':
      return {
        score: sql`coalesce(a.credited, 0)`,
        reachedAt: sql`a.last_at`,
        join: sql`left join (
          select membership_id, count(*) as credited, max(credited_at) as last_at
          from participations
          where studio_id = ${request.studioId}
            and credited_at >= ${toIso(now - ACTIVITY_DAYS * DAY_MS)}::timestamptz
          group by membership_id) a on a.membership_id = m.id`,
      };
  }
}

export async function readLeaderboard(
  db: Db,
  request: BoardRequest,
  now: number
): Promise<{ rows: Placing[]; own: Placing; nextCursor: string | null }> {
  const { score, reachedAt, join = sql`` } = scoringOf(request, now);
  const scored = sql`(
    select m.id, m.user_id, m.role, m.joined_at, ${score} as score,
      coalesce(${reachedAt}, m.joined_at) as reached_at
    from memberships m ${join}
    where m.studio_id = ${request.studioId} and m.active)`;
  const order = sql`s.score desc, s.reached_at, s.joined_at, s.id`;
  const person = sql`s.id as "membershipId", s.score::float8 as score,
    coalesce(u.display_name, '') as "displayName"`;

  const page = await readPage(request.cursor, async ({ limit, offset }) => {
    // Names are joined to the page alone, not to the whole studio.
    const { rows } = await db.execute<Omit<Placing, 'rank'>>(sql`
      select ${person}
      from (select * from ${scored} s where s.role = 'member'
            order by ${order} limit ${limit} offset ${offset}) s
      join users u on u.id = s.user_id
      order by ${order}`);
    return rows.map((row, index) => ({ ...row, rank: offset + index + 1 }));
  });

  async function countOwnPlace(): Promise<Placing | undefined> {
    const { rows } = await db.execute<Placing>(sql`
      select ${person},
        case when s.role = 'member' then (
          select count(*)::int + 1 from ${scored} o
          where o.role = 'member'
            and (-o.score, o.reached_at, o.joined_at, o.id)
              < (-s.score, s.reached_at, s.joined_at, s.id)) end as rank
      from ${scored} s join users u on u.id = s.user_id
      where s.id = ${request.membershipId}`);
    return rows[0];
  }

  const own =
    page.rows.find((row) => row.membershipId === request.membershipId) ??
    (await countOwnPlace());
  if (!own) throw new Refusal('not_found');
  return { ...page, own };
}
