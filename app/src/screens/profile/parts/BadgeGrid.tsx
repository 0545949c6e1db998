import { type Badge, badgeScore } from '@gym/core/rewards/badges';
import type { Standing } from '@gym/core/rewards/standing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BadgeIcon } from '../../../components/badges/BadgeIcon';
import { Row } from '../../../components/layout/Row';
import { Heading } from '../../../components/ui/Heading';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { colors, radius, space } from '../../../theme';

interface Props {
  badges: Badge[];
  standing: Standing;
}

export function BadgeGrid({ badges, standing }: Props): ReactElement {
  const t = useT();
  return (
    <>
      <Heading title={t('people.badges.title')} />
      {badges.length === 0 ? (
        <Text variant="small" color="textSecondary">
          {t('people.badges.none')}
        </Text>
      ) : (
        <Row wrap align="stretch">
          {badges.map(({ id, name, icon, ruleType, threshold }) => {
            const isEarned = standing.badgeIds.includes(id);
            return (
              <View key={id} accessible style={styles.tile}>
                <View style={!isEarned && styles.locked}>
                  <BadgeIcon icon={icon} size={32} />
                </View>
                <Text variant="label" center>
                  {name}
                </Text>
                <Text
                  variant="caption"
                  color={isEarned ? 'good' : 'textSecondary'}
                  center
                >
                  {isEarned
                    ? t('people.badges.earned')
                    : t(`people.badges.progress.${ruleType}`, {
                        score: badgeScore(standing, ruleType),
                        threshold,
                      })}
                </Text>
              </View>
            );
          })}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: space.xs,
    padding: space.ms,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  locked: { opacity: 0.3 },
});
