import { isUnfinished } from '@gym/core/sessions/lifecycle';
import type { Participant } from '@gym/core/sessions/schemas';

import type { Context } from '../context';
import type { Actor } from '../sessions/rows';
import { frameOf, type Peer } from './peer';
import { Refresher } from './refresher';
import type { LivePart } from './signals';
import {
  type LiveState,
  readLiveState,
  readParticipants,
  timerReadingOf,
} from './state';

export const ALL_PARTS: LivePart[] = ['participants', 'exercise', 'timer'];

/** The longer the list, the longer it rests: small classes see a join at once. */
const LIST_REST_MS = { perName: 1, most: 250 };

interface Seat {
  viewer: Actor;
  /** Has had the whole state, so that changes are enough. */
  greeted: boolean;
}

/**
 * The sockets of this process that follow one session. All that they get is
 * read from the database, one read at a time, so it never arrives out of order.
 */
export class Room {
  readonly seats = new Map<Peer, Seat>();
  private readonly stale = new Set<LivePart>();
  private readonly refresher: Refresher;
  private listRest?: NodeJS.Timeout;

  constructor(
    private readonly ctx: Context,
    private readonly sessionId: string,
    private readonly onEmpty: () => void
  ) {
    this.refresher = new Refresher(ctx.log, () => this.refresh());
  }

  enter(peer: Peer, viewer: Actor): void {
    this.seats.set(peer, { viewer, greeted: false });
    this.refresher.request();
  }

  exit(peer: Peer): void {
    if (!this.seats.delete(peer) || this.seats.size > 0) return;
    this.refresher.stop();
    clearTimeout(this.listRest);
    this.onEmpty();
  }

  /** Even with no part named, it finds out whether the session is over. */
  changed(parts: LivePart[]): void {
    for (const part of parts) this.stale.add(part);
    this.refresher.request();
  }

  private async refresh(): Promise<void> {
    // Taken before the read: whoever enters during it may not be in its list.
    const seats = [...this.seats].filter(
      ([, seat]) => seat.greeted || !this.listRest
    );
    const parts = [...this.stale].filter(
      (part) => part !== 'participants' || !this.listRest
    );
    const withList =
      parts.includes('participants') || seats.some(([, seat]) => !seat.greeted);
    for (const part of parts) this.stale.delete(part);

    try {
      // In this order, so that a list emptied by the end is seen with the end.
      const list = withList
        ? await readParticipants(this.ctx.db, this.sessionId)
        : undefined;
      const state = await readLiveState(this.ctx.db, this.sessionId);
      this.broadcast(seats, parts, state, list);
      if (list) this.restList(list.length);
    } catch (error) {
      for (const part of parts) this.stale.add(part);
      throw error;
    }
  }

  private broadcast(
    seats: [Peer, Seat][],
    parts: LivePart[],
    state: LiveState | undefined,
    participants: Participant[] | undefined
  ): void {
    const { sessionId } = this;
    const frames = state && {
      participants: frameOf({
        type: 'participants',
        sessionId,
        participants: participants ?? [],
      }),
      exercise: frameOf({
        type: 'exercise',
        sessionId,
        exercise: state.exercise,
      }),
      timer: frameOf({
        type: 'timer',
        sessionId,
        ...timerReadingOf(state, this.ctx.now()),
      }),
    };
    const changed = ALL_PARTS.filter((part) => parts.includes(part));
    const isOver = !state || !isUnfinished(state.status);
    const present =
      participants && new Set(participants.map((each) => each.membershipId));

    for (const [peer, seat] of seats) {
      if (this.seats.get(peer) !== seat) continue;
      const { role, membershipId } = seat.viewer;
      if (
        !isOver &&
        role === 'member' &&
        present &&
        !present.has(membershipId)
      ) {
        peer.send({ type: 'left', sessionId });
        this.exit(peer);
        continue;
      }
      const due = seat.greeted ? changed : ALL_PARTS;
      if (frames) peer.sendFrames(...due.map((part) => frames[part]));
      seat.greeted = true;
      if (isOver) {
        peer.send({
          type: 'ended',
          sessionId,
          cancelled: state?.status !== 'ended',
        });
        this.exit(peer);
      }
    }
  }

  private restList(names: number): void {
    if (this.seats.size === 0) return;
    this.listRest = setTimeout(
      () => {
        this.listRest = undefined;
        const anyoneWaits = [...this.seats.values()].some(
          (seat) => !seat.greeted
        );
        if (anyoneWaits || this.stale.size > 0) this.refresher.request();
      },
      Math.min(names * LIST_REST_MS.perName, LIST_REST_MS.most)
    );
  }
}
