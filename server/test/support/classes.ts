import { randomUUID } from 'node:crypto';

import { getMe } from '@gym/core/accounts/api';
import { listSessions } from '@gym/core/sessions/api';
import type { Session } from '@gym/core/sessions/schemas';

import { DAY, MINUTE } from './clock';
import type { Member, TestServer } from './server';

export const MONDAY_MORNING = '2027-01-11T09:00:00Z';

export function planned(name: string, fields = {}) {
  return {
    id: randomUUID(),
    name,
    mode: 'timed',
    sets: 1,
    workSec: 60,
    ...fields,
  } as const;
}

/** A new studio, with the clock set back, and short ways to run its classes. */
export async function studioWithClasses(
  server: TestServer,
  now = MONDAY_MORNING
) {
  const { clock } = server;
  clock.set(now);
  const studio = await server.newStudio();

  async function call(
    who: Member,
    method: Parameters<TestServer['call']>[1],
    path: string,
    body?: object
  ) {
    const reply = await server.call(who, method, studio.url + path, body);
    if (reply.status < 300) return reply.body;
    throw Object.assign(new Error(reply.body.message), {
      status: reply.status,
      code: reply.body.code,
    });
  }

  async function create(fields: object): Promise<Session> {
    return (
      await call(studio.trainer, 'POST', '/sessions', {
        title: 'HIIT',
        ...fields,
      })
    ).session;
  }

  return {
    ...studio,
    call,
    /** An hour's class that starts now, unless `fields` say otherwise. */
    schedule: (fields = {}) =>
      create({ startsAt: clock.iso(), durationMin: 60, ...fields }),
    startNow: (fields = {}) => create({ spontaneous: true, ...fields }),
    /** Mondays at 18:00 from 11 January, unless `fields` say otherwise. */
    async weekly(fields = {}): Promise<{ id: string }> {
      const body = {
        title: 'Yoga',
        weekdays: [1],
        localTime: '18:00',
        firstDate: '2027-01-11',
        durationMin: 60,
        ...fields,
      };
      return (await call(studio.trainer, 'POST', '/series', body)).series;
    },
    async act(
      who: Member,
      action: string,
      { id }: { id: string }
    ): Promise<Session> {
      return (await call(who, 'POST', `/sessions/${id}/${action}`)).session;
    },
    mark: ({ id }: { id: string }, { membershipId }: Member, present = true) =>
      call(
        studio.trainer,
        'PUT',
        `/sessions/${id}/attendance/${membershipId}`,
        { present }
      ),
    minutesPass: (count: number) => clock.advance(count * MINUTE),
    /** The 62 days from yesterday, or from `from`. */
    async calendar(from = clock.iso(-DAY)) {
      const query = {
        from,
        to: new Date(Date.parse(from) + 62 * DAY).toISOString(),
      };
      return (
        await server.api(studio.member, listSessions, {
          params: studio.params,
          query,
        })
      ).sessions;
    },
    async balanceOf(who: Member) {
      const { xp, stars, hearts, streakDays } = (await server.api(who, getMe))
        .memberships[0]!;
      return { xp, stars, hearts, streakDays };
    },
  };
}
