import { predict, type Training } from '@gym/core/sync/predict';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { serverNow } from '../services/api/serverClock';
import { onSnapshot, type Owner } from '../services/training/shelf';
import { currentStudio, onStudioChange } from './account';

export interface SyncStatus {
  syncing: boolean;
  /** Of the last try; null once one has gone through. */
  error: unknown;
}

interface TrainingStore extends SyncStatus {
  training: Training | null;
}

const UNLOADED: TrainingStore = { training: null, syncing: false, error: null };

export const useTrainingStore = create<TrainingStore>(() => UNLOADED);

export function isOpen({ userId, studioId }: Owner): boolean {
  const open = currentStudio();
  return open?.userId === userId && open.studioId === studioId;
}

onStudioChange(() => useTrainingStore.setState(UNLOADED));

onSnapshot(({ owner, snapshot }) => {
  if (!isOpen(owner)) return;
  // When the server agrees with the prediction, nothing is drawn again.
  useTrainingStore.setState(({ training }) => ({
    training: replaceEqualDeep(training, predict(snapshot, serverNow())),
  }));
});

/** The server's last word with the queue applied. Null before the first load. */
export function useTraining(): Training | null {
  return useTrainingStore(({ training }) => training);
}

export function currentTraining(): Training | null {
  return useTrainingStore.getState().training;
}

export function useSyncStatus(): SyncStatus {
  return useTrainingStore(
    useShallow(({ syncing, error }) => ({ syncing, error }))
  );
}
