import { nextUp } from '@gym/core/sync/nextUp';
import type { Training } from '@gym/core/sync/predict';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { space } from '../../../theme';
import { LiveNowCard } from '../../live/LiveNowCard';
import { StreakRescueCard } from '../../shop/StreakRescueCard';
import { ContinueCard } from './ContinueCard';
import { LevelCard } from './LevelCard';
import { StreakCard } from './StreakCard';
import { SyncNotices } from './SyncNotices';

/** Narrower than this, the two cards stand above each other. */
const NARROWEST_CARD = 140;

interface Props {
  training: Training;
  onOpen: (pathId: string, stageId: string) => void;
}

export function Overview({ training, onOpen }: Props): ReactElement {
  const { standing, rules } = training;
  const next = useMemo(() => nextUp(training), [training]);
  const { fontScale } = useWindowDimensions();
  const half = [styles.half, { flexBasis: NARROWEST_CARD * fontScale }];
  return (
    <Column>
      <SyncNotices training={training} />
      <LiveNowCard />
      <Row wrap align="stretch">
        <StreakCard
          streak={standing.streak}
          timeZone={rules.timeZone}
          style={half}
        />
        <LevelCard xp={standing.xp} style={half} />
      </Row>
      <StreakRescueCard />
      {next && (
        <ContinueCard
          next={next}
          onPress={() => onOpen(next.pathId, next.stageId)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, justifyContent: 'space-between', padding: space.ms },
});
