import { once } from 'node:events';

import { type ServerEvent, serverEvent } from '@gym/core/sessions/events';
import { vi } from 'vitest';
import WebSocket from 'ws';

import { cleanUp } from './cleanup';
import type { TestServer } from './server';

type EventOf<Type> = Extract<ServerEvent, { type: Type }>;

const PATIENCE = { timeout: 10_000, interval: 2 };

/** A client of /live, as a browser connects. Every event must fit its schema. */
export async function openSocket(
  server: Pick<TestServer, 'listen'>,
  { token }: { token: string },
  protocol = 'bearer'
) {
  const address = (await server.listen()).replace('http', 'ws');
  const socket = new WebSocket(`${address}/live`, [protocol, token]);
  const received: ServerEvent[] = [];
  const unread: ServerEvent[] = [];
  socket.on('message', (data) => {
    const event = serverEvent.parse(JSON.parse(String(data)));
    received.push(event);
    unread.push(event);
  });
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  cleanUp(async () => socket.terminate());

  const send = (event: object | string) =>
    socket.send(typeof event === 'string' ? event : JSON.stringify(event));

  /** Takes the oldest unread event that fits, waiting for it if need be. */
  function next<Type extends ServerEvent['type']>(
    type: Type,
    fits: (event: EventOf<Type>) => boolean = () => true
  ) {
    return vi.waitFor(() => {
      const index = unread.findIndex(
        (event) => event.type === type && fits(event as EventOf<Type>)
      );
      if (index < 0) throw new Error(`No ${type} in ${JSON.stringify(unread)}`);
      return unread.splice(index, 1)[0] as EventOf<Type>;
    }, PATIENCE);
  }

  /** Joins or subscribes, and returns the state that answers it. */
  async function enter(sessionId: string, type = 'session.join') {
    send({ type, sessionId });
    const { participants } = await next('participants');
    const { exercise } = await next('exercise');
    return { participants, exercise, timer: await next('timer') };
  }

  async function refusalOf(event: object | string) {
    send(event);
    return (await next('error')).code;
  }

  return { send, next, enter, refusalOf, received, closed };
}
