import type { EntryOutline } from '@gym/core/builder/outline';
import type { ReactElement } from 'react';

import { StatRow } from '../../components/ui/StatRow';
import { useT } from '../../i18n/useT';

/** The size of one entry, or of a whole path. */
export function PathTotals({
  outline,
}: {
  outline: EntryOutline[];
}): ReactElement {
  const t = useT();
  const total = (of: (each: EntryOutline) => number): number =>
    outline.reduce((sum, each) => sum + of(each), 0);
  return (
    <StatRow
      stats={[
        {
          label: t('builder.exercises.title'),
          value: total(({ entry }) => entry.exercises.length),
        },
        {
          label: t('builder.totals.minutes'),
          value: total(({ minutes }) => minutes),
        },
        { label: t('builder.totals.xp'), value: total(({ xp }) => xp) },
      ]}
    />
  );
}
