import type { EntryState } from '@gym/core/paths/status';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useT } from '../../i18n/useT';
import { space } from '../../theme';
import { Disc } from './Disc';
import { StopLabel } from './StopLabel';
import { StopTarget } from './StopTarget';
import { runShare, wordsFor } from './stopWords';
import { DISC_SIZE, type TrailStop } from './trailLayout';

interface Props {
  stop: TrailStop;
  entry: EntryState;
  width: number;
  onPress?: () => void;
}

/** A disc at the tip of a bend, with its label inside the bend. */
export function StageStop({
  stop,
  entry,
  width,
  onPress,
}: Props): ReactElement {
  const { spoken, ...words } = wordsFor(useT(), stop, entry);
  const isLeft = stop.side === 'left';
  const inset =
    (isLeft ? stop.centre.x : width - stop.centre.x) - DISC_SIZE / 2;
  return (
    <StopTarget
      label={spoken}
      onPress={onPress}
      style={[
        styles.stop,
        { height: stop.labelHeight },
        isLeft
          ? { flexDirection: 'row', paddingLeft: inset }
          : { flexDirection: 'row-reverse', paddingRight: inset },
      ]}
    >
      <Disc
        state={words.state}
        share={runShare(stop)}
        isWaiting={stop.isWaiting}
      />
      <View style={styles.label}>
        <StopLabel
          {...words}
          title={entry.stage.title}
          textAlign={isLeft ? 'left' : 'right'}
        />
      </View>
    </StopTarget>
  );
}

const styles = StyleSheet.create({
  stop: { alignItems: 'center', gap: space.md + space.xs },
  label: { flex: 1 },
});
