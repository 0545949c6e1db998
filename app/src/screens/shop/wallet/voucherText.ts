import type { Voucher } from '@gym/core/shop/schemas';

import { formatDateTime } from '../../../i18n/format';
import { t } from '../../../i18n/translate';

/** In two halves, which are easier to read out. */
export function groupedCode({ code }: Voucher): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

export function voucherHistory(
  { status, createdAt, closedAt }: Voucher,
  timeZone: string
): string {
  const date = formatDateTime(closedAt ?? createdAt, timeZone);
  return t(`shop.voucher.${status}`, { date });
}
