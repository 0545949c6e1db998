import type { Exercise } from '@gym/core/paths/schemas';
import type { WallView } from '@gym/core/sessions/events';
import { timerFromReading } from '@gym/core/sessions/timer';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { FittedSquare } from '../../../components/workout/FittedSquare';
import { LoopingVideo } from '../../../components/workout/LoopingVideo';
import { prescriptionOf } from '../../../components/workout/prescriptionOf';
import { TimerFace } from '../../../components/workout/TimerFace';
import { useT } from '../../../i18n/useT';
import { serverUrl } from '../../../services/api/address';
import { useReading } from '../parts/useReading';
import { WallText } from './WallText';

interface Props {
  live: WallView['live'][number];
  exercise: Exercise;
}

export function WallExercise({ live, exercise }: Props): ReactElement {
  const t = useT();
  const { reading, paused } = useReading(
    exercise,
    timerFromReading(live.timer)
  );
  // Every view signs the address anew, which would restart the video.
  const [videoUrl, setVideoUrl] = useState(live.videoUrl);
  return (
    <Row gap="xl" align="stretch" style={styles.fill}>
      <Column gap="md" style={styles.fill}>
        <LoopingVideo
          uri={videoUrl && serverUrl(videoUrl)}
          onError={() => setVideoUrl(live.videoUrl)}
        />
        <WallText large>{exercise.name}</WallText>
        <WallText>{prescriptionOf(exercise)}</WallText>
        {live.nextExerciseName !== null && (
          <WallText>{t('live.next', { name: live.nextExerciseName })}</WallText>
        )}
      </Column>
      <FittedSquare>
        {(size) => (
          <TimerFace
            reading={reading}
            exercise={exercise}
            paused={paused}
            size={size}
            selfPaced
          />
        )}
      </FittedSquare>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, justifyContent: 'center' },
});
