import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../theme';
import { rowStyle } from './rowStyle';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function ToggleRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: ToggleProps): ReactElement {
  return (
    <Touchable
      role="switch"
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyle}
    >
      <RowText title={label} hint={hint} />
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
