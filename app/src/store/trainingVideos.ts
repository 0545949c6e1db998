import { getVideo } from '@gym/core/media/api';
import type { Path } from '@gym/core/paths/schemas';
import { videoKeysOf, videosAhead, videosInUse } from '@gym/core/sync/videos';
import { create } from 'zustand';

import { call } from '../services/api/call';
import { useConnection } from '../services/api/connection';
import { isRefusal } from '../services/api/errors';
import { personStorage } from '../services/storage/storage';
import type { Owner } from '../services/training/shelf';
import {
  canKeepVideos,
  listVideos,
  removeAllVideos,
  removeVideo,
  saveVideo,
} from '../services/videos/videoFiles';
import { createTurns } from '../utils/turns';
import { onStudioChange } from './account';
import { onWipe } from './accountActions';
import { currentTraining, isOpen, useTrainingStore } from './training';

interface KeptVideos {
  /** Sizes in bytes, by key. */
  sizes: Record<string, number>;
  /** Ids of the paths being downloaded whole. */
  downloading: string[];
  /** Keys that the server has no playable video for. */
  unavailable: string[];
}

const NONE: KeptVideos = { sizes: {}, downloading: [], unavailable: [] };

export const useKeptVideos = create<KeptVideos>(() => NONE);

// One file at a time, to leave a thin line room for the queue.
const inTurn = createTurns();

onStudioChange(() => useKeptVideos.setState(NONE));
onWipe(() => {
  // A download under way would otherwise land after the wipe.
  inTurn(removeAllVideos).catch(console.warn);
  return removeAllVideos();
});

async function relist(owner: Owner): Promise<void> {
  const sizes = await listVideos(owner.studioId);
  if (isOpen(owner)) useKeptVideos.setState({ sizes });
}

function keep(owner: Owner, key: string): Promise<void> {
  return inTurn(async () => {
    if (!isOpen(owner) || key in useKeptVideos.getState().sizes) return;
    try {
      const { url, bytes } = await call(getVideo, { params: { key } }, owner);
      await saveVideo(owner.studioId, key, url);
      if (!isOpen(owner)) return;
      useKeptVideos.setState(({ sizes }) => ({
        sizes: { ...sizes, [key]: bytes },
      }));
    } catch (error) {
      const isGone =
        isRefusal(error, 'not_found') || isRefusal(error, 'video_failed');
      if (!isGone) throw error;
      useKeptVideos.setState(({ unavailable }) => ({
        unavailable: [...unavailable, key],
      }));
    }
  });
}

/** Paths whose space the member has freed are not fetched again unasked. */
const freedKey = ({ studioId }: Owner): string => `videos/${studioId}/freed`;

function setFreed(
  owner: Owner,
  id: string,
  isFreed: boolean
): Promise<unknown> {
  return personStorage(owner.userId).update<string[]>(
    freedKey(owner),
    (ids = []) => [
      ...ids.filter((each) => each !== id),
      ...(isFreed ? [id] : []),
    ]
  );
}

export function stopDownload({ id }: Path): void {
  useKeptVideos.setState(({ downloading }) => ({
    downloading: downloading.filter((each) => each !== id),
  }));
}

/** Rejects at the first video that fails; those before it stay. */
export async function downloadPath(owner: Owner, path: Path): Promise<void> {
  useKeptVideos.setState(({ downloading }) => ({
    downloading: [...downloading, path.id],
  }));
  try {
    await setFreed(owner, path.id, false);
    for (const key of videoKeysOf(path.stages)) {
      if (!useKeptVideos.getState().downloading.includes(path.id)) return;
      await keep(owner, key);
    }
  } finally {
    stopDownload(path);
  }
}

/** A video shared with another path that is ready offline stays. */
export async function freePath(owner: Owner, path: Path): Promise<void> {
  stopDownload(path);
  await setFreed(owner, path.id, true);
  const freed = await personStorage(owner.userId).get<string[]>(
    freedKey(owner)
  );
  const { sizes } = useKeptVideos.getState();
  const shared = (currentTraining()?.rules.paths ?? [])
    .filter(({ id }) => !freed?.includes(id))
    .map(({ stages }) => videoKeysOf(stages))
    .filter((keys) => keys.every((key) => key in sizes))
    .flat();
  await inTurn(async () => {
    for (const key of videoKeysOf(path.stages)) {
      if (!shared.includes(key)) await removeVideo(owner.studioId, key);
    }
    await relist(owner);
  });
}

async function tidyAndFetchAhead(owner: Owner): Promise<void> {
  const training = currentTraining();
  if (!training || !isOpen(owner)) return;
  const inUse = new Set(videosInUse(training));
  await inTurn(async () => {
    for (const key of Object.keys(await listVideos(owner.studioId))) {
      if (!inUse.has(key)) await removeVideo(owner.studioId, key);
    }
    await relist(owner);
  });

  const freed = await personStorage(owner.userId).get<string[]>(
    freedKey(owner)
  );
  for (const key of videosAhead(training, freed ?? [])) {
    const { online, unmetered } = useConnection.getState();
    if (!online || !unmetered) return;
    if (useKeptVideos.getState().unavailable.includes(key)) continue;
    // The player streams what is missing, and the next look tries again.
    await keep(owner, key).catch(() => undefined);
  }
}

/** On Wi-Fi, fetches the next stages' videos, until the result is called. */
export function keepVideosAhead(owner: Owner): (() => void) | undefined {
  if (!canKeepVideos) return undefined;
  const look = (): void => void tidyAndFetchAhead(owner).catch(console.warn);
  const stops = [
    useConnection.subscribe(look),
    useTrainingStore.subscribe(({ training: now }, { training: before }) => {
      const hasMoved = now?.standing.progress !== before?.standing.progress;
      if (hasMoved || now?.rules !== before?.rules) look();
    }),
  ];
  look();
  return () => stops.forEach((stop) => stop());
}
