import { requestPath } from '@gym/core/api/requestPath';
import { getPath } from '@gym/core/builder/api';
import { isSavedAs, withNamesOf } from '@gym/core/builder/draft';
import { savePath } from '@gym/core/paths/api';
import { type Path, type PathInput, pathInput } from '@gym/core/paths/schemas';
import { useMutation } from '@tanstack/react-query';

import { showToast } from '../../../components/ui/toast';
import { t } from '../../../i18n/translate';
import { call } from '../../../services/api/call';
import { isRefusal } from '../../../services/api/errors';
import { queryClient } from '../../../services/api/queryClient';
import { useCommand } from '../../../services/api/useCommand';
import { useStudio } from '../../../store/account';
import { noteAttempt, settleDraft } from '../../../store/pathDrafts';
import { problemsOf } from '../problems';
import type { PathDraft } from '../usePathDraft';

export type SaveAs = Pick<PathInput, 'published'> &
  Partial<Pick<PathInput, 'revision'>>;

export interface PathSaving {
  save: (as: SaveAs) => void;
  pending: SaveAs | undefined;
  error: unknown;
}

export function usePathSaving({
  path,
  saved,
  isEdited,
  rewardConfig,
  conflict,
}: PathDraft): PathSaving {
  const { userId, studioId } = useStudio();
  const params = { studioId, pathId: path.id };
  const command = useCommand(savePath);

  function remember(reply: { path: Path }): Path {
    queryClient.setQueryData([userId, requestPath(getPath, { params })], reply);
    return reply.path;
  }

  async function send(body: PathInput): Promise<Path> {
    try {
      return remember(await command.mutateAsync({ params, body }));
    } catch (error) {
      if (!isRefusal(error, 'stale_revision')) throw error;
      // Whoever came first may be an earlier try of this save, whose reply was lost.
      const current = remember(await call(getPath, { params }));
      if (!isSavedAs(body, current)) throw error;
      return current;
    }
  }

  const saving = useMutation({
    async mutationFn(as: SaveAs) {
      const named = saved ? withNamesOf(path, saved) : path;
      const result = await send(pathInput.parse({ ...named, ...as }));
      settleDraft(path, result);
      const change = result.published ? 'published' : 'unpublished';
      showToast(
        t(
          result.published === path.published
            ? 'common.saved'
            : `builder.editor.${change}`
        )
      );
    },
    onError(error) {
      if (isEdited || !isRefusal(error, 'stale_revision')) return;
      showToast(t('builder.conflict.changed'), { tone: 'warning' });
    },
  });

  return {
    pending: saving.isPending ? saving.variables : undefined,
    // A conflict has a notice of its own.
    error:
      conflict || isRefusal(saving.error, 'stale_revision')
        ? null
        : saving.error,
    save(as) {
      const isStopped = !!problemsOf({ ...path, ...as }, rewardConfig);
      noteAttempt(path.id, isStopped ? { published: as.published } : undefined);
      if (!isStopped && !saving.isPending) saving.mutate(as);
    },
  };
}
