import type { ReactElement } from 'react';

import { IconButton } from '../../../components/ui/IconButton';
import { useT } from '../../../i18n/useT';
import { undoEdit, usePathDrafts } from '../../../store/pathDrafts';

export function UndoButton({ pathId }: { pathId: string }): ReactElement {
  const t = useT();
  const canUndo = usePathDrafts((state) => !!state.history[pathId]?.length);
  return (
    <IconButton
      icon="arrow-undo"
      label={t('builder.editor.undo')}
      disabled={!canUndo}
      onPress={() => undoEdit(pathId)}
    />
  );
}
