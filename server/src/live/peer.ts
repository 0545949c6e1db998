import type { Writable } from 'node:stream';

import type { WebSocket } from '@fastify/websocket';
import { LIMITS } from '@gym/core/api/limits';
import { Refusal } from '@gym/core/api/refusals';
import {
  type ClientEvent,
  clientEvent,
  CLOSE_UNAUTHENTICATED,
  type ServerEvent,
} from '@gym/core/sessions/events';
import { SECOND_MS, toIso } from '@gym/core/time/days';

import type { Context } from '../context';
import { toRefusal } from '../http/refusals';

export const CLOSE_OVER_LIMIT = 1008;

const FLOOD_PER_SEC = 10 * LIMITS.socketMessagesPerSec;
const MAX_WAITING_JOBS = 2 * LIMITS.socketMessagesPerSec;
const MAX_UNSENT_BYTES = 1024 * 1024;

export type Command = Exclude<ClientEvent, { type: 'ping' }>;

export interface Line {
  socket: WebSocket;
  /** The connection beneath the socket. */
  transport: Writable;
}

/** Encoded once, however many receive it. */
export function frameOf(event: ServerEvent): Buffer {
  return Buffer.from(JSON.stringify(event));
}

function parse(data: string): ClientEvent | undefined {
  try {
    return clientEvent.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}

/** One open socket: its limits, its heartbeat, and its events in their order. */
export class Peer {
  private readonly socket: WebSocket;
  private readonly transport: Writable;
  private queue = Promise.resolve();
  private waiting = 0;
  private answered = true;
  private second = { began: 0, messages: 0 };

  constructor(
    private readonly ctx: Context,
    { socket, transport }: Line,
    private readonly onCommand: (command: Command) => Promise<void>
  ) {
    this.socket = socket;
    this.transport = transport;
    socket.on('message', (data) => this.receive(String(data)));
    socket.on('pong', () => (this.answered = true));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Runs after the events that came before the close. */
  onClose(tidy: () => void): void {
    this.socket.on('close', () => void this.inTurn(async () => tidy()));
  }

  send(event: ServerEvent): void {
    this.sendFrames(frameOf(event));
  }

  /** In one write, since writing is most of what a broadcast costs. */
  sendFrames(...frames: Buffer[]): void {
    // A phone this far behind is better off reconnecting to the current state.
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    if (!this.isOpen) return;
    this.transport.cork();
    for (const frame of frames) this.socket.send(frame, { binary: false });
    this.transport.uncork();
  }

  close(code: number): void {
    this.socket.close(code);
  }

  /** Drops the socket if the probe before this one went unanswered. */
  probe(): void {
    if (!this.answered) this.socket.terminate();
    else if (this.isOpen) this.socket.ping();
    this.answered = false;
  }

  /** Never rejects: a failure goes to the other side as an `error`. */
  inTurn(job: () => Promise<void>, command?: Command): Promise<void> {
    this.waiting += 1;
    this.queue = this.queue
      .then(job)
      .catch((error: unknown) => this.refuse(error, command))
      .finally(() => (this.waiting -= 1));
    return this.queue;
  }

  private refuse(error: unknown, refused?: ClientEvent): void {
    const { code, message } = toRefusal(error);
    if (code === 'internal') this.ctx.log.error({ err: error }, code);
    this.send({
      type: 'error',
      code,
      message,
      event: refused?.type,
      ...(refused &&
        'sessionId' in refused && { sessionId: refused.sessionId }),
      ...(refused && 'studioId' in refused && { studioId: refused.studioId }),
    });
    if (code === 'unauthenticated') this.close(CLOSE_UNAUTHENTICATED);
  }

  /** A pace is measured in real seconds, whatever the server's clock says. */
  private countMessage(): number {
    const now = performance.now();
    if (now - this.second.began >= SECOND_MS)
      this.second = { began: now, messages: 0 };
    return ++this.second.messages;
  }

  private receive(data: string): void {
    const count = this.countMessage();
    if (count > FLOOD_PER_SEC) return this.close(CLOSE_OVER_LIMIT);

    const event = parse(data);
    if (
      count > LIMITS.socketMessagesPerSec ||
      this.waiting > MAX_WAITING_JOBS
    ) {
      this.refuse(new Refusal('rate_limited'), event);
    } else if (!event) {
      this.refuse(new Refusal('invalid_input', 'not a known event'));
    } else if (event.type === 'ping') {
      // Out of turn, since any wait would falsify the phone's clock offset.
      this.send({
        type: 'pong',
        sentAt: event.sentAt,
        serverTime: toIso(this.ctx.now()),
      });
    } else {
      void this.inTurn(() => this.onCommand(event), event);
    }
  }
}
