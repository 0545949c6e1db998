import type { Standing } from '@gym/core/rewards/standing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { useGutter } from '../../../components/layout/useListInsets';
import { AmountPill } from '../../../components/ui/AmountPill';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { useStudio, useUser } from '../../../store/account';
import { space } from '../../../theme';

export function Greeting({ standing }: { standing?: Standing }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { displayName } = useUser();
  const { studio } = useStudio();
  const toShop = (): void => nav.go('Shop');
  return (
    <Row style={[styles.bar, { paddingHorizontal: useGutter() }]}>
      <View style={styles.words}>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {studio.name}
        </Text>
        <Text variant="heading" role="heading" numberOfLines={1}>
          {t('home.greeting', { name: displayName ?? '' })}
        </Text>
      </View>
      {standing && (
        <>
          <AmountPill kind="stars" amount={standing.stars} onPress={toShop} />
          <AmountPill kind="hearts" amount={standing.hearts} onPress={toShop} />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.sm },
  words: { flex: 1 },
});
