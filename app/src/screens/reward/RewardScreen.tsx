import { type ReactElement, useEffect, useState } from 'react';

import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import { RewardPages } from './parts/RewardPages';
import { clearCelebrations, useCelebrations } from './showRewards';

export function RewardScreen(): ReactElement | null {
  const t = useT();
  const nav = useNav();
  const celebrations = useCelebrations();
  const [index, setIndex] = useState(0);
  const celebration = celebrations[index];
  const isLast = index === celebrations.length - 1;

  useEffect(() => clearCelebrations, []);
  // After a reload there is nothing to show.
  useEffect(() => {
    if (!celebration) nav.back();
  }, [celebration, nav]);

  if (!celebration) return null;
  return (
    <RewardPages
      key={index}
      celebration={celebration}
      doneLabel={t(isLast ? 'common.done' : 'common.continue')}
      onDone={isLast ? nav.back : () => setIndex(index + 1)}
    />
  );
}
