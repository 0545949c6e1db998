import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** A list lets several be chosen. */
  value: Value | readonly Value[] | null | undefined;
  onChange: (tapped: Value) => void;
}

export function PillSelector<Value extends string | number | boolean | null>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const several = Array.isArray(value);
  return (
    <View
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      style={styles.group}
    >
      {options.map((option) => {
        const chosen = several
          ? value.includes(option.value)
          : value === option.value;
        return (
          <Touchable
            key={String(option.value)}
            role={several ? 'checkbox' : 'radio'}
            checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.pill, chosen && styles.chosen]}
          >
            <Text
              variant="label"
              color={chosen ? 'text' : 'textSecondary'}
              center
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.ms,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  chosen: { backgroundColor: colors.accent },
});
