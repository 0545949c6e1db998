import type { EntryState } from '@gym/core/paths/status';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { useT } from '../../../i18n/useT';
import { space } from '../../../theme';
import { Requirement } from './Requirement';

interface Props {
  gate: EntryState;
  entriesBefore: number;
  xp: number;
}

export function Requirements({ gate, entriesBefore, xp }: Props): ReactElement {
  const t = useT();
  const { entriesMissing, xpMissing } = gate;
  const level = gate.stage.minLevel ?? 1;
  return (
    <Card style={styles.card}>
      <Requirement
        title={t('shop.gate.stages')}
        missing={
          entriesMissing > 0
            ? t('shop.gate.stagesMissing', { count: entriesMissing })
            : undefined
        }
        fraction={1 - entriesMissing / entriesBefore}
      />
      {level > 1 && (
        <Requirement
          title={t('common.level', { level })}
          missing={
            xpMissing > 0
              ? t('shop.gate.xpMissing', { xp: xpMissing })
              : undefined
          }
          fraction={xp / (xp + xpMissing)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
});
