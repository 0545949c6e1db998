import type { Exercise } from '@gym/core/paths/schemas';
import type { Position } from '@gym/core/workout/position';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../../../components/layout/Column';
import { useListInsets } from '../../../components/layout/useListInsets';
import { Announcer } from '../../../components/workout/Announcer';
import { FittedSquare } from '../../../components/workout/FittedSquare';
import { PhaseGlow } from '../../../components/workout/PhaseGlow';
import { TimerFace } from '../../../components/workout/TimerFace';
import { colors, layout, space } from '../../../theme';
import type { ValueEntry } from '../values/useValues';
import { ValueStrip } from '../values/ValueStrip';
import { Controls } from './Controls';
import type { Play } from './createPlay';
import { NowShowing } from './NowShowing';
import { PlayerBar } from './PlayerBar';
import { usePlayer } from './usePlayer';

/** Below this height the video shrinks to a thumbnail, and the digits do not. */
const ROOMY_FROM = 740;

interface Props {
  play: Play;
  position: Position;
  exercise: Exercise;
  value: ValueEntry;
  onOpenValues: () => void;
  failure: ReactNode;
  isPreview: boolean;
}

export function Player(props: Props): ReactElement {
  const { play, position, exercise, value, onOpenValues, failure, isPreview } =
    props;
  const { reading, paused, settling, doneIds, next, sentence, timeToGo } =
    usePlayer(play, position, exercise);
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = useListInsets();
  const sideBySide = width > 1.25 * height;
  const roomy =
    (height - top - bottom) / fontScale >= (sideBySide ? 600 : ROOMY_FROM);

  const showing = <NowShowing {...{ exercise, next, reading, roomy }} />;
  const timer = (
    <FittedSquare>
      {(size) => <TimerFace {...{ reading, exercise, paused, size }} />}
    </FittedSquare>
  );
  const hands = (
    <Column gap={roomy ? 'md' : 'sm'}>
      {failure || (
        <ValueStrip
          key={exercise.id}
          entry={value}
          about={reading.finishedMs === null ? undefined : exercise.name}
          onOpen={onOpenValues}
        />
      )}
      <Controls {...{ reading, paused, settling }} onTap={play.move} />
    </Column>
  );

  return (
    <View
      style={[
        styles.page,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <PhaseGlow phase={reading.phase} paused={paused} />
      <View style={[styles.column, sideBySide && styles.wide]}>
        <PlayerBar
          exercises={play.exercises}
          {...{ exercise, reading, doneIds, timeToGo, isPreview, onOpenValues }}
        />
        {sideBySide ? (
          <View style={[styles.body, styles.row, insets]}>
            {timer}
            <Column justify="space-between" style={styles.half}>
              {showing}
              {hands}
            </Column>
          </View>
        ) : (
          <View style={[styles.body, roomy && styles.roomy, insets]}>
            {showing}
            {timer}
            {hands}
          </View>
        )}
      </View>
      <Announcer text={sentence} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.column,
  },
  wide: { maxWidth: layout.wide },
  body: { flex: 1, gap: space.sm, paddingTop: space.ms },
  roomy: { gap: space.md },
  row: { flexDirection: 'row', gap: space.xl },
  half: { flex: 1 },
});
