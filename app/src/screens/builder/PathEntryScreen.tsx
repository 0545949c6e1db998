import type { ReactElement } from 'react';

import { EmptyState } from '../../components/layout/EmptyState';
import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { useT } from '../../i18n/useT';
import { useNav, useParams } from '../../navigation/useNav';
import { UndoButton } from './editor/UndoButton';
import { EntryEditor } from './entry/EntryEditor';
import { usePathDraft } from './usePathDraft';

export function PathEntryScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { pathId, entryId } = useParams('PathEntry');
  const draft = usePathDraft(pathId);
  const outline = draft.data?.outline.find(({ entry }) => entry.id === entryId);

  return (
    <Screen
      title={
        outline &&
        t(`builder.entry.numbered.${outline.entry.kind}`, {
          number: outline.number,
        })
      }
      action={<UndoButton pathId={pathId} />}
      footer={
        <Button
          label={t('builder.entry.backToPath')}
          onPress={() => nav.backTo('PathEditor', { pathId })}
        />
      }
    >
      <Loadable query={draft}>
        {(loaded) =>
          outline ? (
            <EntryEditor draft={loaded} outline={outline} />
          ) : (
            <EmptyState icon="trash" title={t('builder.entry.gone')} />
          )
        }
      </Loadable>
    </Screen>
  );
}
