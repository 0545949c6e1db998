import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { revokeToken } from '@gym/core/accounts/api';
import {
  clockOffset,
  elapsedAt,
  timerFromReading,
} from '@gym/core/sessions/timer';
import { describe, expect, it } from 'vitest';
import WebSocket from 'ws';

import { storeClip } from '../src/media/storeClip';
import { planned, studioWithClasses } from './support/classes';
import { HOUR } from './support/clock';
import { startTestServer } from './support/server';
import { openSocket } from './support/socket';

const server = await startTestServer();
const { clock } = server;

/** A live class with a plan, whose trainer has the panel open. */
async function liveClass(fields = {}) {
  const gym = await studioWithClasses(server);
  const plan = [planned('Plank'), planned('Burpee')];
  const session = await gym.startNow({ plan, ...fields });
  const panel = await openSocket(server, gym.trainer);
  await panel.enter(session.id, 'session.state');
  return { ...gym, plan, session, sessionId: session.id, panel };
}

describe('a live class', () => {
  it('acceptance 8: a member sees it go live and joins, and the trainer sees them', async () => {
    const gym = await studioWithClasses(server);
    const [phone, panel] = [
      await openSocket(server, gym.member),
      await openSocket(server, gym.trainer),
    ];
    phone.send({ type: 'studio.watch', studioId: gym.id });
    await phone.next('timetable');

    const session = await gym.startNow();
    await phone.next('timetable');
    expect(await gym.calendar()).toMatchObject([
      { status: 'live', durationMin: 60 },
    ]);
    expect(await panel.enter(session.id, 'session.state')).toMatchObject({
      participants: [],
      exercise: null,
    });

    await gym.act(gym.member, 'join', session);
    expect((await panel.next('participants')).participants).toEqual([
      {
        membershipId: gym.member.membershipId,
        displayName: 'Mia',
        joinedAt: clock.iso(),
      },
    ]);
  });

  it("acceptance 9: a stage's exercise reaches the member, with the timer reset", async () => {
    const gym = await liveClass();
    const { sessionId, panel } = gym;
    const [pathId, squat] = [randomUUID(), planned('Squat')];
    const stages = [
      { id: randomUUID(), kind: 'stage', title: 'Legs', exercises: [squat] },
    ];
    await gym.call(gym.admin, 'PUT', `/paths/${pathId}`, {
      id: pathId,
      revision: 0,
      title: 'Basics',
      published: true,
      stages,
    });
    const phone = await openSocket(server, gym.member);
    await phone.enter(sessionId);

    panel.send({ type: 'timer.start', sessionId });
    expect(await phone.next('timer')).toMatchObject({
      running: true,
      elapsedMs: 0,
    });
    clock.advance(7000);
    panel.send({ type: 'timer.pause', sessionId });
    expect(await phone.next('timer')).toMatchObject({
      running: false,
      elapsedMs: 7000,
    });
    panel.send({ type: 'exercise.set', sessionId, exerciseId: squat.id });
    expect((await phone.next('exercise')).exercise).toMatchObject(squat);
    expect(await phone.next('timer')).toMatchObject({
      running: false,
      elapsedMs: 0,
    });
    expect(
      await panel.refusalOf({
        type: 'exercise.set',
        sessionId,
        exerciseId: randomUUID(),
      })
    ).toBe('not_found');
  });

  it('shows 40 s left to a phone 90 s fast that joins 20 s in, after a restart', async () => {
    const gym = await liveClass();
    const first = await server.secondApp();
    const dying = await openSocket(first, gym.trainer);
    dying.send({
      type: 'exercise.set',
      sessionId: gym.sessionId,
      exerciseId: gym.plan[0]!.id,
    });
    dying.send({ type: 'timer.start', sessionId: gym.sessionId });
    await gym.panel.next('timer', ({ running }) => running);
    await first.close();
    clock.advance(20_000);

    const phoneNow = clock.now() + 90_000;
    const phone = await openSocket(await server.secondApp(), gym.member);
    phone.send({ type: 'ping', sentAt: phoneNow });
    const { sentAt, serverTime } = await phone.next('pong');
    const offset = clockOffset(sentAt, Date.parse(serverTime), phoneNow);
    const { exercise, timer } = await phone.enter(gym.sessionId);
    expect(
      exercise!.workSec! * 1000 -
        elapsedAt(timerFromReading(timer), phoneNow + offset)
    ).toBe(40_000);
  });

  it('pays at the end, also someone whose connection was lost', async () => {
    const gym = await liveClass();
    const { sessionId } = gym;
    const lost = await server.secondApp();
    await (await openSocket(lost, gym.member)).enter(sessionId);
    await lost.close();
    const home = await openSocket(server, gym.member);
    home.send({ type: 'studio.watch', studioId: gym.id });
    await home.next('timetable');
    gym.minutesPass(50);

    gym.panel.send({ type: 'session.end', sessionId });
    expect(await gym.panel.next('ended')).toEqual({
      type: 'ended',
      sessionId,
      cancelled: false,
    });
    await home.next('credit');
    await home.enter(sessionId, 'session.state');
    await home.next('ended');
    expect((await gym.balanceOf(gym.member)).xp).toBe(45);
    expect(await gym.panel.refusalOf({ type: 'timer.start', sessionId })).toBe(
      'session_not_open'
    );
  });

  it('announces an automatic end and a cancellation', async () => {
    const gym = await liveClass();
    clock.advance(3 * HOUR);
    await server.runDueWork();
    expect((await gym.panel.next('ended')).cancelled).toBe(false);

    const next = await gym.startNow();
    await gym.panel.enter(next.id, 'session.state');
    await gym.act(gym.admin, 'cancel', next);
    expect((await gym.panel.next('ended')).cancelled).toBe(true);
  });

  it('stops sending to someone who left, on whichever device', async () => {
    const gym = await liveClass();
    const { sessionId } = gym;
    const [phone, tablet] = [
      await openSocket(server, gym.member),
      await openSocket(server, gym.member),
    ];
    await phone.enter(sessionId);
    await tablet.enter(sessionId, 'session.state');
    phone.send({ type: 'session.leave', sessionId });
    await Promise.all([phone.next('left'), tablet.next('left')]);

    gym.panel.send({ type: 'timer.start', sessionId });
    await gym.panel.next('timer');
    expect(await tablet.refusalOf({ type: 'session.state', sessionId })).toBe(
      'forbidden'
    );
    expect(tablet.received.filter(({ type }) => type === 'timer')).toHaveLength(
      1
    );
  });

  it('sends a few lists for a burst of joins, and keeps to the capacity', async () => {
    const gym = await liveClass({ capacity: 30 });
    const phones = [];
    for (let count = 0; count < 32; count += 1)
      phones.push(await openSocket(server, await gym.join()));
    for (const phone of phones)
      phone.send({ type: 'session.join', sessionId: gym.sessionId });

    await gym.panel.next(
      'participants',
      ({ participants }) => participants.length === 30
    );
    const answers = () => phones.flatMap(({ received }) => received);
    await expect
      .poll(() => answers().filter(({ type }) => type === 'timer'))
      .toHaveLength(30);
    await expect
      .poll(() => answers().filter(({ type }) => type === 'error'))
      .toMatchObject([{ code: 'session_full' }, { code: 'session_full' }]);
    expect(
      answers().filter(({ type }) => type === 'participants').length
    ).toBeLessThan(30 * 6);
  });
});

