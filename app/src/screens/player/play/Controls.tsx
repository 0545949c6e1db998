import {
  endPhase,
  nudge,
  pause,
  repeatSet,
  resume,
} from '@gym/core/workout/position';
import { NUDGE_MS, type Reading } from '@gym/core/workout/timer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { Button } from '../../../components/ui/Button';
import { useT } from '../../../i18n/useT';
import type { Play } from './createPlay';
import { RoundButton } from './RoundButton';

const NUDGE_SEC = NUDGE_MS / 1000;

interface Props {
  reading: Reading;
  paused: boolean;
  settling: boolean;
  onTap: Play['move'];
}

export function Controls({
  reading,
  paused,
  settling,
  onTap,
}: Props): ReactElement {
  const t = useT();
  const timed = reading.secondsLeft !== null;
  const repeat = (
    <RoundButton
      icon="play-skip-back"
      label={t('player.controls.repeat')}
      onPress={() => onTap(repeatSet)}
    />
  );
  const pauseOrResume = (
    <RoundButton
      main={timed}
      icon={paused ? 'play' : 'pause'}
      label={t(`player.controls.${paused ? 'resume' : 'pause'}`)}
      // The second half of a double tap on Done would land here.
      disabled={settling && reading.index > 0}
      onPress={() => onTap(paused ? resume : pause)}
    />
  );

  if (!timed) {
    return (
      <Row>
        {repeat}
        <Button
          size="large"
          label={t('common.done')}
          disabled={settling}
          onPress={() => onTap(endPhase)}
          style={styles.done}
        />
        {pauseOrResume}
      </Row>
    );
  }
  return (
    <Row gap="xs" justify="space-between">
      {repeat}
      <RoundButton
        text={`−${NUDGE_SEC}`}
        label={t('player.controls.less', { count: NUDGE_SEC })}
        disabled={settling}
        onPress={() =>
          onTap((position, now) => nudge(position, now, -NUDGE_MS))
        }
      />
      {pauseOrResume}
      <RoundButton
        text={`+${NUDGE_SEC}`}
        label={t('player.controls.more', { count: NUDGE_SEC })}
        disabled={settling}
        onPress={() => onTap((position, now) => nudge(position, now, NUDGE_MS))}
      />
      <RoundButton
        icon="play-skip-forward"
        label={t('player.controls.skip')}
        disabled={settling}
        onPress={() => onTap(endPhase)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ done: { flex: 1 } });
