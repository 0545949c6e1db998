import { create } from 'zustand';

import { onForeground } from '../foreground';
import { serverUrl } from './address';
import { fetchWithin } from './fetchWithin';
import { watchNetwork } from './network';

const PROBE_TIMEOUT_MS = 5000;
const FIRST_PROBE_MS = 1000;
const SLOWEST_PROBE_MS = 15_000;

/** Online means that our server answers, not that the phone has signal. */
export const useConnection = create(() => ({ online: true, unmetered: false }));

export function useOnline(): boolean {
  return useConnection((state) => state.online);
}

export function isOnline(): boolean {
  return useConnection.getState().online;
}

export function setOnline(online: boolean): void {
  if (online !== isOnline()) useConnection.setState({ online });
}

export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe((now, before) => {
    if (now.online && !before.online) listener();
  });
}

export async function probeServer(
  timeoutMs = PROBE_TIMEOUT_MS
): Promise<boolean> {
  const answers = await fetchWithin(
    timeoutMs,
    serverUrl('/health'),
    {},
    ({ ok }) => ok
  ).catch(() => false);
  if (answers) setOnline(true);
  return answers;
}

export function watchConnection(): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const probeIn = (delayMs: number): void => {
    clearTimeout(timer);
    timer = setTimeout(async () => {
      if (isOnline() || (await probeServer())) return;
      probeIn(Math.min(delayMs * 2 || FIRST_PROBE_MS, SLOWEST_PROBE_MS));
    }, delayMs);
  };

  useConnection.subscribe((now, before) => {
    if (before.online && !now.online) probeIn(FIRST_PROBE_MS);
  });
  onForeground(() => probeIn(0));
  watchNetwork(({ connected, unmetered }) => {
    useConnection.setState({ unmetered });
    if (connected) probeIn(0);
    else setOnline(false);
  });
}
