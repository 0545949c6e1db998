import type { EntryOutline } from '@gym/core/builder/outline';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Screen } from '../../../components/layout/Screen';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { colors, layout, space } from '../../../theme';
import { EntryEditor } from '../entry/EntryEditor';
import type { PathDraft } from '../usePathDraft';
import { Outline } from './Outline';
import { PathMenu } from './PathMenu';
import { SaveBar } from './SaveBar';
import { UndoButton } from './UndoButton';
import { usePathSaving } from './usePathSaving';

/** On a phone an entry opens as a screen; on a laptop, beside the outline. */
export function PathEditor({ draft }: { draft: PathDraft }): ReactElement {
  const t = useT();
  const nav = useNav();
  const saving = usePathSaving(draft);
  const list = useRef<FlashListRef<EntryOutline>>(null);
  const isSplit = useWindowDimensions().width >= layout.wide;
  const [openId, setOpenId] = useState<string>();
  const { path, outline, problems } = draft;
  const beside = isSplit
    ? (outline.find(({ entry }) => entry.id === openId) ?? outline[0])
    : undefined;

  function open(entryId: string): void {
    if (isSplit) setOpenId(entryId);
    else nav.go('PathEntry', { pathId: path.id, entryId });
  }

  function showProblem(): void {
    const faulty = path.stages.find(({ id }) => problems?.entries.has(id));
    if (problems?.title || !faulty) list.current?.scrollToOffset({ offset: 0 });
    else open(faulty.id);
  }

  return (
    <Screen
      title={t('builder.editor.title')}
      wide={isSplit}
      scroll={false}
      padded={false}
      action={
        <>
          <UndoButton pathId={path.id} />
          <PathMenu draft={draft} saving={saving} />
        </>
      }
      footer={
        <SaveBar draft={draft} saving={saving} onShowProblem={showProblem} />
      }
    >
      <View style={styles.panes}>
        <View style={styles.pane}>
          <Outline
            ref={list}
            draft={draft}
            selectedId={beside?.entry.id}
            onOpen={open}
          />
        </View>
        {beside && (
          <View style={[styles.pane, styles.beside]}>
            <ScrollView
              key={beside.entry.id}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.entry}
            >
              <EntryEditor draft={draft} outline={beside} />
            </ScrollView>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  beside: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  entry: {
    gap: space.ms,
    paddingTop: space.sm,
    paddingBottom: space.md,
    paddingHorizontal: layout.gutter,
  },
});
