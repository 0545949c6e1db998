const CACHE = 'videos';

/** Plain HTTP has no Cache API. */
export const canKeepVideos: boolean = 'caches' in globalThis;

function addressOf(studioId: string, key = ''): string {
  return `${location.origin}/kept-videos/${studioId}/${key}`;
}

export async function listVideos(
  studioId: string
): Promise<Record<string, number>> {
  if (!canKeepVideos) return {};
  const cache = await caches.open(CACHE);
  const prefix = addressOf(studioId);
  const sizes: Record<string, number> = {};
  for (const { url } of await cache.keys()) {
    if (!url.startsWith(prefix)) continue;
    const kept = await cache.match(url);
    const bytes = Number(kept?.headers.get('content-length'));
    sizes[url.slice(prefix.length)] = bytes || 0;
  }
  return sizes;
}

export async function saveVideo(
  studioId: string,
  key: string,
  url: string
): Promise<void> {
  const response = await fetch(url, { cache: 'no-store' });
  if (!response.ok) throw new Error(`Video refused with ${response.status}`);
  const cache = await caches.open(CACHE);
  await cache.put(addressOf(studioId, key), response);
}

export async function openVideo(
  studioId: string,
  key: string
): Promise<string | null> {
  if (!canKeepVideos) return null;
  const cache = await caches.open(CACHE);
  const kept = await cache.match(addressOf(studioId, key));
  return kept ? URL.createObjectURL(await kept.blob()) : null;
}

export function closeVideo(uri: string): void {
  URL.revokeObjectURL(uri);
}

export async function removeVideo(
  studioId: string,
  key: string
): Promise<void> {
  const cache = await caches.open(CACHE);
  await cache.delete(addressOf(studioId, key));
}

export async function removeAllVideos(): Promise<void> {
  if (canKeepVideos) await caches.delete(CACHE);
}
