import { levelProgress } from '@gym/core/rewards/levels';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BadgeIcon } from '../../../components/badges/BadgeIcon';
import { Column } from '../../../components/layout/Column';
import { FadeIn } from '../../../components/ui/FadeIn';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Announcer } from '../../../components/workout/Announcer';
import { measureText } from '../../../components/workout/measureText';
import { t } from '../../../i18n/translate';
import { type ColorName, motion } from '../../../theme';
import type { Moment } from '../celebration';
import { Emblem } from './Emblem';

const EMBLEM = 160;
const SYMBOL = 80;

interface Look {
  color: ColorName;
  symbol: ReactNode;
  name: string;
  detail: string;
}

function lookOf(moment: Moment): Look {
  switch (moment.kind) {
    case 'best': {
      const { best, previous } = moment;
      const value = measureText({ ...best, value: previous });
      return {
        color: 'star',
        symbol: <Icon name="trophy" color="star" size={SYMBOL} />,
        name: measureText(best),
        detail: t('reward.moments.bestBefore', { name: best.name, value }),
      };
    }
    case 'badge':
      return {
        color: 'accentText',
        symbol: <BadgeIcon icon={moment.badge.icon} size={SYMBOL} />,
        name: moment.badge.name,
        detail: t('reward.moments.badgeKept'),
      };
    case 'level': {
      const { level, xpToNext } = levelProgress(moment.xp);
      return {
        color: 'xp',
        symbol: (
          <Text
            variant="display"
            allowFontScaling={false}
            style={styles.numeral}
          >
            {level}
          </Text>
        ),
        name: t('common.level', { level }),
        detail: t('reward.toNextLevel', { count: xpToNext, level: level + 1 }),
      };
    }
    case 'rank':
      return {
        color: 'star',
        symbol: <Icon name="shield-checkmark" color="star" size={SYMBOL} />,
        name: t(`common.ranks.${moment.rank}`),
        detail: t('reward.moments.rankFrom', { level: moment.level }),
      };
  }
}

export function MomentPage({ moment }: { moment: Moment }): ReactElement {
  const { color, symbol, name, detail } = lookOf(moment);
  const occasion = t(`reward.moments.${moment.kind}`);
  return (
    <Column gap="xl">
      <Emblem size={EMBLEM} color={color}>
        {symbol}
      </Emblem>
      <FadeIn delayMs={motion.fadeMs}>
        <Column>
          <Text variant="heading" color={color} center role="heading">
            {occasion}
          </Text>
          <Text variant="display" center>
            {name}
          </Text>
          <Text color="textSecondary" center>
            {detail}
          </Text>
        </Column>
      </FadeIn>
      <Announcer text={`${occasion}: ${name}`} />
    </Column>
  );
}

const styles = StyleSheet.create({
  numeral: { fontSize: 72, lineHeight: 84 },
});
