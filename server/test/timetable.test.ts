import { occurrences } from '@gym/core/sessions/recurrence';
import type { Session } from '@gym/core/sessions/schemas';
import { listSeries } from '@gym/core/sessions/timetableApi';
import { addDays, dayOf, toIso } from '@gym/core/time/days';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { studios } from '../src/studios/tables';
import { planned, studioWithClasses } from './support/classes';
import { DAY, HOUR } from './support/clock';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { clock } = server;

/** In UTC, as "01-11T17:00". */
const starts = (sessions: Session[]) =>
  sessions.map(({ startsAt }) => startsAt.slice(5, 16));
const ids = (sessions: Session[]) => sessions.map(({ id }) => id);
const held = (sessions: Session[]) =>
  sessions.filter(({ status }) => status === 'scheduled');

describe('a weekly series', () => {
  it('keeps 18:00 across the clock change, for eight weeks from its first date', async () => {
    const gym = await studioWithClasses(server);
    await gym.weekly({ firstDate: '2027-03-22' });
    const sessions = await gym.calendar('2027-03-21T00:00:00Z');
    expect(starts(sessions).slice(0, 2)).toEqual([
      '03-22T17:00',
      '03-29T16:00',
    ]);
    expect(sessions).toHaveLength(9);
    expect(sessions[0]).toMatchObject({ title: 'Yoga', trainerName: 'Tom' });
  });

  it('is topped up as time passes, never in the past or beyond its last date', async () => {
    const gym = await studioWithClasses(server);
    await gym.weekly({ firstDate: '2026-12-01', localTime: '09:00' });
    await gym.weekly({
      title: 'Course',
      weekdays: [2],
      lastDate: '2027-01-19',
    });
    expect(starts(await gym.calendar('2026-12-01T00:00:00Z'))).toEqual([
      '01-12T17:00',
      '01-18T08:00',
      '01-19T17:00',
      '01-25T08:00',
    ]);

    clock.advance(100 * DAY);
    await Promise.all([server.runDueWork(), server.runDueWork()]);
    expect(await gym.calendar(clock.iso())).toHaveLength(9);
    expect(starts(await gym.calendar('2027-03-16T00:00:00Z'))[0]).toBe(
      '04-26T07:00'
    );
    expect((await gym.call(gym.admin, 'GET', '/series')).series).toMatchObject([
      { title: 'Yoga' },
    ]);
  });

  it("follows the studio's new time zone", async () => {
    const gym = await studioWithClasses(server);
    await gym.weekly();
    const before = await gym.calendar();
    await server.db
      .update(studios)
      .set({ timeZone: 'Europe/Lisbon' })
      .where(eq(studios.id, gym.id));
    await server.runDueWork();
    const after = await gym.calendar();
    expect(starts(after)[0]).toBe('01-11T18:00');
    expect(ids(after)).toEqual(ids(before));
  });

  it.each([
    { weekdays: [] },
    { weekdays: [8] },
    { localTime: '24:00' },
    { firstDate: '2027-02-30' },
    { firstDate: '9999-12-31' },
    { lastDate: '2027-01-10' },
    { capacity: 201 },
    { durationMin: 181 },
  ])('refuses %j', async (fields) => {
    const gym = await studioWithClasses(server);
    await expect(gym.weekly(fields)).rejects.toMatchObject({
      status: 400,
      code: 'invalid_input',
    });
  });
});

