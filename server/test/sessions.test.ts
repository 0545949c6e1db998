import { randomUUID } from 'node:crypto';

import { post } from '@gym/core/rewards/account';
import { DEFAULT_REWARD_CONFIG } from '@gym/core/rewards/config';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { changeAccount } from '../src/rewards/accountStore';
import { bumpRules } from '../src/rewards/rulebook';
import { studios } from '../src/studios/tables';
import { studioWithClasses } from './support/classes';
import { DAY, HOUR, MINUTE } from './support/clock';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { clock } = server;
const NOT_OPEN = { status: 409, code: 'session_not_open' };
const FIRST_CLASS = { xp: 45, stars: 0, hearts: 1, streakDays: 1 };
const NOTHING = { xp: 0, stars: 0, hearts: 0, streakDays: 0 };

describe('joining', () => {
  it('opens 10 minutes before the start, and closes with the end', async () => {
    const gym = await studioWithClasses(server);
    const session = await gym.schedule({ startsAt: clock.iso(11 * MINUTE) });
    await expect(gym.act(gym.member, 'join', session)).rejects.toMatchObject(
      NOT_OPEN
    );

    gym.minutesPass(1);
    expect(await gym.act(gym.member, 'join', session)).toMatchObject({
      taken: 1,
      own: { joined: true },
    });
    expect(
      (await gym.call(gym.member, 'GET', '/open-sessions')).sessions
    ).toHaveLength(1);

    gym.minutesPass(70);
    expect(
      (await gym.call(gym.member, 'GET', '/open-sessions')).sessions
    ).toEqual([]);
    await expect(gym.act(gym.admin, 'join', session)).rejects.toMatchObject(
      NOT_OPEN
    );
  });

  it('opens earlier when the trainer starts earlier', async () => {
    const gym = await studioWithClasses(server);
    const session = await gym.schedule({ startsAt: clock.iso(HOUR) });
    expect(await gym.act(gym.trainer, 'start', session)).toMatchObject({
      status: 'live',
      startedAt: clock.iso(),
    });
    expect((await gym.act(gym.member, 'join', session)).taken).toBe(1);
  });

  it('tells the second of two "Session full" when there is one place', async () => {
    const gym = await studioWithClasses(server);
    const second = await gym.join();
    const session = await gym.startNow({ capacity: 1 });
    expect((await gym.act(gym.trainer, 'join', session)).taken).toBe(0);
    await gym.act(gym.member, 'join', session);
    expect((await gym.act(gym.member, 'join', session)).taken).toBe(1);
    await expect(gym.act(second, 'join', session)).rejects.toMatchObject({
      status: 409,
      code: 'session_full',
    });

    await gym.act(gym.member, 'leave', session);
    expect((await gym.act(second, 'join', session)).taken).toBe(1);
  });

  it('leaves any other session, unless the new one is full', async () => {
    const gym = await studioWithClasses(server);
    const [first, second, full] = [
      await gym.startNow(),
      await gym.startNow(),
      await gym.startNow({ capacity: 1 }),
    ];
    await gym.act(gym.admin, 'join', full);
    await gym.act(gym.member, 'join', first);
    await gym.act(gym.member, 'join', second);
    await expect(gym.act(gym.member, 'join', full)).rejects.toThrow();

    const joined = (await gym.calendar()).filter(({ own }) => own?.joined);
    expect(joined.map(({ id }) => id)).toEqual([second.id]);
  });
});

