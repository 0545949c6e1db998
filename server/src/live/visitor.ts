import { Refusal } from '@gym/core/api/refusals';
import { isUnfinished } from '@gym/core/sessions/lifecycle';
import { LRUCache } from 'lru-cache';

import { findBearer } from '../accounts/tokens';
import type { Context } from '../context';
import { requireMember, requireUser } from '../http/access';
import type { Join } from '../sessions/door';
import { leave } from '../sessions/joining';
import { end, setExercise, setTimerRunning } from '../sessions/leading';
import { readParticipations } from '../sessions/participations';
import type { Actor } from '../sessions/rows';
import type { Audience } from './audience';
import type { Guest, Hub } from './hub';
import { type Command, type Line, Peer } from './peer';
import { readLiveState } from './state';

const SESSIONS_FOLLOWED = 20;

type SessionCommand = Extract<Command, { sessionId: string }>;

export interface Venue {
  ctx: Context;
  hub: Hub;
  join: Join;
  /** A session's studio never changes, and every event needs it. */
  studioOfSession: LRUCache<string, string>;
}

export function createVenue(ctx: Context, hub: Hub, join: Join): Venue {
  const studioOfSession = new LRUCache<string, string>({
    max: 10_000,
    fetchMethod: async (sessionId) =>
      (await readLiveState(ctx.db, sessionId))?.studioId,
  });
  return { ctx, hub, join, studioOfSession };
}

/** A signed-in person's socket. Token and rights are read anew for each event. */
export class Visitor implements Guest {
  readonly studioIds = new Set<string>();
  readonly peer: Peer;

  constructor(
    private readonly venue: Venue,
    line: Line,
    private readonly token: string | undefined,
    readonly userId: string
  ) {
    this.peer = new Peer(venue.ctx, line, (command) => this.obey(command));
  }

  readonly review = async (): Promise<void> => {
    const { ctx, hub } = this.venue;
    if (this.studioIds.size === 0) await requireUser(ctx, this.token);
    for (const studioId of this.studioIds) {
      const { membership } = await findBearer(ctx, this.token, studioId);
      if (membership) {
        hub.audienceOf(studioId).updateRole(this.peer, membership);
      } else {
        hub.audienceOf(studioId).remove(this.peer);
        this.studioIds.delete(studioId);
        this.peer.send({
          type: 'error',
          code: 'not_found',
          message: 'no longer a member',
          studioId,
        });
      }
    }
  };

  private audienceOf({ studioId }: Actor): Audience {
    this.studioIds.add(studioId);
    return this.venue.hub.audienceOf(studioId);
  }

  private async obey(command: Command): Promise<void> {
    const { ctx, studioOfSession } = this.venue;
    const studioId =
      'studioId' in command
        ? command.studioId
        : await studioOfSession.fetch(command.sessionId);
    if (!studioId) {
      await requireUser(ctx, this.token);
      throw new Refusal('not_found');
    }
    const actor = await requireMember(ctx, this.token, studioId);
    if (command.type === 'studio.watch')
      this.audienceOf(actor).watch(this.peer, actor);
    else await this.obeyInSession(actor, command);
  }

  private async obeyInSession(
    actor: Actor,
    command: SessionCommand
  ): Promise<void> {
    const { ctx, join } = this.venue;
    const { sessionId } = command;
    switch (command.type) {
      case 'session.join':
        await join(actor, sessionId);
        return this.follow(actor, sessionId);
      case 'session.state':
        await this.assertMaySee(actor, sessionId);
        return this.follow(actor, sessionId);
      case 'session.unwatch':
        return this.audienceOf(actor).unfollow(this.peer, sessionId);
      case 'session.leave':
        this.audienceOf(actor).unfollow(this.peer, sessionId);
        await leave(ctx, actor, sessionId);
        return this.peer.send({ type: 'left', sessionId });
    }

    // Whoever leads sees the result, even without having asked for the state.
    const follows = this.audienceOf(actor)
      .followedBy(this.peer)
      .includes(sessionId);
    if (command.type === 'exercise.set')
      await setExercise(ctx, actor, sessionId, command.exerciseId);
    else if (command.type === 'session.end') await end(ctx, actor, sessionId);
    else
      await setTimerRunning(
        ctx,
        actor,
        sessionId,
        command.type === 'timer.start'
      );
    if (!follows) this.follow(actor, sessionId);
  }

  private async assertMaySee(actor: Actor, sessionId: string): Promise<void> {
    if (actor.role !== 'member') return;
    const { db } = this.venue.ctx;
    const [own] = await readParticipations(db, sessionId, [actor.membershipId]);
    if (own?.presentSince) return;
    // Someone who was away at the end still has to hear of it.
    const state = own && (await readLiveState(db, sessionId));
    if (!state || isUnfinished(state.status))
      throw new Refusal('forbidden', 'join the session first');
  }

  /** Past the limit, another session makes room. */
  private follow(actor: Actor, sessionId: string): void {
    const audience = this.audienceOf(actor);
    audience.follow(this.peer, actor, sessionId);
    const others = audience
      .followedBy(this.peer)
      .filter((id) => id !== sessionId);
    if (others[0] && others.length >= SESSIONS_FOLLOWED)
      audience.unfollow(this.peer, others[0]);
  }
}
