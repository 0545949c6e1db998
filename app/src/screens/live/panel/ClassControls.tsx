import type { Exercise } from '@gym/core/paths/schemas';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { showToast } from '../../../components/ui/toast';
import { refusalText } from '../../../i18n/refusalText';
import { useT } from '../../../i18n/useT';
import {
  onLiveEvent,
  sendLive,
  useLinkUp,
} from '../../../services/live/studioLink';
import type { LiveClass } from '../../../services/live/useLiveClass';
import { ExercisePicker } from './ExercisePicker';

interface Props {
  sessionId: string;
  plan: Exercise[];
  state: LiveClass;
}

export function ClassControls({
  sessionId,
  plan,
  state: { exercise, timer },
}: Props): ReactElement {
  const t = useT();
  const up = useLinkUp();
  const [picking, setPicking] = useState(false);
  // An exercise from outside the plan does not lose the trainer's place in it.
  const [place, setPlace] = useState(-1);
  const index = plan.findIndex(({ id }) => id === exercise?.id);
  if (index >= 0 && index !== place) setPlace(index);
  const next = plan[place + 1];
  const running = timer.runningSince !== null;

  useEffect(
    () =>
      onLiveEvent((event) => {
        if (event.type === 'error' && event.sessionId === sessionId)
          showToast(refusalText(event.code), { tone: 'bad' });
      }),
    [sessionId]
  );

  function show(exerciseId: string): void {
    if (!sendLive({ type: 'exercise.set', sessionId, exerciseId }))
      showToast(t('live.notSent'), { tone: 'bad' });
  }

  return (
    <Column gap="sm">
      {next && (
        <Button
          variant="secondary"
          icon="play-skip-forward"
          label={t('live.next', { name: next.name })}
          disabled={!up}
          onPress={() => show(next.id)}
        />
      )}
      {exercise ? (
        <Row>
          <Button
            size="large"
            style={styles.main}
            icon={running ? 'pause' : 'play'}
            label={t(running ? 'live.pauseTimer' : 'live.startTimer')}
            disabled={!up}
            onPress={() =>
              sendLive({
                type: running ? 'timer.pause' : 'timer.start',
                sessionId,
              })
            }
          />
          <IconButton
            filled
            icon="list"
            label={t('live.pick')}
            disabled={!up}
            onPress={() => setPicking(true)}
          />
        </Row>
      ) : (
        <Button
          size="large"
          icon="list"
          label={t('live.pick')}
          disabled={!up}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <ExercisePicker
          plan={plan}
          onPick={show}
          onClosed={() => setPicking(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
