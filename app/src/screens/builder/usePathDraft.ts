import { getPath } from '@gym/core/builder/api';
import { draftOf, isSavedAs } from '@gym/core/builder/draft';
import { type EntryOutline, outlineOf } from '@gym/core/builder/outline';
import type { PathInput } from '@gym/core/paths/schemas';
import type { RewardConfig } from '@gym/core/rewards/config';
import { useEffect, useMemo } from 'react';

import { isRefusal } from '../../services/api/errors';
import { useCall } from '../../services/api/useCall';
import { useStudio } from '../../store/account';
import { dropDraft, usePathDrafts } from '../../store/pathDrafts';
import { useSyncStatus, useTraining } from '../../store/training';
import { syncSoon } from '../../store/trainingSync';
import { type PathProblems, problemsOf } from './problems';
import { useStoredDrafts } from './useStoredDrafts';

export interface PathDraft {
  /** The unsaved edits if there are any, else the path as saved. */
  path: PathInput;
  saved: PathInput | undefined;
  isEdited: boolean;
  /** What someone else did to the path since these edits began. */
  conflict: 'replaced' | 'deleted' | undefined;
  outline: EntryOutline[];
  rewardConfig: RewardConfig;
  /** Only once they have stopped a save. */
  problems: PathProblems | undefined;
}

interface Loading {
  data: PathDraft | undefined;
  error: unknown;
  refetch: () => void;
}

export function usePathDraft(pathId: string): Loading {
  const { studioId } = useStudio();
  const stored = useStoredDrafts();
  const draft = usePathDrafts((state) => state.drafts[pathId]);
  const attempt = usePathDrafts((state) => state.attempts[pathId]);
  const rewardConfig = useTraining()?.rules.rewardConfig;
  const sync = useSyncStatus();
  const read = useCall(
    getPath,
    { params: { studioId, pathId } },
    { enabled: stored.loaded && draft?.revision !== 0 }
  );
  const isGone = isRefusal(read.error, 'not_found');
  const current = isGone ? undefined : read.data?.path;
  const saved = useMemo(() => current && draftOf(current), [current]);

  // A save whose reply was lost has gone through all the same.
  useEffect(() => {
    if (!draft || !saved || saved.revision <= draft.revision) return;
    if (isSavedAs({ ...draft, published: saved.published }, saved))
      dropDraft(draft.id);
  }, [draft, saved]);

  const data = useMemo((): PathDraft | undefined => {
    const path = draft ?? saved;
    if (!stored.loaded || !path || !rewardConfig) return undefined;
    const isReplaced = !!saved && saved.revision > path.revision;
    return {
      path,
      saved,
      isEdited: !!draft,
      conflict: isGone ? 'deleted' : isReplaced ? 'replaced' : undefined,
      outline: outlineOf(path.stages, rewardConfig),
      rewardConfig,
      problems: attempt && problemsOf({ ...path, ...attempt }, rewardConfig),
    };
  }, [draft, saved, isGone, attempt, rewardConfig, stored.loaded]);

  return {
    data,
    error: stored.error ?? read.error ?? sync.error,
    refetch() {
      syncSoon();
      void (stored.loaded ? read : stored).refetch();
    },
  };
}
