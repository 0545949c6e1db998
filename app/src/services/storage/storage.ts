import * as driver from './driver';

export interface KeyValueStorage {
  get<T>(key: string): Promise<T | undefined>;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  /** Nothing comes between the read and the write, not even another tab. */
  update<T>(key: string, change: (old: T | undefined) => T): Promise<T>;
  keys(prefix?: string): Promise<string[]>;
}

function storageUnder(scope: string): KeyValueStorage {
  return {
    get: (key) => driver.get(scope + key),
    set: (key, value) => driver.set(scope + key, value),
    remove: (key) => driver.del(scope + key),
    async update<T>(key: string, change: (old: T | undefined) => T) {
      let next: T | undefined;
      await driver.update<T>(scope + key, (old) => (next = change(old)));
      return next as T;
    },
    keys: async (prefix = '') =>
      (await driver.keys())
        .filter((key) => key.startsWith(scope + prefix))
        .map((key) => key.slice(scope.length)),
  };
}

export const deviceStorage = storageUnder('device/');

/** Outlives signing out, so unsent work is there when this person returns. */
export function personStorage(userId: string): KeyValueStorage {
  return storageUnder(`person/${userId}/`);
}

export async function removeAll(
  storage: KeyValueStorage,
  prefix?: string
): Promise<void> {
  await Promise.all((await storage.keys(prefix)).map(storage.remove));
}
