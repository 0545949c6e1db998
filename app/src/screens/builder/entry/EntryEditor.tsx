import { LIMITS } from '@gym/core/api/limits';
import { patched } from '@gym/core/builder/draft';
import type { EntryOutline } from '@gym/core/builder/outline';
import type { StageInput } from '@gym/core/paths/schemas';
import type { ReactElement } from 'react';

import { ExerciseListEditor } from '../../../components/exercises/ExerciseListEditor';
import { TextField } from '../../../components/form/TextField';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { editDraft } from '../../../store/pathDrafts';
import { PathTotals } from '../PathTotals';
import { entryErrors } from '../problems';
import { useEntryPreview } from '../useEntryPreview';
import type { PathDraft } from '../usePathDraft';
import { GateFields } from './GateFields';

export function EntryEditor({
  draft,
  outline,
}: {
  draft: PathDraft;
  outline: EntryOutline;
}): ReactElement {
  const t = useT();
  const preview = useEntryPreview();
  const { path, rewardConfig, problems } = draft;
  const { entry } = outline;
  const isGate = entry.kind === 'gate';
  const isEmpty = entry.exercises.length === 0;
  const errors = entryErrors(entry, rewardConfig);
  const change = (fields: Partial<StageInput>): void =>
    editDraft(path, { stages: patched(path.stages, entry.id, fields) });

  return (
    <>
      {isGate && path.stages[0] === entry && (
        <Notice tone="warning" text={t('builder.issues.starts_with_gate')} />
      )}
      <TextField
        label={t(`builder.entry.title.${entry.kind}`)}
        value={entry.title}
        maxLength={LIMITS.titleChars}
        selectTextOnFocus
        error={errors.title}
        onChange={(title) => change({ title })}
      />
      {isGate ? (
        <GateFields outline={outline} errors={errors} onChange={change} />
      ) : (
        <PathTotals outline={[outline]} />
      )}
      <ExerciseListEditor
        exercises={entry.exercises}
        error={isEmpty && !isGate ? problems?.entries.get(entry.id) : undefined}
        onChange={(exercises) => change({ exercises })}
      />
      {isEmpty ? (
        isGate && (
          <Text variant="small" color="textSecondary">
            {t('builder.gate.noExercises')}
          </Text>
        )
      ) : (
        <Button
          label={t('builder.preview.play')}
          icon="play"
          variant="ghost"
          busy={preview.isLoading}
          onPress={() => preview.open(entry)}
        />
      )}
    </>
  );
}
