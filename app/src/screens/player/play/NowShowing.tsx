import type { Exercise } from '@gym/core/paths/schemas';
import type { Reading } from '@gym/core/workout/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/ui/Text';
import { LoopingVideo } from '../../../components/workout/LoopingVideo';
import { prescriptionOf } from '../../../components/workout/prescriptionOf';
import { useDebounced } from '../../../hooks/useDebounced';
import { useT } from '../../../i18n/useT';
import { useVideoUri } from '../../../services/videos/useVideoUri';
import { radius } from '../../../theme';

const TEXT_SCALE = 1.3;
const VIDEO_GRACE_MS = 800;

interface Props {
  exercise: Exercise;
  next?: Exercise;
  reading: Reading;
  roomy: boolean;
  /** What follows is not known, as in a class. */
  openEnded?: boolean;
}

/** The exercise at hand or, in the rest after its last set, the one to come. */
export function NowShowing({
  exercise,
  next,
  reading,
  roomy,
  openEnded,
}: Props): ReactElement {
  const t = useT();
  const resting = reading.phase === 'rest';
  const shown =
    resting && next && reading.finishedMs !== null ? next : exercise;
  const uri = useVideoUri(shown.videoKey);
  const justChanged = useDebounced(shown.id, VIDEO_GRACE_MS) !== shown.id;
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
        {resting && shown === exercise && !openEnded
          ? outlook
          : prescriptionOf(shown)}
      </Text>
    </Column>
  );

  // The frame waits a moment for the next file, so that the timer does not jump.
  const frame = roomy ? styles.video : styles.thumbnail;
  const video =
    !uri && shown.videoKey && justChanged ? (
      <View style={frame} />
    ) : (
      <LoopingVideo uri={uri} style={frame} />
    );

  return roomy ? (
    <Column gap="ms">
      {video}
      {words}
      {!shown.videoKey && shown.instructions ? (
        <Text
          variant="small"
          color="textSecondary"
          center
          numberOfLines={4}
          maxFontSizeMultiplier={TEXT_SCALE}
        >
          {shown.instructions}
        </Text>
      ) : null}
    </Column>
  ) : (
    <Row gap="ms">
      {video}
      {words}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  video: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    aspectRatio: 16 / 9,
  },
  thumbnail: { width: '40%', aspectRatio: 16 / 9, borderRadius: radius.row },
});
