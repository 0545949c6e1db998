import type { EntryState } from '@gym/core/paths/status';
import { xpForLevel } from '@gym/core/rewards/levels';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useT } from '../../i18n/useT';
import { space } from '../../theme';
import { Row } from '../layout/Row';
import { AMOUNT_LOOK } from '../ui/amountLook';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { Emblem } from './Emblem';
import { Plaque } from './Plaque';
import { StopLabel } from './StopLabel';
import { StopTarget } from './StopTarget';
import { runShare, wordsFor } from './stopWords';
import type { TrailStop } from './trailLayout';
import { useIsReached } from './useGlide';

const ICONS = {
  locked: 'lock-closed',
  available: 'lock-open',
  underWay: 'play',
  completed: 'shield-checkmark',
} as const;

interface Props {
  stop: TrailStop;
  entry: EntryState;
  onPress?: () => void;
}

/** The further-off of the gate's two conditions. */
function nearness(stop: TrailStop, { stage, xpMissing }: EntryState): number {
  const byLevel = xpMissing
    ? 1 - xpMissing / xpForLevel(stage.minLevel ?? 1)
    : 1;
  return Math.min(byLevel, stop.shareBehind);
}

export function GateStop({ stop, entry, onPress }: Props): ReactElement {
  const t = useT();
  const { spoken, ...words } = wordsFor(t, stop, entry);
  const isLocked = words.state === 'locked';
  const look = useIsReached(!isLocked) ? words.state : 'locked';
  const isCalling = look === 'available' || look === 'underWay';
  const { unlockCostStars, unlockCostHearts, title } = entry.stage;
  const costs = (
    [
      ['stars', unlockCostStars],
      ['hearts', unlockCostHearts],
    ] as const
  ).flatMap(([kind, amount]) =>
    stop.isBuyable && amount != null
      ? { ...AMOUNT_LOOK[kind], label: t(`common.${kind}`, { count: amount }) }
      : []
  );
  const offer = costs.map(({ label }) => label).join(` ${t('home.map.or')} `);

  return (
    <StopTarget
      label={offer ? `${spoken}, ${t('home.map.openNow')} ${offer}` : spoken}
      onPress={onPress}
      style={styles.stop}
    >
      <Emblem
        icon={ICONS[look]}
        fraction={isLocked ? nearness(stop, entry) : runShare(stop) || 1}
        isLit={look !== 'locked'}
        isCalling={isCalling}
      />
      <Plaque isLit={isCalling}>
        <StopLabel {...words} title={title} textAlign="center" />
        {offer !== '' && (
          <Row wrap gap="xs" justify="center" style={styles.offer}>
            <Text variant="caption" color="textSecondary">
              {t('home.map.openNow')}
            </Text>
            {costs.map((cost, index) => (
              <Row key={cost.icon} gap="xs">
                {index > 0 && (
                  <Text variant="caption" color="textSecondary">
                    {t('home.map.or')}
                  </Text>
                )}
                <Chip {...cost} />
              </Row>
            ))}
          </Row>
        )}
      </Plaque>
    </StopTarget>
  );
}

const styles = StyleSheet.create({
  stop: { alignSelf: 'center', alignItems: 'center', maxWidth: '100%' },
  offer: { marginTop: space.sm },
});
