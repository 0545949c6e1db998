import type { EntryState } from '@gym/core/paths/status';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { FinishStop } from './FinishStop';
import { GateStop } from './GateStop';
import { StageStop } from './StageStop';
import { Stretch } from './Stretch';
import type { TrailStop } from './trailLayout';

interface Props {
  stop: TrailStop;
  width: number;
  onPressEntry?: (entry: EntryState) => void;
}

/** A gate that has been passed and holds no exercises leads nowhere. */
function leadsSomewhere({ stage, status }: EntryState): boolean {
  return status !== 'completed' || stage.exercises.length > 0;
}

export const TrailRow = memo(function TrailRow({
  stop,
  width,
  onPressEntry,
}: Props): ReactElement {
  const { entry, onward } = stop;
  const onPress =
    entry && onPressEntry && leadsSomewhere(entry)
      ? (): void => onPressEntry(entry)
      : undefined;
  return (
    <View style={{ height: stop.height }}>
      {onward && (
        <Stretch
          from={stop.centre}
          bend={onward}
          lit={stop.lit}
          width={width}
        />
      )}
      {entry?.stage.kind === 'stage' && (
        <StageStop stop={stop} entry={entry} width={width} onPress={onPress} />
      )}
      {entry?.stage.kind === 'gate' && (
        <GateStop stop={stop} entry={entry} onPress={onPress} />
      )}
      {!entry && <FinishStop stop={stop} />}
    </View>
  );
});
