import AsyncStorage from '@react-native-async-storage/async-storage';

let lastTask: Promise<unknown> = Promise.resolve();

/** AsyncStorage has no transactions, so its calls take turns. */
function inTurn<T>(task: () => Promise<T>): Promise<T> {
  const result = lastTask.then(task);
  lastTask = result.catch(() => undefined);
  return result;
}

async function read<T>(key: string): Promise<T | undefined> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? undefined : (JSON.parse(json) as T);
}

export function get<T>(key: string): Promise<T | undefined> {
  return inTurn(() => read<T>(key));
}

export function set(key: string, value: unknown): Promise<void> {
  return inTurn(() => AsyncStorage.setItem(key, JSON.stringify(value)));
}

export function del(key: string): Promise<void> {
  return inTurn(() => AsyncStorage.removeItem(key));
}

export function update<T>(
  key: string,
  change: (old: T | undefined) => T
): Promise<void> {
  return inTurn(async () =>
    AsyncStorage.setItem(key, JSON.stringify(change(await read<T>(key))))
  );
}

export function keys(): Promise<readonly string[]> {
  return inTurn(() => AsyncStorage.getAllKeys());
}
