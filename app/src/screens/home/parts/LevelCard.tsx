import { levelProgress, rankOf } from '@gym/core/rewards/levels';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Card } from '../../../components/ui/Card';
import { CountingNumber } from '../../../components/ui/CountingNumber';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';

interface Props {
  xp: number;
  style?: StyleProp<ViewStyle>;
}

export function LevelCard({ xp, style }: Props): ReactElement {
  const t = useT();
  const { level, fraction, xpToNext } = levelProgress(xp);
  const toNext = t('home.level.toNext', { xp: xpToNext, level: level + 1 });
  return (
    <Card style={style}>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="label">{t('common.level', { level })}</Text>
        <Text variant="caption" color="accentText">
          {t(`common.ranks.${rankOf(level)}`)}
        </Text>
      </Row>
      <Column gap="xs">
        <CountingNumber
          variant="heading"
          value={xp}
          format={(count) => t('common.xp', { count })}
        />
        <ProgressBar fraction={fraction} label={toNext} />
      </Column>
      <Text variant="caption" color="textSecondary">
        {toNext}
      </Text>
    </Card>
  );
}
