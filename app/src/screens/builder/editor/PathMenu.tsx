import { type ReactElement, useState } from 'react';

import { MenuSheet } from '../../../components/layout/MenuSheet';
import { confirm } from '../../../components/ui/confirm';
import { IconButton } from '../../../components/ui/IconButton';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { dropDraft } from '../../../store/pathDrafts';
import { pathName } from '../entryTexts';
import { usePathActions } from '../usePathActions';
import type { PathDraft } from '../usePathDraft';
import type { PathSaving } from './usePathSaving';

export function PathMenu({
  draft,
  saving,
}: {
  draft: PathDraft;
  saving: PathSaving;
}): ReactElement {
  const t = useT();
  const nav = useNav();
  const actions = usePathActions();
  const [open, setOpen] = useState(false);
  const { path, saved, isEdited, conflict } = draft;

  async function discard(): Promise<void> {
    const confirmed = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      destructive: true,
    });
    if (confirmed) dropDraft(path.id);
  }

  async function unpublish(): Promise<void> {
    const confirmed = await confirm({
      title: t('builder.editor.unpublishTitle'),
      message: t('builder.editor.unpublishMessage'),
      confirmLabel: t('builder.editor.unpublish'),
    });
    if (confirmed) saving.save({ published: false });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('builder.editor.options')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MenuSheet
          title={pathName(path)}
          onClosed={() => setOpen(false)}
          items={[
            !!saved && {
              icon: 'stats-chart',
              label: t('builder.reach.title'),
              onPress: () => nav.go('PathReach', { pathId: path.id }),
            },
            path.published &&
              !conflict && {
                icon: 'eye-off',
                label: t('builder.editor.unpublish'),
                onPress: unpublish,
              },
            {
              icon: 'copy',
              label: t('builder.duplicate'),
              onPress: () => actions.duplicate(path),
            },
            isEdited &&
              !!saved && {
                icon: 'refresh',
                label: t('builder.editor.discard'),
                onPress: discard,
              },
            {
              icon: 'trash',
              label: t('builder.remove.path'),
              danger: true,
              onPress: () => actions.remove(path, nav.back),
            },
          ]}
        />
      )}
    </>
  );
}
