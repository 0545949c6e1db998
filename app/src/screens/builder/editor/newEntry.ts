import { type EntryOutline, proposedGate } from '@gym/core/builder/outline';
import type { StageInput } from '@gym/core/paths/schemas';

import { t } from '../../../i18n/translate';
import { newId } from '../../../utils/newId';

/** A stage or gate to follow `before`, already titled, so that it can be saved as it is. */
export function newEntry(
  kind: StageInput['kind'],
  before: EntryOutline[]
): StageInput {
  const number = before.filter(({ entry }) => entry.kind === kind).length + 1;
  return {
    id: newId(),
    kind,
    title: t(`builder.entry.numbered.${kind}`, { number }),
    ...(kind === 'gate' && proposedGate(before)),
    exercises: [],
  };
}
