/** Videos kept on the phone by key, since their signed addresses change. */
import { Directory, File, Paths } from 'expo-file-system';

const EXTENSION = '.mp4';

export const canKeepVideos: boolean = true;

// In the cache folder, so that they stay out of the phone's backups.
function folderOf(...studioId: string[]): Directory {
  return new Directory(Paths.cache, 'videos', ...studioId);
}

function fileOf(studioId: string, key: string): File {
  return new File(folderOf(studioId), key + EXTENSION);
}

/** Sizes in bytes, by key. */
export async function listVideos(
  studioId: string
): Promise<Record<string, number>> {
  const folder = folderOf(studioId);
  const files = folder.exists ? folder.list() : [];
  return Object.fromEntries(
    files
      .filter(({ name }) => name.endsWith(EXTENSION))
      .map(({ name, size }) => [name.slice(0, -EXTENSION.length), size ?? 0])
  );
}

export async function saveVideo(
  studioId: string,
  key: string,
  url: string
): Promise<void> {
  const folder = folderOf(studioId);
  folder.create({ intermediates: true, idempotent: true });
  // Android leaves half a file behind when a download breaks off.
  const partial = new File(folder, 'download.part');
  await File.downloadFileAsync(url, partial, { idempotent: true });
  partial.rename(key + EXTENSION);
}

export async function openVideo(
  studioId: string,
  key: string
): Promise<string | null> {
  const file = fileOf(studioId, key);
  return file.exists ? file.uri : null;
}

export function closeVideo(_uri: string): void {}

export async function removeVideo(
  studioId: string,
  key: string
): Promise<void> {
  const file = fileOf(studioId, key);
  if (file.exists) file.delete();
}

export async function removeAllVideos(): Promise<void> {
  const folder = folderOf();
  if (folder.exists) folder.delete();
}
