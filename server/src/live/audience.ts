import { CLOSE_UNAUTHENTICATED } from '@gym/core/sessions/events';

import type { Context } from '../context';
import type { Actor } from '../sessions/rows';
import { frameOf, type Peer } from './peer';
import { Refresher } from './refresher';
import { ALL_PARTS, Room } from './room';
import type { Signal } from './signals';
import { wallLinkOf } from './wallLink';
import { readWallView } from './wallView';

/** Each `timetable` makes every open calendar read again, so they are spaced. */
const TIMETABLE_PAUSE_MS = 500;
const WALL_PAUSE_MS = 50;

export interface WallScreen {
  tokenHash: string;
  publicUrl: string;
}

/** The sockets of this process that follow anything in one studio. */
export class Audience {
  private readonly rooms = new Map<string, Room>();
  private readonly watchers = new Map<Peer, Actor>();
  private readonly screens = new Map<Peer, WallScreen>();
  private readonly timetable: Refresher;
  private readonly wall: Refresher;

  constructor(
    private readonly ctx: Context,
    private readonly studioId: string
  ) {
    this.timetable = new Refresher(
      ctx.log,
      async () => this.announceTimetable(),
      TIMETABLE_PAUSE_MS
    );
    this.wall = new Refresher(ctx.log, () => this.refreshWall(), WALL_PAUSE_MS);
  }

  get isEmpty(): boolean {
    return this.rooms.size + this.watchers.size + this.screens.size === 0;
  }

  get screenCount(): number {
    return this.screens.size;
  }

  watch(peer: Peer, viewer: Actor): void {
    this.watchers.set(peer, viewer);
    peer.send({ type: 'timetable', studioId: this.studioId });
  }

  addScreen(peer: Peer, screen: WallScreen): void {
    this.screens.set(peer, screen);
    this.wall.request();
  }

  /** The sessions that a socket follows. */
  followedBy(peer: Peer): string[] {
    return [...this.rooms]
      .filter(([, room]) => room.seats.has(peer))
      .map(([id]) => id);
  }

  follow(peer: Peer, viewer: Actor, sessionId: string): void {
    const room =
      this.rooms.get(sessionId) ??
      new Room(this.ctx, sessionId, () => this.rooms.delete(sessionId));
    this.rooms.set(sessionId, room);
    room.enter(peer, viewer);
  }

  unfollow(peer: Peer, sessionId: string): void {
    this.rooms.get(sessionId)?.exit(peer);
  }

  /** After a demotion, the next list shows whether the person may stay. */
  updateRole(peer: Peer, viewer: Actor): void {
    for (const room of this.rooms.values()) {
      const seat = room.seats.get(peer);
      if (!seat || seat.viewer.role === viewer.role) continue;
      seat.viewer = viewer;
      room.changed(['participants']);
    }
  }

  remove(peer: Peer): void {
    this.watchers.delete(peer);
    this.screens.delete(peer);
    for (const room of this.rooms.values()) room.exit(peer);
  }

  hear(signal: Exclude<Signal, { kind: 'person' }>): void {
    if (signal.kind === 'credit')
      return this.announceCredit(signal.membershipIds);
    if (signal.kind === 'session')
      this.rooms.get(signal.sessionId)?.changed(signal.parts);
    if (signal.kind === 'timetable') {
      for (const room of this.rooms.values()) room.changed([]);
      this.timetable.request();
    }
    this.wall.request();
  }

  /** Sends everything again, for when signals may have been lost. */
  resend(): void {
    for (const room of this.rooms.values()) room.changed(ALL_PARTS);
    this.timetable.request();
    this.wall.request();
    this.announceCredit(
      [...this.watchers.values()].map((each) => each.membershipId)
    );
  }

  stop(): void {
    this.timetable.stop();
    this.wall.stop();
  }

  private announceTimetable(): void {
    const frame = frameOf({ type: 'timetable', studioId: this.studioId });
    for (const peer of this.watchers.keys()) peer.sendFrames(frame);
  }

  private announceCredit(membershipIds: string[]): void {
    const credited = new Set(membershipIds);
    for (const [peer, { membershipId }] of this.watchers) {
      if (credited.has(membershipId))
        peer.send({ type: 'credit', studioId: this.studioId });
    }
  }

  private async refreshWall(): Promise<void> {
    if (this.screens.size === 0) return;
    const screens = [...this.screens];
    const link = await wallLinkOf(this.ctx.db, this.studioId);
    const frames = new Map<string, Buffer>();
    for (const [peer, { tokenHash, publicUrl }] of screens) {
      if (tokenHash !== link?.tokenHash) {
        peer.close(CLOSE_UNAUTHENTICATED);
        continue;
      }
      const frame =
        frames.get(publicUrl) ??
        frameOf({
          type: 'wall',
          ...(await readWallView(this.ctx, this.studioId, publicUrl)),
        });
      frames.set(publicUrl, frame);
      peer.sendFrames(frame);
    }
  }
}
