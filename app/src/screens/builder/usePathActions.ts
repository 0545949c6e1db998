import { getPath, listPaths } from '@gym/core/builder/api';
import { copyOfPath } from '@gym/core/builder/draft';
import { deletePath } from '@gym/core/paths/api';

import { confirm } from '../../components/ui/confirm';
import { showToast } from '../../components/ui/toast';
import { refusalText } from '../../i18n/refusalText';
import { t } from '../../i18n/translate';
import { useNav } from '../../navigation/useNav';
import { call } from '../../services/api/call';
import { useCommand } from '../../services/api/useCommand';
import { useStudio } from '../../store/account';
import { dropDraft, resetDraft, usePathDrafts } from '../../store/pathDrafts';
import { newId } from '../../utils/newId';
import { pathName } from './entryTexts';

interface Named {
  id: string;
  title: string;
  revision: number;
}

interface PathActions {
  duplicate: (path: Named) => void;
  remove: (path: Named, onRemoved?: () => void) => void;
}

function report(error: unknown): void {
  showToast(refusalText(error), { tone: 'bad' });
}

export function usePathActions(): PathActions {
  const nav = useNav();
  const { studioId } = useStudio();
  const deletion = useCommand(deletePath);

  async function duplicate({ id: pathId }: Named): Promise<void> {
    const source =
      usePathDrafts.getState().drafts[pathId] ??
      (await call(getPath, { params: { studioId, pathId } })).path;
    const copy = copyOfPath(
      source,
      t('builder.copyOf', { name: pathName(source) }),
      newId
    );
    resetDraft(copy);
    nav.go('PathEditor', { pathId: copy.id });
  }

  async function remove(path: Named, onRemoved?: () => void): Promise<void> {
    // Read afresh, because the question names how many people it affects.
    const onServer =
      path.revision === 0
        ? []
        : (await call(listPaths, { params: { studioId } })).paths;
    const saved = onServer.find(({ id }) => id === path.id);
    const count = saved?.memberCount ?? 0;
    const confirmed = await confirm({
      title: t('builder.remove.title', { name: pathName(path) }),
      message:
        count > 0
          ? t('builder.remove.members', { count })
          : t('builder.remove.nobody'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    if (saved)
      await deletion.mutateAsync({ params: { studioId, pathId: path.id } });
    onRemoved?.();
    dropDraft(path.id);
    showToast(t('builder.remove.done'));
  }

  return {
    duplicate: (path) => void duplicate(path).catch(report),
    remove: (path, onRemoved) => void remove(path, onRemoved).catch(report),
  };
}
