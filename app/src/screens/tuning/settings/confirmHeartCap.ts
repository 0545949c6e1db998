import { getHeartLosses } from '@gym/core/tuning/api';

import { confirm } from '../../../components/ui/confirm';
import { t } from '../../../i18n/translate';
import { call } from '../../../services/api/call';

const NAMES_SHOWN = 8;

/** Asks only if somebody would lose hearts. */
export async function confirmHeartCap(
  studioId: string,
  maxHearts: number
): Promise<boolean> {
  const { total, members } = await call(getHeartLosses, {
    params: { studioId },
    query: { maxHearts },
  });
  if (total === 0) return true;
  const lines = members
    .slice(0, NAMES_SHOWN)
    .map(
      ({ displayName, lost }) =>
        `${displayName ?? t('tuning.nameless')}: −${t('common.hearts', { count: lost })}`
    );
  if (total > NAMES_SHOWN) lines.push('…');
  return confirm({
    title: t('tuning.losing', { count: total }),
    message: lines.join('\n'),
    confirmLabel: t('common.save'),
    destructive: true,
  });
}
