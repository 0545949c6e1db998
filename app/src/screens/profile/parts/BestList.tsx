import type { Best } from '@gym/core/rewards/bests';
import { type ReactElement, useState } from 'react';

import { Column } from '../../../components/layout/Column';
import { Button } from '../../../components/ui/Button';
import { Heading } from '../../../components/ui/Heading';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Text } from '../../../components/ui/Text';
import { measureText } from '../../../components/workout/measureText';
import { formatDate } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';

const SHOWN_AT_FIRST = 5;

interface Props {
  bests: Best[];
  timeZone: string;
}

export function BestList({ bests, timeZone }: Props): ReactElement {
  const t = useT();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const newestFirst = [...bests].sort(
    (a, b) => Date.parse(b.achievedAt) - Date.parse(a.achievedAt)
  );
  return (
    <>
      <Heading title={t('people.bests.title')} />
      <Column gap="sm">
        {bests.length === 0 && (
          <Text variant="small" color="textSecondary">
            {t('people.bests.none')}
          </Text>
        )}
        {newestFirst.slice(0, limit).map((best) => (
          <LinkRow
            key={`${best.movementId} ${best.unit}`}
            title={best.name}
            hint={formatDate(best.achievedAt, timeZone)}
            value={measureText(best)}
          />
        ))}
        {bests.length > limit && (
          <Button
            label={t('common.loadMore')}
            variant="ghost"
            onPress={() => setLimit(Infinity)}
          />
        )}
      </Column>
    </>
  );
}
