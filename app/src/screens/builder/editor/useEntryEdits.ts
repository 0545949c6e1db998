import { LIMITS } from '@gym/core/api/limits';
import { copyOfEntry, inserted, moved } from '@gym/core/builder/draft';
import type { EntryOutline } from '@gym/core/builder/outline';
import type { StageInput } from '@gym/core/paths/schemas';

import type { Menu } from '../../../components/layout/MenuSheet';
import { useUndoableRemoval } from '../../../hooks/useUndoableRemoval';
import { t } from '../../../i18n/translate';
import { editDraft } from '../../../store/pathDrafts';
import { newId } from '../../../utils/newId';
import { entryName } from '../entryTexts';
import type { PathDraft } from '../usePathDraft';
import { newEntry } from './newEntry';

interface EntryEdits {
  hasRoom: boolean;
  append: (kind: StageInput['kind']) => void;
  move: (from: number, to: number) => void;
  menuOf: (outline: EntryOutline, index: number) => Menu;
}

export function useEntryEdits(
  { path, outline }: PathDraft,
  open: (entryId: string) => void
): EntryEdits {
  const entries = path.stages;
  const last = entries.length - 1;
  const hasRoom = entries.length < LIMITS.entriesPerPath;
  const setEntries = (stages: StageInput[]): void =>
    editDraft(path, { stages });
  const move = (from: number, to: number): void =>
    setEntries(moved(entries, from, to));
  const remove = useUndoableRemoval(entries, setEntries);

  function insert(index: number, entry: StageInput): void {
    setEntries(inserted(entries, index, entry));
    open(entry.id);
  }

  function add(kind: StageInput['kind'], index: number): void {
    insert(index, newEntry(kind, outline.slice(0, index)));
  }

  function menuOf(item: EntryOutline, index: number): Menu {
    const name = entryName(item);
    return {
      title: name,
      items: [
        hasRoom && {
          icon: 'copy',
          label: t('builder.duplicate'),
          onPress: () => insert(index + 1, copyOfEntry(item.entry, newId)),
        },
        hasRoom && {
          icon: 'add',
          label: t('builder.entry.insert.stage'),
          onPress: () => add('stage', index + 1),
        },
        hasRoom && {
          icon: 'lock-closed',
          label: t('builder.entry.insert.gate'),
          onPress: () => add('gate', index + 1),
        },
        index > 0 && {
          icon: 'arrow-up',
          label: t('builder.entry.toStart'),
          onPress: () => move(index, 0),
        },
        index < last && {
          icon: 'arrow-down',
          label: t('builder.entry.toEnd'),
          onPress: () => move(index, last),
        },
        {
          icon: 'trash',
          label: t('common.remove'),
          danger: true,
          onPress: () => remove(item.entry, name),
        },
      ],
    };
  }

  return { hasRoom, move, menuOf, append: (kind) => add(kind, entries.length) };
}
