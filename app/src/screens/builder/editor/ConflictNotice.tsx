import { copyOfPath } from '@gym/core/builder/draft';
import type { ReactElement } from 'react';

import { Column } from '../../../components/layout/Column';
import { Button } from '../../../components/ui/Button';
import { confirm } from '../../../components/ui/confirm';
import { Notice } from '../../../components/ui/Notice';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { dropDraft, resetDraft } from '../../../store/pathDrafts';
import { newId } from '../../../utils/newId';
import { pathName } from '../entryTexts';
import type { PathDraft } from '../usePathDraft';
import type { PathSaving } from './usePathSaving';

export function ConflictNotice({
  draft,
  saving,
}: {
  draft: PathDraft;
  saving: PathSaving;
}): ReactElement {
  const t = useT();
  const nav = useNav();
  const { path, saved } = draft;

  function keepAsCopy(): void {
    const title = saved
      ? t('builder.copyOf', { name: pathName(path) })
      : path.title;
    const copy = copyOfPath(path, title, newId);
    resetDraft(copy);
    nav.replace('PathEditor', { pathId: copy.id });
    dropDraft(path.id);
  }

  async function replace(): Promise<void> {
    const confirmed = await confirm({
      title: t('builder.conflict.replaceTitle'),
      message: t('builder.conflict.replaceMessage'),
      confirmLabel: t('builder.conflict.replace'),
      destructive: true,
    });
    if (confirmed && saved)
      saving.save({ published: saved.published, revision: saved.revision });
  }

  return (
    <Column>
      <Notice
        tone="warning"
        text={t(
          saved ? 'builder.refusals.stale_revision' : 'builder.conflict.deleted'
        )}
      />
      <Button
        label={t('builder.conflict.keepAsCopy')}
        size="small"
        onPress={keepAsCopy}
      />
      {saved && (
        <Button
          label={t('builder.conflict.replace')}
          variant="secondary"
          size="small"
          busy={!!saving.pending}
          onPress={replace}
        />
      )}
    </Column>
  );
}
