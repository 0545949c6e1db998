import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '../../components/layout/ConnectionBanner';
import { Glow } from '../../components/layout/Glow';
import { Spinner } from '../../components/ui/Spinner';
import { useT } from '../../i18n/useT';
import { useScreenOn } from '../../services/cues/useScreenOn';
import { colors, space } from '../../theme';
import { useWall } from './wall/useWall';
import { WallContent } from './wall/WallContent';
import { WallText } from './wall/WallText';

export function WallScreen(): ReactElement {
  const t = useT();
  const { view, up, revoked } = useWall();
  useScreenOn();
  return (
    <View style={styles.page}>
      <Glow />
      {revoked ? (
        <WallText>{t('live.wall.invalid')}</WallText>
      ) : (
        <>
          {!up && <ConnectionBanner />}
          {view ? <WallContent view={view} /> : <Spinner />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
    backgroundColor: colors.page,
  },
});