describe('credit', () => {
  it('pays 40 + 5 XP and a heart for a first class, once, dated at the real start', async () => {
    const gym = await studioWithClasses(server, '2027-01-11T22:30:00Z');
    const session = await gym.startNow();
    await gym.act(gym.member, 'join', session);
    await gym.act(gym.trainer, 'join', session);
    gym.minutesPass(60);
    expect(await gym.balanceOf(gym.member)).toEqual(NOTHING);

    await gym.act(gym.trainer, 'end', session);
    await gym.act(gym.trainer, 'end', session);
    await gym.mark(session, gym.member);
    expect(await gym.balanceOf(gym.member)).toEqual(FIRST_CLASS);
    expect(await gym.balanceOf(gym.trainer)).toEqual(NOTHING);
    const { entries } = await gym.call(gym.member, 'GET', '/ledger');
    expect(entries.map(({ at }: { at: string }) => at)).toEqual([
      session.startsAt,
      session.startsAt,
    ]);
  });

  it('needs 20 minutes when 60 were planned and it ended at 40; stretches add up', async () => {
    const gym = await studioWithClasses(server);
    const late = await gym.join('Late');
    const session = await gym.startNow();
    await gym.act(gym.member, 'join', session);
    gym.minutesPass(10);
    await gym.act(gym.member, 'leave', session);
    gym.minutesPass(11);
    await gym.act(late, 'join', session);
    gym.minutesPass(9);
    await gym.act(gym.member, 'join', session);
    gym.minutesPass(10);

    expect(
      await gym.call(gym.trainer, 'GET', `/sessions/${session.id}/attendance`)
    ).toMatchObject({
      neededMs: 20 * MINUTE,
      attendees: [
        { displayName: 'Late', presentMs: 19 * MINUTE, earnsCredit: false },
        { displayName: 'Mia', presentMs: 20 * MINUTE, earnsCredit: true },
      ],
    });
    expect((await gym.act(gym.trainer, 'end', session)).taken).toBe(1);
    expect(await gym.balanceOf(gym.member)).toEqual(FIRST_CLASS);
    expect(await gym.balanceOf(late)).toEqual(NOTHING);
  });

  it('ends a forgotten session 3 hours after its real start, and then needs 30 minutes', async () => {
    const gym = await studioWithClasses(server);
    const [early, late] = [await gym.join(), await gym.join()];
    const session = await gym.schedule({ startsAt: clock.iso(10 * MINUTE) });
    await gym.act(gym.member, 'join', session);
    await gym.act(early, 'join', session);
    gym.minutesPass(25);
    // Pressed 15 minutes late, which costs nobody; the wait before does not count.
    await gym.act(gym.trainer, 'start', session);
    gym.minutesPass(14);
    await gym.act(early, 'leave', session);
    gym.minutesPass(1);
    await gym.act(gym.member, 'leave', session);
    gym.minutesPass(149);
    await gym.act(late, 'join', session);

    gym.minutesPass(120);
    await server.runDueWork();
    const endedAt = new Date(
      Date.parse(session.startsAt) + 3 * HOUR
    ).toISOString();
    expect(await gym.calendar()).toMatchObject([{ status: 'ended', endedAt }]);
    expect(await gym.balanceOf(gym.member)).toEqual(FIRST_CLASS);
    expect(await gym.balanceOf(early)).toEqual(NOTHING);
    expect(await gym.balanceOf(late)).toEqual(NOTHING);
  });

  it('pays only the marked when nobody started, and prompts the trainer', async () => {
    const gym = await studioWithClasses(server);
    const marked = await gym.join('Noa');
    const session = await gym.schedule();
    const rollCall = `/sessions/${session.id}/roll-call`;
    await gym.act(gym.member, 'join', session);
    await gym.mark(session, marked);
    gym.minutesPass(60);

    await expect(gym.act(gym.trainer, 'start', session)).rejects.toMatchObject(
      NOT_OPEN
    );
    expect(await gym.balanceOf(marked)).toEqual(FIRST_CLASS);
    expect(await gym.balanceOf(gym.member)).toEqual(NOTHING);
    expect(
      (await gym.call(gym.trainer, 'GET', '/session-tasks')).needRollCall
    ).toMatchObject([{ id: session.id }]);
    expect((await gym.call(gym.trainer, 'GET', rollCall)).rows).toMatchObject([
      { displayName: 'Mia', ticked: true },
      { displayName: 'Ada', ticked: false },
      { displayName: 'Noa', ticked: true },
    ]);

    await gym.call(gym.trainer, 'POST', rollCall, {
      marks: [{ membershipId: gym.member.membershipId, present: true }],
    });
    expect(await gym.balanceOf(gym.member)).toEqual(FIRST_CLASS);
    expect(
      (await gym.call(gym.trainer, 'GET', '/session-tasks')).needRollCall
    ).toEqual([]);
  });

  it('lets the mark override the clock, also beyond the capacity', async () => {
    const gym = await studioWithClasses(server);
    const phoneless = await gym.join();
    const session = await gym.startNow({ capacity: 1 });
    await gym.act(gym.member, 'join', session);
    await gym.mark(session, gym.member, false);
    await gym.mark(session, phoneless);
    await expect(gym.mark(session, gym.trainer)).rejects.toMatchObject({
      status: 400,
    });
    expect(await gym.balanceOf(phoneless)).toEqual(NOTHING);

    gym.minutesPass(60);
    await gym.act(gym.trainer, 'end', session);
    expect(await gym.balanceOf(gym.member)).toEqual(NOTHING);
    expect(await gym.balanceOf(phoneless)).toEqual(FIRST_CLASS);
  });

  it('takes back down to zero, restores exactly that, and keeps the streak', async () => {
    const gym = await studioWithClasses(server);
    const session = await gym.startNow();
    await gym.act(gym.trainer, 'end', session);
    await gym.mark(session, gym.member);
    await gym.mark(session, gym.member, false);
    expect(await gym.balanceOf(gym.member)).toEqual({
      ...NOTHING,
      xp: 5,
      streakDays: 1,
    });
    await gym.mark(session, gym.member);
    expect(await gym.balanceOf(gym.member)).toEqual(FIRST_CLASS);

    await server.db.transaction(async (tx) => {
      await bumpRules(tx, gym.id);
      const rewardConfig = { ...DEFAULT_REWARD_CONFIG, xpPerSession: 900 };
      await tx
        .update(studios)
        .set({ rewardConfig })
        .where(eq(studios.id, gym.id));
      await changeAccount(
        tx,
        gym.member.membershipId,
        clock.now(),
        ({ account, rules }) =>
          post(account, rules, {
            reason: 'purchase',
            hearts: -1,
            at: clock.now(),
          })
      );
    });
    await gym.mark(session, gym.member, false);
    await gym.mark(session, gym.member, false);
    await gym.mark(session, gym.member);
    expect(await gym.balanceOf(gym.member)).toEqual({
      ...FIRST_CLASS,
      hearts: 0,
    });
    const { member } = await gym.call(
      gym.trainer,
      'GET',
      `/attendance/members/${gym.member.membershipId}`
    );
    expect(member.sessionsCredited).toBe(1);
  });

  it('pays nothing for a cancelled session, which stays in the calendar', async () => {
    const gym = await studioWithClasses(server);
    const session = await gym.startNow();
    await gym.act(gym.member, 'join', session);
    await gym.mark(session, gym.member);
    gym.minutesPass(45);
    await gym.act(gym.trainer, 'cancel', session);

    for (const action of ['join', 'start', 'end']) {
      await expect(gym.act(gym.admin, action, session)).rejects.toMatchObject(
        NOT_OPEN
      );
    }
    await expect(gym.mark(session, gym.member)).rejects.toMatchObject(NOT_OPEN);
    gym.minutesPass(200);
    await server.runDueWork();
    expect(await gym.calendar()).toMatchObject([
      { status: 'cancelled', taken: 0 },
    ]);
    expect(await gym.balanceOf(gym.member)).toEqual(NOTHING);
  });

  it('keeps a reward to show until the phone has shown it', async () => {
    const gym = await studioWithClasses(server);
    const unseen = async () =>
      (await gym.call(gym.member, 'GET', '/class-rewards')).classRewards;
    const session = await gym.startNow();
    await gym.act(gym.member, 'join', session);
    clock.advance(DAY);

    const rewards = [
      { reason: 'session', xp: 40, hearts: 1 },
      { reason: 'streak', xp: 5 },
    ];
    expect(await unseen()).toMatchObject([
      { sessionId: session.id, xpBefore: 0, streakDays: 1, rewards },
    ]);
    await gym.mark(session, gym.member, false);
    expect(await unseen()).toEqual([]);
    await gym.mark(session, gym.member);
    expect(await unseen()).toHaveLength(1);
    await gym.call(gym.member, 'POST', '/class-rewards/seen', {
      sessionIds: [session.id],
    });
    expect(await unseen()).toEqual([]);
  });
});

