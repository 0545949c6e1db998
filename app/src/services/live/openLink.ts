import {
  type ClientEvent,
  CLOSE_UNAUTHENTICATED,
  LIVE_PATH,
  type ServerEvent,
  serverEvent,
} from '@gym/core/sessions/events';

import { socketUrl } from '../api/address';
import { onReconnect } from '../api/connection';
import { noteServerTime } from '../api/serverClock';
import { onForeground } from '../foreground';

const HEARTBEAT_MS = 10_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

interface Options {
  protocol: string;
  readToken: () => Promise<string | null>;
  onEvent: (event: ServerEvent) => void;
  onChange: (up: boolean) => void;
  /** The token no longer holds, so the link stays down. */
  onRejected: (token: string) => void;
}

export interface Link {
  /** False if the link is down. Nothing is queued: a late command would be wrong. */
  send: (event: ClientEvent) => boolean;
  close: () => void;
}

/** A socket to /live that keeps itself open and sets the server clock. */
export function openLink(options: Options): Link {
  let socket: WebSocket | undefined;
  let heartbeat: ReturnType<typeof setInterval> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let answered = false;
  let closed = false;

  function send(event: ClientEvent): boolean {
    if (socket?.readyState !== WebSocket.OPEN) return false;
    socket.send(JSON.stringify(event));
    return true;
  }

  function ping(): void {
    send({ type: 'ping', sentAt: Date.now() });
  }

  function hangUp(): void {
    clearInterval(heartbeat);
    clearTimeout(retry);
    retry = undefined;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
    options.onChange(false);
  }

  function retryLater(): void {
    hangUp();
    if (closed) return;
    const longestMs = Math.min(
      LONGEST_RETRY_MS,
      FIRST_RETRY_MS * 2 ** failures++
    );
    // Spread out, so that a whole class does not come back in one instant.
    retry = setTimeout(retryNow, (longestMs * (1 + Math.random())) / 2);
  }

  function retryNow(): void {
    hangUp();
    options.readToken().then(connect).catch(retryLater);
  }

  function receive(data: string): void {
    answered = true;
    failures = 0;
    // A newer server may send events that this app does not know.
    const event = serverEvent.safeParse(JSON.parse(data)).data;
    if (event?.type === 'pong')
      noteServerTime(Date.parse(event.serverTime), event.sentAt);
    if (event) options.onEvent(event);
  }

  function connect(token: string | null): void {
    if (closed || !token) return;
    socket = new WebSocket(socketUrl(LIVE_PATH), [options.protocol, token]);
    answered = false;
    heartbeat = setInterval(() => {
      if (!answered) return retryLater();
      answered = false;
      ping();
    }, HEARTBEAT_MS);
    socket.onopen = () => {
      answered = true;
      ping();
      options.onChange(true);
    };
    socket.onmessage = ({ data }) => receive(String(data));
    socket.onclose = ({ code }) => {
      if (code !== CLOSE_UNAUTHENTICATED) return retryLater();
      hangUp();
      options.onRejected(token);
    };
  }

  function wake(): void {
    if (retry === undefined) ping();
    else retryNow();
  }

  const stops = [onReconnect(wake), onForeground(wake)];
  retryNow();

  return {
    send,
    close() {
      closed = true;
      stops.forEach((stop) => stop());
      hangUp();
    },
  };
}
