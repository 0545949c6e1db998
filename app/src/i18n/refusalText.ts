import { isRefusal, Unreachable } from '../services/api/errors';
import { findText, t } from './translate';

/** What to tell the person about a failed call, or about a refusal's code. */
export function refusalText(error: unknown): string {
  if (error instanceof Unreachable) return t('common.unreachable');
  const code = isRefusal(error) ? error.code : String(error);
  return findText('refusals', code) ?? t('common.refusals.internal');
}
