import type { Exercise } from '@gym/core/paths/schemas';
import type { ClassTimer } from '@gym/core/sessions/timer';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Announcer } from '../../../components/workout/Announcer';
import { FittedSquare } from '../../../components/workout/FittedSquare';
import { TimerFace } from '../../../components/workout/TimerFace';
import { useCues } from '../../../components/workout/useCues';
import { NowShowing } from '../../player/play/NowShowing';
import { useReading } from './useReading';

const ROOMY_HEIGHT = 760;

interface Props {
  exercise: Exercise;
  timer: ClassTimer;
  /** Leaves room for controls. */
  compact?: boolean;
}

export function ClassClock({ exercise, timer, compact }: Props): ReactElement {
  const { reading, paused } = useReading(exercise, timer);
  const sentence = useCues(reading, { exercise, paused });
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT && !compact;
  return (
    <>
      <NowShowing
        exercise={exercise}
        reading={reading}
        roomy={roomy}
        openEnded
      />
      <View style={styles.face}>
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
      </View>
      <Announcer text={sentence} />
    </>
  );
}

const styles = StyleSheet.create({ face: { flexGrow: 1, minHeight: 220 } });