describe('changing the timetable', () => {
  it('changes one session, which later edits of other fields leave where it is', async () => {
    const gym = await studioWithClasses(server);
    const series = await gym.weekly({ capacity: 12 });
    const [, second] = await gym.calendar();
    await gym.call(gym.trainer, 'PATCH', `/sessions/${second!.id}`, {
      startsAt: '2027-01-19T07:00:00Z',
      capacity: null,
    });
    await gym.call(gym.trainer, 'PATCH', `/series/${series.id}`, {
      title: 'Flow',
      lastDate: '2027-01-25',
    });

    const sessions = await gym.calendar();
    expect(starts(sessions)).toEqual([
      '01-11T17:00',
      '01-19T07:00',
      '01-25T17:00',
    ]);
    expect(sessions.map(({ title, capacity }) => [title, capacity])).toEqual([
      ['Flow', 12],
      ['Flow', null],
      ['Flow', 12],
    ]);
  });

  it('moves and reassigns one and all that follow, keeping their ids', async () => {
    const gym = await studioWithClasses(server);
    await gym.weekly({ lastDate: '2027-01-25' });
    const before = await gym.calendar();
    await gym.call(gym.trainer, 'PATCH', `/sessions/${before[1]!.id}`, {
      scope: 'following',
      startsAt: '2027-01-22T18:30:00Z',
      trainerId: gym.admin.membershipId,
    });

    const after = await gym.calendar();
    expect(starts(after)).toEqual([
      '01-11T17:00',
      '01-22T18:30',
      '01-29T18:30',
    ]);
    expect(after.map(({ trainerName }) => trainerName)).toEqual([
      'Tom',
      'Ada',
      'Ada',
    ]);
    expect(ids(after)).toEqual(ids(before));

    // The Monday before the move stays, whatever becomes of the Fridays.
    await gym.call(gym.admin, 'PATCH', `/series/${after[1]!.seriesId}`, {
      lastDate: '2027-01-22',
    });
    expect(starts(await gym.calendar())).toEqual([
      '01-11T17:00',
      '01-22T18:30',
    ]);
  });

  it('moves one weekday of several back, and refuses one that is taken', async () => {
    const gym = await studioWithClasses(server);
    await gym.weekly({ weekdays: [5, 3], lastDate: '2027-01-24' });
    const [, friday] = await gym.calendar();
    const moveTo = (startsAt: string) =>
      gym.call(gym.trainer, 'PATCH', `/sessions/${friday!.id}`, {
        scope: 'following',
        startsAt,
      });

    await expect(moveTo('2027-01-13T10:00:00Z')).rejects.toMatchObject({
      status: 400,
    });
    await moveTo('2027-01-12T17:00:00Z');
    const after = await gym.calendar();
    expect(starts(after)).toEqual([
      '01-12T17:00',
      '01-13T17:00',
      '01-19T17:00',
      '01-20T17:00',
    ]);
    expect(after[0]!.id).toBe(friday!.id);
  });

  it("leaves today's class alone when the series' new time has passed", async () => {
    const gym = await studioWithClasses(server);
    const series = await gym.weekly({ lastDate: '2027-01-20' });
    await gym.call(gym.trainer, 'PATCH', `/series/${series.id}`, {
      localTime: '07:00',
      weekdays: [1, 3],
    });
    expect(starts(await gym.calendar())).toEqual([
      '01-11T17:00',
      '01-13T06:00',
      '01-18T06:00',
      '01-20T06:00',
    ]);
  });

  it('lets a substitute change their own session but not the series', async () => {
    const gym = await studioWithClasses(server);
    const substitute = await gym.join('Kim', 'trainer');
    await gym.weekly();
    const [first] = await gym.calendar();
    const path = `/sessions/${first!.id}`;
    await gym.call(gym.trainer, 'PATCH', path, {
      trainerId: substitute.membershipId,
    });

    await expect(
      gym.call(substitute, 'PATCH', path, { title: 'Mine', scope: 'following' })
    ).rejects.toMatchObject({ status: 403 });
    await expect(
      gym.act(substitute, 'cancel?scope=following', first!)
    ).rejects.toMatchObject({ status: 403 });
    expect((await gym.calendar())[0]).toMatchObject({
      title: 'Yoga',
      status: 'scheduled',
    });
    expect((await gym.act(substitute, 'cancel', first!)).status).toBe(
      'cancelled'
    );
  });

  it('frees the places of a session that is postponed', async () => {
    const gym = await studioWithClasses(server);
    const session = await gym.schedule();
    await gym.act(gym.member, 'join', session);
    const move = async (offsetMs: number) =>
      (
        await gym.call(gym.trainer, 'PATCH', `/sessions/${session.id}`, {
          startsAt: clock.iso(offsetMs),
        })
      ).session;
    expect((await move(300_000)).taken).toBe(1);
    expect((await move(DAY)).taken).toBe(0);
  });

  it('cancels one, undoes that, and cancels all that follow for good', async () => {
    const gym = await studioWithClasses(server);
    await gym.weekly();
    const [first, , third] = await gym.calendar();
    await gym.act(gym.trainer, 'cancel', first!);
    expect(held(await gym.calendar())).toHaveLength(8);
    await gym.act(gym.trainer, 'restore', first!);
    await gym.act(gym.trainer, 'cancel?scope=following', third!);
    expect(starts(held(await gym.calendar()))).toEqual([
      '01-11T17:00',
      '01-18T17:00',
    ]);
    expect(await gym.calendar()).toHaveLength(9);

    clock.advance(70 * DAY);
    await server.runDueWork();
    expect(await gym.calendar()).toEqual([]);
  });

  it('ends up with exactly the sessions of its rule, after any edits', async () => {
    const dayIn = (min: number, max: number) =>
      fc.integer({ min, max }).map((count) => addDays('2027-03-01', count));
    const ruleEdit = fc.record(
      {
        weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], {
          minLength: 1,
          maxLength: 3,
        }),
        localTime: fc.constantFrom('06:30', '18:00', '23:45'),
        firstDate: dayIn(-10, 20),
        lastDate: fc.option(dayIn(20, 80), { freq: 2 }),
      },
      { requiredKeys: [] }
    );
    const move = fc.record({
      index: fc.nat(3),
      hours: fc.integer({ min: -140, max: 140 }),
    });
    const edits = fc.array(fc.oneof(ruleEdit, move), {
      minLength: 1,
      maxLength: 4,
    });

    await fc.assert(
      fc.asyncProperty(edits, async (steps) => {
        const gym = await studioWithClasses(server, '2027-03-01T00:00:00Z');
        const { id } = await gym.weekly({ firstDate: '2027-03-08' });
        for (const step of steps) {
          let [path, body]: [string, object] = [`/series/${id}`, step];
          if ('hours' in step) {
            const pivot = (await gym.calendar())[step.index];
            if (!pivot) continue;
            const startsAt = toIso(
              Date.parse(pivot.startsAt) + step.hours * HOUR
            );
            [path, body] = [
              `/sessions/${pivot.id}`,
              { scope: 'following', startsAt },
            ];
          }
          const { status } = await server.call(
            gym.admin,
            'PATCH',
            gym.url + path,
            body
          );
          expect([200, 400]).toContain(status);
        }

        const { series } = await server.api(gym.admin, listSeries, {
          params: gym.params,
          query: {},
        });
        const span = {
          from: '2027-03-01',
          through: '2027-04-28',
          now: clock.now(),
        };
        const expected = series.flatMap((rule) =>
          occurrences(rule, 'Europe/Berlin', span).map(({ day }) => day)
        );
        const days = (await gym.calendar()).map(({ startsAt }) =>
          dayOf(Date.parse(startsAt), 'Europe/Berlin')
        );
        expect(days.filter((day) => day <= span.through)).toEqual(
          expected.sort()
        );
      }),
      { seed: 1, numRuns: 30 }
    );
  });

  it('stops a whole series', async () => {
    const gym = await studioWithClasses(server);
    const series = await gym.weekly({ firstDate: '2027-02-01' });
    await gym.call(gym.trainer, 'DELETE', `/series/${series.id}`);
    expect(held(await gym.calendar())).toEqual([]);
    expect((await gym.call(gym.trainer, 'GET', '/series')).series).toEqual([]);
  });
});