describe('the socket', () => {
  it('takes the token as a header, and refuses a wrong one or one in the URL', async () => {
    const { member } = await studioWithClasses(server);
    const url = `${(await server.listen()).replace('http', 'ws')}/live`;
    const native = new WebSocket(url, {
      headers: { authorization: `Bearer ${member.token}` },
    });
    await once(native, 'open');
    native.close();

    await expect(openSocket(server, { token: 'wrong' })).rejects.toThrow('401');
    await expect(
      once(new WebSocket(`${url}?token=${member.token}`), 'open')
    ).rejects.toThrow('401');
  });

  it('checks the rights of each event', async () => {
    const gym = await liveClass();
    const { sessionId } = gym;
    const outsider = await openSocket(
      server,
      (await studioWithClasses(server)).admin
    );
    const colleague = await openSocket(
      server,
      await gym.join('Kim', 'trainer')
    );
    const phone = await openSocket(server, gym.member);
    expect(await phone.refusalOf({ type: 'session.state', sessionId })).toBe(
      'forbidden'
    );
    await phone.enter(sessionId);

    for (const type of [
      'exercise.set',
      'timer.start',
      'timer.pause',
      'session.end',
    ]) {
      const event = { type, sessionId, exerciseId: gym.plan[0]!.id };
      expect(await phone.refusalOf(event)).toBe('forbidden');
      expect(await colleague.refusalOf(event)).toBe('forbidden');
      expect(await outsider.refusalOf(event)).toBe('not_found');
    }
    expect(await outsider.refusalOf({ type: 'session.join', sessionId })).toBe(
      'not_found'
    );
    expect(
      await outsider.refusalOf({ type: 'studio.watch', studioId: gym.id })
    ).toBe('not_found');
    expect(
      await phone.refusalOf({ type: 'session.join', sessionId: randomUUID() })
    ).toBe('not_found');
  });

  it('closes at sign-out', async () => {
    const gym = await liveClass();
    await server.api(gym.trainer, revokeToken);
    expect((await gym.panel.next('error')).code).toBe('unauthenticated');
    expect(await gym.panel.closed).toBe(4401);
  });

  it('refuses nonsense, too many messages and too large a one', async () => {
    const { member } = await studioWithClasses(server);
    const phone = await openSocket(server, member);
    for (const nonsense of [
      '{',
      'null',
      { type: 'dance' },
      { type: 'session.join', sessionId: 7 },
    ]) {
      expect(await phone.refusalOf(nonsense)).toBe('invalid_input');
    }
    for (let sentAt = 0; sentAt < 45; sentAt += 1)
      phone.send({ type: 'ping', sentAt });
    expect((await phone.next('error')).code).toBe('rate_limited');
    phone.send('x'.repeat(16 * 1024 + 1));
    expect(await phone.closed).toBe(1009);
  });
});

