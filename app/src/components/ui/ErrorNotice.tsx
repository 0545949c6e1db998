import type { ReactElement } from 'react';

import { refusalText } from '../../i18n/refusalText';
import { Notice } from './Notice';

export function ErrorNotice({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  return error ? <Notice tone="bad" text={refusalText(error)} /> : null;
}
