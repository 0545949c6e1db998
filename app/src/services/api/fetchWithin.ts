/** `fetch`, given up when `read` has not finished in time. */
export async function fetchWithin<T>(
  timeoutMs: number,
  url: string,
  init: RequestInit,
  read: (response: Response) => Promise<T> | T
): Promise<T> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await read(await fetch(url, { ...init, signal: controller.signal }));
  } finally {
    clearTimeout(timer);
  }
}
