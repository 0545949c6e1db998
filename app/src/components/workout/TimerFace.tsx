import { formatDuration } from '@gym/core/workout/duration';
import type { Reading, Timing } from '@gym/core/workout/timer';
import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { useT } from '../../i18n/useT';
import { colors } from '../../theme';
import { Text } from '../ui/Text';
import { phaseColor } from './phaseLook';
import { SetPills } from './SetPills';
import { TimerArc } from './TimerArc';

interface Props {
  reading: Reading;
  exercise: Timing;
  paused: boolean;
  size: number;
  /** Nobody taps Done, as in a class: a rep exercise shows all its sets. */
  selfPaced?: boolean;
}

function digitsOf({ reading, exercise, selfPaced }: Props): string {
  const { phase, secondsLeft, spentMs } = reading;
  if (phase === 'done') return '0';
  if (secondsLeft !== null) {
    // Bare seconds can be drawn half as large again.
    return secondsLeft < 60 ? String(secondsLeft) : formatDuration(secondsLeft);
  }
  if (!exercise.reps) return formatDuration(spentMs / 1000);
  return `${selfPaced && exercise.sets > 1 ? exercise.sets : ''}×${exercise.reps}`;
}

function sized(fontSize: number): TextStyle {
  return { fontSize, lineHeight: Math.ceil(fontSize * 1.15) };
}

export function TimerFace(props: Props): ReactElement {
  const t = useT();
  const { reading, exercise, paused, size, selfPaced } = props;
  const { phase, set, secondsLeft, spentMs } = reading;
  const color = phaseColor(phase, paused);
  const digits = digitsOf(props);
  const untimed = phase === 'work' && secondsLeft === null;
  const word = t(`player.phase.${paused ? 'paused' : phase}`);
  const { sets } = exercise;
  // A rest looks ahead to its next set.
  const currentSet = phase === 'rest' || phase === 'done' ? set + 1 : set;
  const countsSets = sets > 1 && !(untimed && selfPaced);
  const footnote = [
    countsSets &&
      currentSet <= sets &&
      t(phase === 'rest' ? 'player.nextSet' : 'player.setOf', {
        set: currentSet,
        sets,
      }),
    untimed && exercise.reps && formatDuration(spentMs / 1000),
  ];

  return (
    <View
      accessible
      role="timer"
      style={[styles.face, { width: size, height: size }]}
    >
      <TimerArc reading={reading} paused={paused} color={colors[color]} />
      <Text
        variant="display"
        color={color}
        allowFontScaling={false}
        style={[styles.word, sized(size * Math.min(0.085, 0.7 / word.length))]}
      >
        {word}
      </Text>
      <View style={[styles.digits, { height: size * 0.5 }]}>
        <Text
          variant="display"
          color={paused ? 'textSecondary' : 'text'}
          allowFontScaling={false}
          style={[
            styles.whole,
            sized(size * Math.min(0.5, 1.1 / digits.length)),
          ]}
        >
          {digits}
        </Text>
      </View>
      <Text
        variant="label"
        color="textSecondary"
        allowFontScaling={false}
        style={sized(Math.max(12, size * 0.056))}
      >
        {footnote.filter(Boolean).join(' · ') || ' '}
      </Text>
      {countsSets && (
        <SetPills
          sets={sets}
          current={currentSet}
          color={colors[color]}
          faceSize={size}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
  word: { textTransform: 'uppercase', letterSpacing: 1 },
  digits: { justifyContent: 'center' },
  whole: { flexShrink: 0 },
});
