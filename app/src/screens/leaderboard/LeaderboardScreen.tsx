import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { useT } from '../../i18n/useT';

export function LeaderboardScreen(): ReactElement {
  const t = useT();
  return <Screen title={t('common.tabs.Leaderboard')} />;
}
