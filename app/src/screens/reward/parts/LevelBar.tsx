import { levelProgress, rankOf } from '@gym/core/rewards/levels';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/ui/Text';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useT } from '../../../i18n/useT';
import { colors, motion, radius } from '../../../theme';

interface Props {
  xpBefore: number;
  xp: number;
  delayMs: number;
}

/** Fills from the old XP to the new. On a level-up it runs over and begins again. */
export function LevelBar({ xpBefore, xp, delayMs }: Props): ReactElement {
  const t = useT();
  const still = useReducedMotion();
  const before = levelProgress(xpBefore);
  const { level, fraction, xpToNext } = levelProgress(xp);
  const target = fraction + (level > before.level ? 1 : 0);
  const filled = useSharedValue(still ? target : before.fraction);

  useEffect(() => {
    filled.value = withDelay(
      delayMs,
      withTiming(target, { duration: 2 * motion.countMs })
    );
  }, [filled, target, delayMs]);
  const fill = useAnimatedStyle(() => ({
    width: `${100 * (filled.value % 1)}%` as const,
  }));
  const toNext = t('reward.toNextLevel', { count: xpToNext, level: level + 1 });

  return (
    <Column>
      <Row wrap justify="space-between">
        <Text variant="label">
          {t('common.level', { level })} · {t(`common.ranks.${rankOf(level)}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {toNext}
        </Text>
      </Row>
      <View aria-hidden style={styles.track}>
        <Animated.View style={[styles.fill, fill]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: {
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.xp,
  },
});
