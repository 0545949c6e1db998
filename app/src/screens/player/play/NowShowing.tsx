import type { Exercise } from '@gym/core/paths/schemas';
import type { Reading } from '@gym/core/workout/timer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/ui/Text';
import { LoopingVideo } from '../../../components/workout/LoopingVideo';
import { prescriptionOf } from '../../../components/workout/prescriptionOf';
import { useT } from '../../../i18n/useT';
import { useVideoUri } from '../../../services/videos/useVideoUri';
import { radius } from '../../../theme';

const TEXT_SCALE = 1.3;

interface Props {
  exercise: Exercise;
  next?: Exercise;
  reading: Reading;
  roomy: boolean;
}

/** The exercise at hand or, in the rest after its last set, the one to come. */
export function NowShowing({
  exercise,
  next,
  reading,
  roomy,
}: Props): ReactElement {
  const t = useT();
  const resting = reading.phase === 'rest';
  const shown =
    resting && next && reading.finishedMs !== null ? next : exercise;
  const uri = useVideoUri(shown.videoKey);
  const outlook = next
    ? t('player.then', { name: next.name })
    : t('player.lastExercise');

  const words = (
    <Column gap="xs" style={!roomy && styles.words}>
      <Text
        variant={roomy ? 'title' : 'heading'}
        role="heading"
        center={roomy}
        numberOfLines={2}
        maxFontSizeMultiplier={TEXT_SCALE}
      >
        {shown === next && (
          <Text
            variant={roomy ? 'title' : 'heading'}
            color="freeze"
            maxFontSizeMultiplier={TEXT_SCALE}
          >
            {t('player.upNext')}{' '}
          </Text>
        )}
        {shown.name}
      </Text>
      <Text
        variant={roomy ? 'body' : 'small'}
        color="textSecondary"
        center={roomy}
        numberOfLines={2}
        maxFontSizeMultiplier={TEXT_SCALE}
      >
        {resting && shown === exercise ? outlook : prescriptionOf(shown)}
      </Text>
    </Column>
  );

  return roomy ? (
    <Column gap="ms">
      <LoopingVideo uri={uri} style={styles.video} />
      {words}
    </Column>
  ) : (
    <Row gap="ms">
      <LoopingVideo uri={uri} style={styles.thumbnail} />
      {words}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  video: { width: '100%', aspectRatio: 2, maxHeight: 220 },
  thumbnail: { width: '36%', aspectRatio: 3 / 2, borderRadius: radius.row },
});
