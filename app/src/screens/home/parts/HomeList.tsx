import type { EntryState } from '@gym/core/paths/status';
import type { Training } from '@gym/core/sync/predict';
import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useListInsets } from '../../../components/layout/useListInsets';
import type { TrailStop } from '../../../components/map/trailLayout';
import { TrailRow } from '../../../components/map/TrailRow';
import { useTrail } from '../../../components/map/useTrail';
import { Button } from '../../../components/ui/Button';
import { useT } from '../../../i18n/useT';
import { syncNow } from '../../../store/trainingSync';
import { space } from '../../../theme';
import { MapHeading } from './MapHeading';
import { NoPaths } from './NoPaths';
import { Overview } from './Overview';
import { showFailure } from './showFailure';
import { useChosenPath } from './useChosenPath';
import { useFollowTrail } from './useFollowTrail';

interface Props {
  training: Training;
  onOpen: (pathId: string, stageId: string) => void;
}

export function HomeList({ training, onOpen }: Props): ReactElement {
  const t = useT();
  const insets = useListInsets();
  const { path, folded, choose, unfold } = useChosenPath(training);
  const { standing: climber, openRuns, waitingStageIds } = training;
  const trail = useTrail({ path, climber, openRuns, waitingStageIds });
  const [headHeight, setHeadHeight] = useState(0);
  const [refreshing, setRefreshing] = useState(false);

  const stops = trail.stops.slice(folded);
  const offsetOf = (stop?: TrailStop): number =>
    headHeight + (stop?.top ?? 0) - (stops[0]?.top ?? 0);
  const following = useFollowTrail(stops, offsetOf, insets.paddingBottom);

  const pathId = path?.id;
  const pressEntry = useCallback(
    ({ stage }: EntryState) => pathId && onOpen(pathId, stage.id),
    [pathId, onOpen]
  );

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await syncNow().catch(showFailure);
    setRefreshing(false);
  }

  const head = (
    <View
      style={styles.head}
      onLayout={(event) => {
        trail.onLayout(event);
        setHeadHeight(event.nativeEvent.layout.height || headHeight);
      }}
    >
      <Overview
        training={training}
        onOpen={(nextPathId, stageId) => {
          choose(nextPathId);
          onOpen(nextPathId, stageId);
        }}
      />
      {path ? (
        <MapHeading training={training} path={path} onChoose={choose} />
      ) : (
        <NoPaths />
      )}
      {folded > 0 && (
        <Button
          variant="ghost"
          size="small"
          icon="chevron-up"
          label={t('home.paths.earlier', { count: folded })}
          onPress={unfold}
        />
      )}
    </View>
  );

  return (
    <FlatList
      {...following}
      data={stops}
      renderItem={({ item }) => (
        <TrailRow stop={item} width={trail.width} onPressEntry={pressEntry} />
      )}
      getItemLayout={(_, index) => ({
        index,
        length: stops[index]?.height ?? 0,
        offset: offsetOf(stops[index]),
      })}
      ListHeaderComponent={head}
      contentContainerStyle={insets}
      windowSize={7}
      // Each stretch of trail reaches out of its row, under the next disc.
      removeClippedSubviews={false}
      refreshing={refreshing}
      onRefresh={refresh}
    />
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: space.xs },
});
