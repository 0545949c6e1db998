import type { ReactElement } from 'react';

import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { useT } from '../../i18n/useT';
import { useParams } from '../../navigation/useNav';
import { PathEditor } from './editor/PathEditor';
import { usePathDraft } from './usePathDraft';

export function PathEditorScreen(): ReactElement {
  const t = useT();
  const { pathId } = useParams('PathEditor');
  const draft = usePathDraft(pathId);
  return draft.data ? (
    <PathEditor key={pathId} draft={draft.data} />
  ) : (
    <Screen title={t('builder.editor.title')}>
      <Loadable query={draft}>{() => null}</Loadable>
    </Screen>
  );
}
