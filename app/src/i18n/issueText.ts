import type * as z from 'zod';

import { findText, t } from './translate';

/** A zod error map in the reader's language. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input == null || issue.input === '')
    return t('common.field.required');
  switch (issue.code) {
    case 'invalid_type':
      return t(
        issue.expected === 'int' ? 'common.field.whole' : 'common.field.number'
      );
    case 'too_small':
      return issue.origin === 'string' || issue.origin === 'array'
        ? t('common.field.required')
        : t('common.field.atLeast', { limit: Number(issue.minimum) });
    case 'too_big':
      return t(
        issue.origin === 'string'
          ? 'common.field.tooLong'
          : 'common.field.atMost',
        {
          limit: Number(issue.maximum),
        }
      );
    case 'invalid_format':
      return t(
        issue.format === 'email' ? 'common.field.email' : 'common.field.invalid'
      );
    default:
      return t('common.field.invalid');
  }
}

/** A schema's own message is a code; any other is translated already. */
export function issueText(message: string | undefined): string | undefined {
  return (
    message &&
    (findText('issues', message) ?? findText('refusals', message) ?? message)
  );
}
