import { personStorage, removeAll } from '../storage/storage';

const PREFIX = 'read:';
const INDEX = `${PREFIX}index`;
const MOST_KEPT = 60;

export function recallRead<T>(
  userId: string,
  path: string
): Promise<T | undefined> {
  return personStorage(userId).get<T>(PREFIX + path);
}

/** Keeps a reply for reading offline, in place of the one read longest ago. */
export async function keepRead(
  userId: string,
  path: string,
  reply: unknown
): Promise<void> {
  const storage = personStorage(userId);
  let evicted: string[] = [];
  await storage.update<string[]>(INDEX, (paths = []) => {
    const newestFirst = [...new Set([path, ...paths])];
    evicted = newestFirst.splice(MOST_KEPT);
    return newestFirst;
  });
  await storage.set(PREFIX + path, reply);
  await Promise.all(evicted.map((old) => storage.remove(PREFIX + old)));
}

export function forgetReads(userId: string): Promise<void> {
  return removeAll(personStorage(userId), PREFIX);
}
