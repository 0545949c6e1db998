import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useT } from '../../i18n/useT';
import { Text } from '../ui/Text';
import { Emblem } from './Emblem';
import { Plaque } from './Plaque';
import { StopTarget } from './StopTarget';
import type { TrailStop } from './trailLayout';
import { useIsReached } from './useGlide';

export function FinishStop({ stop }: { stop: TrailStop }): ReactElement {
  const t = useT();
  const isLit = useIsReached(stop.entriesLeft === 0);
  const title = t('home.map.finish');
  const detail =
    stop.entriesLeft === 0
      ? t('home.finished.short')
      : t('home.map.stagesMissing', { count: stop.entriesLeft });
  return (
    <StopTarget label={`${title}, ${detail}`} style={styles.stop}>
      <Emblem
        icon="trophy"
        color="star"
        fraction={stop.shareBehind}
        isLit={isLit}
        isCalling={isLit}
      />
      <Plaque isLit={isLit}>
        <Text variant="strong" color={isLit ? 'text' : 'textSecondary'} center>
          {title}
        </Text>
        <Text variant="caption" color={isLit ? 'star' : 'textMuted'} center>
          {detail}
        </Text>
      </Plaque>
    </StopTarget>
  );
}

const styles = StyleSheet.create({
  stop: { alignSelf: 'center', alignItems: 'center', maxWidth: '100%' },
});
