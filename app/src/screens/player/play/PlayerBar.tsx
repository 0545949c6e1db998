import type { Exercise } from '@gym/core/paths/schemas';
import type { Reading } from '@gym/core/workout/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { useGutter } from '../../../components/layout/useListInsets';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { CueButton } from '../../../components/workout/CueButton';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { colors, faded, radius, space } from '../../../theme';

interface Props {
  exercises: Exercise[];
  exercise: Exercise;
  reading: Reading;
  doneIds: string[];
  timeToGo: string;
  isPreview: boolean;
  onOpenValues: () => void;
}

export function PlayerBar({
  exercises,
  exercise,
  reading,
  doneIds,
  timeToGo,
  isPreview,
  onOpenValues,
}: Props): ReactElement {
  const t = useT();
  const nav = useNav();
  const paddingHorizontal = useGutter();
  const setsDone = reading.phase === 'rest' ? reading.set : reading.set - 1;
  const fractionOf = ({ id }: Exercise): number =>
    doneIds.includes(id)
      ? 1
      : id === exercise.id
        ? setsDone / exercise.sets
        : 0;
  const toGo = t('player.toGo', { time: timeToGo });
  const place = t('player.exerciseOf', {
    number: exercises.indexOf(exercise) + 1,
    count: exercises.length,
  });

  return (
    <View>
      <Row gap="xs" style={styles.bar}>
        <IconButton
          icon="close"
          label={t('player.leave.label')}
          onPress={nav.back}
        />
        <View style={styles.place}>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {place}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {isPreview ? `${t('player.preview.short')} · ${toGo}` : toGo}
          </Text>
        </View>
        <IconButton
          icon="create-outline"
          label={t('player.value.open')}
          onPress={onOpenValues}
        />
        <CueButton />
      </Row>
      <View aria-hidden style={[styles.segments, { paddingHorizontal }]}>
        {exercises.map((each) => (
          <View
            key={each.id}
            style={[styles.segment, each === exercise && styles.current]}
          >
            <View
              style={[styles.fill, { width: `${100 * fractionOf(each)}%` }]}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, paddingHorizontal: space.sm },
  place: { flex: 1 },
  segments: { flexDirection: 'row', gap: 3 },
  segment: {
    flex: 1,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: faded(colors.text, 0.16),
    overflow: 'hidden',
  },
  current: { backgroundColor: faded(colors.text, 0.36) },
  fill: { height: '100%', backgroundColor: colors.text },
});
