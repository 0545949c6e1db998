import type { Session } from '@gym/core/sessions/schemas';

import { formatNumber } from '../../i18n/format';

export function headcountOf({ taken, capacity }: Session): string {
  return (capacity === null ? [taken] : [taken, capacity])
    .map((count) => formatNumber(count))
    .join(' / ');
}
