import {
  type PathInput,
  pathInput,
  type StageInput,
  stageInput,
} from '@gym/core/paths/schemas';
import type { RewardConfig } from '@gym/core/rewards/config';
import { gatesAboveHeartCap } from '@gym/core/shop/offers';

import {
  type FieldErrors,
  fieldErrors,
} from '../../components/form/fieldErrors';
import { describeIssue, issueText } from '../../i18n/issueText';
import { t } from '../../i18n/translate';

export interface PathProblems {
  title?: string;
  /** About the entries as a whole. */
  stages?: string;
  /** One sentence for each entry's row, by its id. */
  entries: Map<string, string>;
}

const ENTRY_RULES = ['starts_with_gate', 'needs_exercise'];

/** What stands in the way of saving `path`, if anything does. */
export function problemsOf(
  path: PathInput,
  { maxHearts }: RewardConfig
): PathProblems | undefined {
  const issues =
    pathInput.safeParse(path, { error: describeIssue }).error?.issues ?? [];
  const tooDear = gatesAboveHeartCap(path.stages, maxHearts);
  if (issues.length + tooDear.length === 0) return undefined;

  const check = t('builder.editor.checkEntry');
  const problems: PathProblems = {
    entries: new Map(tooDear.map(({ id }) => [id, check])),
  };
  for (const {
    path: [field, index],
    message,
  } of issues) {
    const entry = path.stages[Number(index)];
    const text = issueText(message) ?? check;
    if (entry)
      problems.entries.set(
        entry.id,
        ENTRY_RULES.includes(message) ? text : check
      );
    else problems[field === 'title' ? 'title' : 'stages'] = text;
  }
  return problems;
}

export function entryErrors(
  entry: StageInput,
  { maxHearts }: RewardConfig
): FieldErrors<StageInput> {
  const errors = fieldErrors(stageInput, { ...entry, exercises: [] });
  if (gatesAboveHeartCap([entry], maxHearts).length === 0) return errors;
  return {
    ...errors,
    unlockCostHearts: t('builder.gate.heartCap', { limit: maxHearts }),
  };
}
