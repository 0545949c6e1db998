import {
  type ClientEvent,
  LIVE_PROTOCOLS,
  type ServerEvent,
} from '@gym/core/sessions/events';
import { create } from 'zustand';

import { createSignal } from '../../utils/signal';
import { reportUnauthenticated } from '../api/call';
import { refreshReads } from '../api/queryClient';
import { readToken } from '../token/token';
import { type Link, openLink } from './openLink';

const events = createSignal<ServerEvent>();
let link: Link | undefined;

export const useLinkUp = create<boolean>(() => false);

export const onLiveEvent = events.listen;

export function sendLive(event: ClientEvent): boolean {
  return link?.send(event) ?? false;
}

/** Keeps the studio's reads fresh until the returned function is called. */
export function watchStudio(studioId: string): () => void {
  const opened = openLink({
    protocol: LIVE_PROTOCOLS.person,
    readToken,
    onChange(up) {
      if (up) sendLive({ type: 'studio.watch', studioId });
      useLinkUp.setState(up, true);
    },
    onEvent(event) {
      if (['timetable', 'credit', 'left', 'ended'].includes(event.type))
        refreshReads();
      events.send(event).catch(console.warn);
    },
    onRejected: (token) =>
      void reportUnauthenticated(token).catch(console.warn),
  });
  link = opened;
  return opened.close;
}