describe('rights', () => {
  it('gives control to the trainer and admins, who can take over', async () => {
    const gym = await studioWithClasses(server);
    const colleague = await gym.join('Kim', 'trainer');
    const session = await gym.startNow();
    for (const who of [gym.member, colleague]) {
      for (const action of ['start', 'end', 'cancel', 'restore']) {
        await expect(gym.act(who, action, session)).rejects.toMatchObject({
          status: 403,
        });
      }
    }

    await gym.act(gym.admin, 'join', session);
    const taken = await gym.call(
      gym.admin,
      'PATCH',
      `/sessions/${session.id}`,
      { trainerId: gym.admin.membershipId }
    );
    expect(taken.session).toMatchObject({
      trainerName: 'Ada',
      taken: 0,
      status: 'live',
    });
    await expect(gym.mark(session, gym.member)).rejects.toMatchObject({
      status: 403,
    });
  });

  it("knows no other studio's sessions, people or ids", async () => {
    const [gym, other] = [
      await studioWithClasses(server),
      await studioWithClasses(server),
    ];
    const [own, foreign] = [await gym.startNow(), await other.startNow()];
    for (const action of ['join', 'leave', 'end']) {
      await expect(gym.act(gym.admin, action, foreign)).rejects.toMatchObject({
        status: 404,
      });
    }
    await expect(gym.mark(own, other.member)).rejects.toMatchObject({
      status: 404,
    });
    await expect(
      gym.call(
        gym.admin,
        'GET',
        `/attendance/members/${other.member.membershipId}`
      )
    ).rejects.toMatchObject({ status: 404 });
    for (const fields of [
      { id: foreign.id },
      { trainerId: other.trainer.membershipId },
      { trainerId: gym.member.membershipId },
    ]) {
      await expect(gym.schedule(fields)).rejects.toMatchObject({ status: 400 });
    }
  });

  it('makes no second session or series on a retry', async () => {
    const gym = await studioWithClasses(server);
    const once = { id: randomUUID(), lastDate: '2027-01-11' };
    for (let attempt = 0; attempt < 2; attempt += 1) {
      await gym.startNow(once);
      await gym.weekly(once);
    }
    expect(await gym.calendar()).toHaveLength(2);
  });
});
