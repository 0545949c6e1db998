import { LIMITS } from '@gym/core/api/limits';
import type { EntryOutline } from '@gym/core/builder/outline';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { type Menu, MenuSheet } from '../../../components/layout/MenuSheet';
import { useGutter } from '../../../components/layout/useListInsets';
import { AddCard } from '../../../components/ui/AddCard';
import { IconButton } from '../../../components/ui/IconButton';
import { MoveButtons } from '../../../components/ui/MoveButtons';
import { Notice } from '../../../components/ui/Notice';
import { useReordering } from '../../../hooks/useReordering';
import { useT } from '../../../i18n/useT';
import { space } from '../../../theme';
import { entryName } from '../entryTexts';
import type { PathDraft } from '../usePathDraft';
import { EntryRow } from './EntryRow';
import { OutlineHeader } from './OutlineHeader';
import { useEntryEdits } from './useEntryEdits';

interface Props {
  draft: PathDraft;
  selectedId: string | undefined;
  onOpen: (entryId: string) => void;
  ref: Ref<FlashListRef<EntryOutline>>;
}

export function Outline({
  draft,
  selectedId,
  onOpen,
  ref,
}: Props): ReactElement {
  const t = useT();
  const { outline, problems } = draft;
  const edits = useEntryEdits(draft, onOpen);
  const { reordering, toggle } = useReordering(outline.length);
  const [menu, setMenu] = useState<Menu>();

  function controls(item: EntryOutline, index: number): ReactElement {
    const name = entryName(item);
    return reordering ? (
      <MoveButtons
        name={name}
        index={index}
        count={outline.length}
        onMove={(to) => edits.move(index, to)}
      />
    ) : (
      <IconButton
        icon="ellipsis-vertical"
        color="textSecondary"
        label={t('builder.optionsFor', { name })}
        onPress={() => setMenu(edits.menuOf(item, index))}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={ref}
        data={outline}
        keyExtractor={({ entry }) => entry.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: useGutter() }}
        ListHeaderComponent={<OutlineHeader draft={draft} reorder={toggle} />}
        renderItem={({ item, index }) => (
          <EntryRow
            outline={item}
            problem={problems?.entries.get(item.entry.id)}
            selected={item.entry.id === selectedId}
            controls={controls(item, index)}
            onPress={() => onOpen(item.entry.id)}
          />
        )}
        ListFooterComponent={
          <Column style={styles.footer}>
            {edits.hasRoom ? (
              <>
                <AddCard
                  label={t('builder.entry.add.stage')}
                  onPress={() => edits.append('stage')}
                />
                {outline.length > 0 && (
                  <AddCard
                    label={t('builder.entry.add.gate')}
                    onPress={() => edits.append('gate')}
                  />
                )}
              </>
            ) : (
              <Notice
                text={t('builder.editor.full', {
                  limit: LIMITS.entriesPerPath,
                })}
              />
            )}
          </Column>
        }
      />
      {menu && <MenuSheet {...menu} onClosed={() => setMenu(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingBottom: space.md },
});
