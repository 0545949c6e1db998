import type { ReactElement } from 'react';

import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Notice } from '../../../components/ui/Notice';
import { useT } from '../../../i18n/useT';
import { Unreachable } from '../../../services/api/errors';

export function CheckoutError({ error }: { error: unknown }): ReactElement {
  const t = useT();
  return error instanceof Unreachable ? (
    <Notice tone="bad" text={t('shop.checkout.noAnswer')} />
  ) : (
    <ErrorNotice error={error} />
  );
}
