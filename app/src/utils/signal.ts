export interface Signal<T> {
  listen: (listener: (value: T) => unknown) => () => void;
  /** Calls the listeners at once, and settles when they all have. */
  send: (value: T) => Promise<unknown>;
}

export function createSignal<T = undefined>(): Signal<T> {
  const listeners = new Set<(value: T) => unknown>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    send: (value) =>
      Promise.all([...listeners].map((listener) => listener(value))),
  };
}
