import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, faded, radius } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Ring } from './Ring';
import { Ripple } from './Ripple';
import { EMBLEM_SIZE } from './trailLayout';

const RIM = 11;

interface Props {
  icon: IconName;
  /** How near the member is to it. */
  fraction: number;
  isLit: boolean;
  isCalling?: boolean;
  color?: ColorName;
}

export function Emblem({
  icon,
  fraction,
  isLit,
  isCalling,
  color = 'accentText',
}: Props): ReactElement {
  const tint = colors[color];
  const glow = { boxShadow: `0 0 44px 4px ${faded(tint, 0.38)}` };
  const face = {
    backgroundColor: colors.selected,
    boxShadow: `inset 0 0 22px ${faded(tint, 0.5)}`,
  };
  return (
    <View style={[styles.emblem, isLit && glow]}>
      {isCalling && <Ripple color={color} />}
      <Ring size={EMBLEM_SIZE} fraction={fraction} thickness={5} color={color}>
        <View style={[styles.face, isLit && face]}>
          <Icon name={icon} size={36} color={isLit ? color : 'textSecondary'} />
        </View>
      </Ring>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    zIndex: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
  face: {
    width: EMBLEM_SIZE - 2 * RIM,
    height: EMBLEM_SIZE - 2 * RIM,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
});
