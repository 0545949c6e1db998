import type { Best } from '@gym/core/rewards/bests';
import { placeholder, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { statement } from '../db/statement';

const measured = sql`exercise_logs l
  where l.membership_id = ${placeholder('membershipId')} and l.value is not null`;
const ofSeries = sql`${measured} and l.movement_id = s.movement_id and l.unit = s.unit`;

// Hops through the index from one exercise and unit to the next, so the cost
// follows the number of bests and not the number of logs.
const selectBests = statement<Best>(
  'select_bests',
  sql`with recursive series as (
    (select movement_id, unit from ${measured} order by 1, 2 limit 1)
    union all
    select following.* from series s, lateral (
      select l.movement_id, l.unit from ${measured}
        and (l.movement_id, l.unit) > (s.movement_id, s.unit)
      order by 1, 2 limit 1) following
  )
  select s.movement_id as "movementId", m.name, s.unit,
    m.lower_is_better as "lowerIsBetter", best.value,
    (select to_json(min(logged_at)) from ${ofSeries} and l.value = best.value) as "achievedAt",
    latest.value as "lastValue", to_json(latest.logged_at) as "lastAt"
  from series s
  join movements m on m.id = s.movement_id
  cross join lateral (
    select case when m.lower_is_better then min(value) else max(value) end as value
    from ${ofSeries}) best
  cross join lateral (
    select value, logged_at from ${ofSeries} order by logged_at desc limit 1) latest
  order by m.name_key, s.unit`
);

export async function readBests(db: Db, membershipId: string): Promise<Best[]> {
  const rows = await selectBests(db, { membershipId });
  return rows.map((row) => ({
    ...row,
    achievedAt: new Date(row.achievedAt).toISOString(),
    lastAt: new Date(row.lastAt).toISOString(),
  }));
}