describe('the wall', () => {
  it('shows the class and its video without a name, until its link is revoked', async () => {
    const gym = await liveClass();
    const { sessionId } = gym;
    const videoKey = await storeClip(server.ctx, gym.id, Buffer.from('clip'));
    const plan = [planned('Plank', { videoKey }), planned('Burpee')];
    await gym.call(gym.admin, 'PATCH', `/sessions/${sessionId}`, { plan });
    await expect(
      gym.call(gym.trainer, 'POST', '/wall-link')
    ).rejects.toMatchObject({ status: 403 });
    const link = await gym.call(gym.admin, 'POST', '/wall-link');
    expect(new URL(link.url)).toMatchObject({
      pathname: '/app/wall',
      hash: `#${link.token}`,
    });

    const tv = await openSocket(server, link, 'wall');
    await gym.act(gym.member, 'join', gym.session);
    gym.panel.send({
      type: 'exercise.set',
      sessionId,
      exerciseId: plan[0]!.id,
    });
    const { live } = await tv.next('wall', (view) =>
      Boolean(view.live[0]?.exercise)
    );
    expect(live).toMatchObject([
      {
        participantCount: 1,
        exercise: { name: 'Plank' },
        nextExerciseName: 'Burpee',
      },
    ]);
    expect(await (await fetch(live[0]!.videoUrl!)).text()).toBe('clip');
    expect(JSON.stringify(tv.received)).not.toMatch(/"(Mia|Tom)"|membershipId/);
    expect(await tv.refusalOf({ type: 'session.state', sessionId })).toBe(
      'forbidden'
    );
    expect((await server.call(link.token, 'GET', '/me')).status).toBe(401);

    const replacement = await gym.call(gym.admin, 'POST', '/wall-link');
    expect(await tv.closed).toBe(4401);
    const secondTv = await openSocket(server, replacement, 'wall');
    await secondTv.next('wall');
    await gym.call(gym.admin, 'DELETE', '/wall-link');
    expect(await secondTv.closed).toBe(4401);
    expect(await (await openSocket(server, replacement, 'wall')).closed).toBe(
      4401
    );
    expect(await gym.call(gym.admin, 'GET', '/wall-link')).toEqual({
      createdAt: null,
    });
    expect(server.logs.join()).not.toContain(link.token);
  });
});