describe('holidays', () => {
  it('cancel their days, also in sessions that are made later', async () => {
    const gym = await studioWithClasses(server);
    await gym.weekly({ localTime: '00:15' });
    const close = (firstDate: string, lastDate: string) =>
      gym.call(gym.admin, 'POST', '/closures', { firstDate, lastDate });
    expect((await close('2027-01-18', '2027-01-31')).cancelled).toBe(2);
    expect((await close('2027-03-29', '2027-04-04')).cancelled).toBe(0);

    clock.advance(60 * DAY);
    await server.runDueWork();
    const cancelled = (await gym.calendar()).filter(
      ({ status }) => status === 'cancelled'
    );
    expect(starts(cancelled)).toEqual(['03-28T22:15']);
  });

  it('give back, when lifted, only what nothing else has cancelled', async () => {
    const gym = await studioWithClasses(server);
    await gym.weekly({ lastDate: '2027-01-25' });
    await gym.act(gym.trainer, 'cancel', (await gym.calendar())[0]!);
    const { closure } = await gym.call(gym.admin, 'POST', '/closures', {
      firstDate: '2027-01-11',
      lastDate: '2027-01-25',
    });
    await gym.call(gym.admin, 'POST', '/closures', {
      firstDate: '2027-01-25',
      lastDate: '2027-01-25',
    });

    await gym.call(gym.admin, 'DELETE', `/closures/${closure.id}`);
    expect(starts(held(await gym.calendar()))).toEqual(['01-18T17:00']);
    expect(
      (await gym.call(gym.trainer, 'GET', '/closures')).closures
    ).toHaveLength(1);
  });
});

describe('planning', () => {
  it('warns when a trainer would be in two places', async () => {
    const gym = await studioWithClasses(server);
    const series = await gym.weekly({ lastDate: '2027-01-18' });
    const clashes = async (when: object, more = {}) =>
      (
        await gym.call(gym.admin, 'POST', '/session-clashes', {
          trainerId: gym.trainer.membershipId,
          durationMin: 30,
          when,
          ...more,
        })
      ).clashes;
    const mondays = {
      weekdays: [1],
      localTime: '17:45',
      firstDate: '2027-01-01',
    };

    expect(await clashes({ startsAt: '2027-01-18T17:59:00Z' })).toMatchObject([
      { title: 'Yoga' },
    ]);
    expect(await clashes({ startsAt: '2027-01-18T18:00:00Z' })).toEqual([]);
    expect(await clashes(mondays)).toHaveLength(2);
    expect(await clashes(mondays, { exceptSeriesId: series.id })).toEqual([]);
    expect(
      await clashes(mondays, { trainerId: gym.admin.membershipId })
    ).toEqual([]);
    expect(
      (await gym.call(gym.trainer, 'GET', '/trainers')).trainers
    ).toMatchObject([{ displayName: 'Ada' }, { displayName: 'Tom' }]);
  });

  it("links a series' plan to the library, and offers it for copying", async () => {
    const gym = await studioWithClasses(server);
    await gym.weekly({
      plan: [planned('Plank'), planned('Burpee'), planned(' plank ')],
    });
    await gym.schedule();

    const { sessions } = await gym.call(gym.trainer, 'GET', '/session-plans');
    expect(sessions).toMatchObject([
      {
        startsAt: '2027-01-11T17:00:00.000Z',
        exerciseNames: ['Plank', 'Burpee', 'plank'],
      },
    ]);
    const { plan } = await gym.call(
      gym.member,
      'GET',
      `/sessions/${sessions[0].id}`
    );
    expect(plan[2].movementId).toBe(plan[0].movementId);
  });
});
