import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useT } from '../../i18n/useT';
import { Text } from '../ui/Text';
import { Confetti } from './Confetti';
import { Emblem } from './Emblem';
import { Plaque } from './Plaque';
import { StopTarget } from './StopTarget';
import type { TrailStop } from './trailLayout';
import { useIsReached } from './useGlide';

export function FinishStop({ stop }: { stop: TrailStop }): ReactElement {
  const t = useT();
  const isDone = stop.entriesLeft === 0;
  const isLit = useIsReached(isDone);
  const [wasLit] = useState(isLit);
  const isFresh = isLit && !wasLit;
  const title = t(isLit ? 'home.finished.title' : 'home.map.finish');
  const detail = isDone
    ? t('home.finished.message')
    : t('home.map.stagesMissing', { count: stop.entriesLeft });

  return (
    <StopTarget label={`${title}, ${detail}`} style={styles.stop}>
      <View style={styles.trophy}>
        {isFresh && <Confetti />}
        <Emblem
          icon="trophy"
          color="star"
          fraction={stop.shareBehind}
          isLit={isLit}
          isCalling={isFresh}
        />
      </View>
      <Plaque isLit={isLit}>
        <Text
          variant={isLit ? 'heading' : 'strong'}
          color={isLit ? 'star' : 'textSecondary'}
          aria-live="polite"
          center
        >
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" center>
          {detail}
        </Text>
      </Plaque>
    </StopTarget>
  );
}

const styles = StyleSheet.create({
  stop: { alignSelf: 'center', alignItems: 'center', maxWidth: '100%' },
  trophy: { zIndex: 1 },
});
