import { type Board, getActivity, getLeaderboard } from '@gym/core/people/api';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { memberships } from '../src/studios/tables';
import { studioWithClasses } from './support/classes';
import { DAY, MINUTE } from './support/clock';
import { type Member, startTestServer } from './support/server';
import { trainingIn } from './support/training';

const server = await startTestServer();
const { clock } = server;

/** Mia joined first; Zoë finished the first stage a minute before her. */
async function afterATie() {
  const gym = await studioWithClasses(server);
  const training = trainingIn(server, gym);
  const path = await training.save();
  clock.advance(MINUTE);
  const zoe = await gym.join('Zoë');
  for (const who of [zoe, gym.member, gym.trainer]) {
    clock.advance(MINUTE);
    await training.play(path, 0, who);
  }
  const read = (board: Board, who: Member = gym.member, cursor?: string) =>
    server.api(who, getLeaderboard, {
      params: gym.params,
      query: { board, ...(cursor && { cursor }) },
    });
  const scores = async (board: Board) =>
    (await read(board)).rows.map((row) => [row.displayName, row.score]);
  const { score: xp } = (await read('xp')).own;
  return { ...gym, zoe, xp, read, scores, play: () => training.play(path, 1) };
}

describe('the leaderboard', () => {
  it('gives a tie to whoever got there first, and leaves staff unranked', async () => {
    const { read, trainer, xp } = await afterATie();
    expect(xp).toBeGreaterThan(0);
    for (const board of ['xp', 'week'] as const) {
      expect(await read(board, trainer)).toMatchObject({
        rows: [
          { displayName: 'Zoë', score: xp, rank: 1 },
          { displayName: 'Mia', score: xp, rank: 2 },
        ],
        own: { membershipId: trainer.membershipId, score: xp, rank: null },
      });
    }
  });

  it("starts the week afresh at the studio's Monday", async () => {
    const { scores, play, xp } = await afterATie();
    clock.set('2027-01-17T22:59:00Z');
    expect(await scores('week')).toContainEqual(['Zoë', xp]);
    clock.set('2027-01-18T00:01:00Z');
    await play();
    const [mia, zoe] = await scores('week');
    expect(zoe).toEqual(['Zoë', 0]);
    expect((await scores('xp'))[0]).toEqual(['Mia', xp + Number(mia![1])]);
  });

  it('counts the credited sessions of the last 30 days as activity', async () => {
    const gym = await afterATie();
    await gym.mark(await gym.schedule(), gym.zoe);
    clock.advance(29 * DAY);
    await server.runDueWork();
    expect(await gym.scores('activity')).toEqual([
      ['Zoë', 1],
      ['Mia', 0],
    ]);
    const { weeks } = await server.api(gym.zoe, getActivity, {
      params: gym.params,
    });
    expect(weeks.map((week) => week.workouts)).toEqual([0, 2, 0, 0, 0, 0]);
    expect(weeks[1]!.monday).toBe('2027-01-11');
    clock.advance(2 * DAY);
    expect(await gym.scores('activity')).toContainEqual(['Zoë', 0]);
  });

  it('knows the own rank on a page without the own row', async () => {
    const { read, zoe, member } = await afterATie();
    expect(await read('xp', zoe, '1')).toMatchObject({
      rows: [{ displayName: 'Mia', rank: 2 }],
      own: { displayName: 'Zoë', rank: 1 },
    });
    expect((await read('week', member, '100')).own.rank).toBe(2);
    expect((await read('activity', zoe, '100')).own.rank).toBe(2);
  });

  it('hides a removed member', async () => {
    const { scores, zoe, xp } = await afterATie();
    await server.db
      .update(memberships)
      .set({ active: false })
      .where(eq(memberships.id, zoe.membershipId));
    expect(await scores('xp')).toEqual([['Mia', xp]]);
  });
});
