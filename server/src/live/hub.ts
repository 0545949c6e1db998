import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Context } from '../context';
import { Audience } from './audience';
import type { Peer } from './peer';
import type { Signal } from './signals';

export interface Guest {
  /** Null for a wall screen. */
  userId: string | null;
  /** The studios in which it follows anything. */
  studioIds: Set<string>;
  /** Checks a person's token and rights again. */
  review?: () => Promise<void>;
}

/** Knows this process's sockets, and hands each signal to those it concerns. */
export class Hub {
  private readonly guests = new Map<Peer, Guest>();
  private readonly audiences = new Map<string, Audience>();

  constructor(private readonly ctx: Context) {}

  add(peer: Peer, guest: Guest): void {
    this.guests.set(peer, guest);
    peer.onClose(() => {
      this.guests.delete(peer);
      for (const studioId of guest.studioIds)
        this.audiences.get(studioId)?.remove(peer);
    });
  }

  socketsOf(userId: string): [Peer, Guest][] {
    return [...this.guests].filter(([, guest]) => guest.userId === userId);
  }

  /** Use it at once: an empty audience is dropped by the next round. */
  audienceOf(studioId: string): Audience {
    const audience =
      this.audiences.get(studioId) ?? new Audience(this.ctx, studioId);
    this.audiences.set(studioId, audience);
    return audience;
  }

  hear(signal: Signal): void {
    if (signal.kind !== 'person')
      return this.audiences.get(signal.studioId)?.hear(signal);
    for (const [peer, { review }] of this.socketsOf(signal.userId)) {
      if (review) void peer.inTurn(review);
    }
  }

  /** Signals sent while the database was away are lost: rights first, then state. */
  async recover(): Promise<void> {
    await this.reviewAll();
    for (const audience of this.audiences.values()) audience.resend();
  }

  /** Finds dead sockets, and rights that were lost without a signal. */
  async makeRound(): Promise<void> {
    for (const peer of this.guests.keys()) peer.probe();
    for (const [studioId, audience] of this.audiences) {
      if (audience.isEmpty) this.audiences.delete(studioId);
      else audience.hear({ kind: 'wallLink', studioId });
    }
    await this.reviewAll();
  }

  stop(): void {
    for (const [peer, guest] of this.guests) {
      for (const studioId of guest.studioIds)
        this.audiences.get(studioId)?.remove(peer);
    }
    this.guests.clear();
    for (const audience of this.audiences.values()) audience.stop();
  }

  private async reviewAll(): Promise<void> {
    for (const [peer, { review }] of this.guests) {
      if (review) await peer.inTurn(review);
      await nextTurn();
    }
  }
}
