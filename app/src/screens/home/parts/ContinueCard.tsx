import type { NextUp } from '@gym/core/sync/nextUp';
import { stageMinutes } from '@gym/core/workout/estimate';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { Translate } from '../../../i18n/translate';
import { useT } from '../../../i18n/useT';
import { colors, fonts, radius, space } from '../../../theme';

interface Props {
  next: NextUp;
  onPress: () => void;
}

function detailOf(t: Translate, { exercises, done }: NextUp): string {
  const total = exercises.length;
  if (total === 0) return t('home.map.pass');
  if (done > 0) return t('home.map.doneOf', { done, total });
  return t('home.next.minutes', { count: stageMinutes(exercises) });
}

export function ContinueCard({ next, onPress }: Props): ReactElement {
  const t = useT();
  const lead = t(next.done > 0 ? 'home.next.resume' : 'home.next.start');
  const detail = `${detailOf(t, next)} · ${next.pathTitle}`;
  return (
    <Card
      selected
      label={`${lead}: ${next.stageTitle}, ${detail}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.words}>
        <Text variant="caption" color="accentSoft" style={styles.lead}>
          {lead}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {next.stageTitle}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      <View style={styles.go}>
        <Icon name="arrow-forward" size={26} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingVertical: space.ms,
  },
  words: { flex: 1 },
  lead: { fontFamily: fonts.semibold },
  go: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
