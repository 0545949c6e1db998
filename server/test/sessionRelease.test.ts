import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { users } from '../src/accounts/tables';
import { releaseLeadOf, releaseSessionsOf } from '../src/sessions/release';
import { memberships } from '../src/studios/tables';
import { studioWithClasses } from './support/classes';
import { DAY } from './support/clock';
import { type Member, startTestServer } from './support/server';
import { openSocket } from './support/socket';

const server = await startTestServer();

function change(
  { membershipId }: Member,
  release: typeof releaseLeadOf,
  fields: Partial<typeof memberships.$inferSelect>
) {
  return server.db.transaction(async (tx) => {
    await release(tx, membershipId);
    await tx
      .update(memberships)
      .set(fields)
      .where(eq(memberships.id, membershipId));
  });
}

describe('when someone goes', () => {
  it("keeps an erased trainer's past classes, and flags the coming ones for an admin", async () => {
    const gym = await studioWithClasses(server);
    const past = await gym.startNow();
    await gym.act(gym.trainer, 'end', past);
    await gym.weekly();
    const single = await gym.schedule({ startsAt: server.clock.iso(DAY) });
    const tasks = async () =>
      (await gym.call(gym.admin, 'GET', '/session-tasks')).needTrainer;

    await change(gym.trainer, releaseSessionsOf, { active: false });
    await server.db.delete(users).where(eq(users.id, gym.trainer.userId));
    const [ended, next] = await gym.calendar();
    expect(ended).toMatchObject({
      id: past.id,
      trainerName: null,
      needsTrainer: false,
    });
    expect(await tasks()).toMatchObject([
      { id: next!.id, needsTrainer: true },
      { id: single.id },
    ]);

    await gym.call(gym.admin, 'PATCH', `/sessions/${next!.id}`, {
      scope: 'following',
      trainerId: gym.admin.membershipId,
    });
    expect(await tasks()).toMatchObject([{ id: single.id }]);
    expect((await gym.call(gym.admin, 'GET', '/series')).series).toMatchObject([
      { trainerName: 'Ada', needsTrainer: false },
    ]);
  });

  it('takes the controls from a demoted trainer, while the class goes on', async () => {
    const gym = await studioWithClasses(server);
    const { id: sessionId } = await gym.startNow();
    const panel = await openSocket(server, gym.trainer);
    await panel.enter(sessionId, 'session.state');

    await change(gym.trainer, releaseLeadOf, { role: 'member' });
    await panel.next('left');
    expect(await panel.refusalOf({ type: 'timer.start', sessionId })).toBe(
      'forbidden'
    );
    expect(await gym.calendar()).toMatchObject([
      { status: 'live', needsTrainer: true },
    ]);
  });

  it('frees the place of a removed member, who hears and earns nothing more', async () => {
    const gym = await studioWithClasses(server);
    const session = await gym.startNow();
    const sessionId = session.id;
    const [panel, phone] = [
      await openSocket(server, gym.trainer),
      await openSocket(server, gym.member),
    ];
    phone.send({ type: 'studio.watch', studioId: gym.id });
    await phone.enter(sessionId);
    await panel.enter(sessionId, 'session.state');
    gym.minutesPass(50);

    await change(gym.member, releaseSessionsOf, { active: false });
    expect(await phone.next('error')).toMatchObject({
      code: 'not_found',
      studioId: gym.id,
    });
    await panel.next(
      'participants',
      ({ participants }) => participants.length === 0
    );
    expect((await gym.act(gym.trainer, 'end', session)).taken).toBe(0);
    await panel.next('ended');
    expect(await phone.refusalOf({ type: 'session.join', sessionId })).toBe(
      'not_found'
    );
    expect(phone.received.map(({ type }) => type)).not.toContain('ended');
  });
});
