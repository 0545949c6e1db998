const channel = new BroadcastChannel('training');

/**
 * Plain HTTP has no Web Locks. Two tabs may then send the same work, which the
 * server pays once; their writes to the queue are atomic in any case.
 */
export function withTabLock<Result>(
  name: string,
  task: () => Promise<Result>
): Promise<Result> {
  return isSecureContext ? navigator.locks.request(name, task) : task();
}

export function tellOtherTabs(): void {
  channel.postMessage(null);
}

export function onOtherTabChange(listener: () => void): () => void {
  channel.addEventListener('message', listener);
  return () => channel.removeEventListener('message', listener);
}
