import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, faded, radius } from '../../theme';
import { Icon } from '../ui/Icon';
import { Ring } from './Ring';
import { Ripple } from './Ripple';
import type { StopState } from './stopWords';
import { DISC_SIZE } from './trailLayout';
import { useIsReached } from './useGlide';

const HALO = 7;

interface Props {
  state: StopState;
  /** Of an open run. */
  share: number;
  isWaiting: boolean;
}

export function Disc({ state, share, isWaiting }: Props): ReactElement {
  const look = useIsReached(state !== 'locked') ? state : 'locked';
  const isOpen = look === 'available' || look === 'underWay';
  return (
    <View style={styles.place}>
      {(isOpen || share > 0) && (
        <View style={styles.halo}>
          {isOpen && <Ripple color="accentText" />}
          <Ring
            size={DISC_SIZE + 2 * HALO}
            fraction={share || 1}
            thickness={share ? 4 : 2}
          />
        </View>
      )}
      <View
        style={[
          styles.disc,
          isOpen
            ? styles.open
            : look === 'locked'
              ? styles.locked
              : styles.completed,
        ]}
      >
        {look === 'locked' && (
          <Icon name="lock-closed" size={22} color="textMuted" />
        )}
        {look === 'completed' && <Icon name="checkmark-sharp" size={30} />}
        {isOpen && (
          <View style={styles.play}>
            <Icon name="play" size={28} color="selected" />
          </View>
        )}
      </View>
      {isWaiting && (
        <View style={styles.waiting}>
          <Icon name="cloud-upload" size={14} color="onWarning" />
        </View>
      )}
    </View>
  );
}

const round = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
} as const;

const styles = StyleSheet.create({
  place: { width: DISC_SIZE, height: DISC_SIZE },
  disc: { ...round, flex: 1 },
  halo: {
    ...round,
    position: 'absolute',
    top: -HALO,
    left: -HALO,
    backgroundColor: colors.selected,
    boxShadow: `0 0 36px 6px ${faded(colors.accent, 0.6)}`,
  },
  locked: {
    backgroundColor: colors.card,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  open: {
    backgroundColor: colors.accentSoft,
    boxShadow: `inset 0 -10px 16px ${colors.accentText}`,
  },
  completed: {
    backgroundColor: colors.accent,
    boxShadow: `inset 0 2px 0 ${colors.accentText}, inset 0 -8px 14px ${faded(colors.glow, 0.7)}, 0 0 0 4px ${colors.selected}`,
  },
  // A triangle looks centred a little to the right of the centre.
  play: { marginLeft: 4 },
  waiting: {
    ...round,
    position: 'absolute',
    top: -4,
    right: -4,
    width: 24,
    height: 24,
    backgroundColor: colors.warning,
  },
});
