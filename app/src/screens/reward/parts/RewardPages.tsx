import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../../../components/layout/Column';
import { useListInsets } from '../../../components/layout/useListInsets';
import { Button } from '../../../components/ui/Button';
import { useT } from '../../../i18n/useT';
import { signal } from '../../../services/cues/cues';
import { colors, faded, layout, space } from '../../../theme';
import { type Celebration, momentsOf } from '../celebration';
import { MomentPage } from './MomentPage';
import { Summary } from './Summary';

const RISING_GLOW = [
  faded(colors.glow, 0),
  faded(colors.glow, 0.3),
  faded(colors.glow, 0.8),
] as const;

/** So that a double tap on the workout's last button does not skip its reward. */
const SETTLE_MS = 500;

interface Props {
  celebration: Celebration;
  /** The work has not reached the server yet. */
  waiting?: boolean;
  /** Offered under the summary. */
  extra?: ReactNode;
  doneLabel: string;
  onDone: () => void;
}

/** The summary, then a page for each moment. */
export function RewardPages({
  celebration,
  waiting,
  extra,
  doneLabel,
  onDone,
}: Props): ReactElement {
  const t = useT();
  const { top } = useSafeAreaInsets();
  const { paddingHorizontal, paddingBottom } = useListInsets();
  const [page, setPage] = useState(0);
  const [settled, setSettled] = useState(false);
  const moments = momentsOf(celebration);
  const moment = moments[page - 1];
  const isLast = page >= moments.length;

  useEffect(() => signal('done'), [page]);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <LinearGradient colors={RISING_GLOW} style={StyleSheet.absoluteFill} />
      <ScrollView
        key={page}
        tabIndex={0}
        contentContainerStyle={[
          styles.column,
          styles.content,
          { paddingHorizontal },
        ]}
      >
        {moment ? (
          <MomentPage moment={moment} />
        ) : (
          <Summary celebration={celebration} waiting={waiting} />
        )}
      </ScrollView>
      <Column
        gap="xs"
        style={[styles.column, { paddingHorizontal, paddingBottom }]}
      >
        {!moment && extra}
        <Button
          label={isLast ? doneLabel : t('common.continue')}
          disabled={!settled}
          onPress={isLast ? onDone : () => setPage(page + 1)}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { alignSelf: 'center', width: '100%', maxWidth: layout.column },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.md },
});
