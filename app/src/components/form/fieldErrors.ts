import type * as z from 'zod';

import { describeIssue, issueText } from '../../i18n/issueText';

export type FieldErrors<Value> = Partial<Record<keyof Value, string>>;

/** For editors that keep every keystroke in a draft, and so have no submit. */
export function fieldErrors<Value>(
  schema: z.ZodType<Value>,
  value: Value
): FieldErrors<Value> {
  const issues =
    schema.safeParse(value, { error: describeIssue }).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path, message }) => [path[0], issueText(message)]).reverse()
  );
}
