import type { EntryOutline } from '@gym/core/builder/outline';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, radius, space } from '../../../theme';
import { EntryMark } from '../EntryMark';
import { entryName, gateTerms, workload } from '../entryTexts';

interface Props {
  outline: EntryOutline;
  problem: string | undefined;
  selected: boolean;
  controls: ReactNode;
  onPress: () => void;
}

export function EntryRow({
  outline,
  problem,
  selected,
  controls,
  onPress,
}: Props): ReactElement {
  const { entry, number } = outline;
  const isGate = entry.kind === 'gate';
  return (
    <View>
      <View
        style={[
          styles.row,
          selected && styles.selected,
          !!problem && styles.wrong,
        ]}
      >
        <Touchable
          aria-current={selected || undefined}
          onPress={onPress}
          style={styles.body}
        >
          <EntryMark kind={entry.kind} number={number} />
          <View style={styles.text}>
            <Text variant="strong">{entryName(outline)}</Text>
            {isGate && (
              <Text variant="small" color="star">
                {gateTerms(entry)}
              </Text>
            )}
            {(!isGate || entry.exercises.length > 0) && (
              <Text variant="caption" color="textSecondary">
                {workload(outline)}
              </Text>
            )}
            {problem ? (
              <Text variant="small" color="bad">
                {problem}
              </Text>
            ) : null}
          </View>
        </Touchable>
        {controls}
      </View>
      <View style={styles.trail} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  selected: {
    backgroundColor: colors.selected,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  wrong: { boxShadow: `inset 0 0 0 1px ${colors.bad}` },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.ms,
    paddingRight: 0,
  },
  text: { flex: 1, gap: 2 },
  // Runs from one disc's middle towards the next.
  trail: {
    width: 2,
    height: space.ms,
    marginLeft: space.ms + 17,
    backgroundColor: colors.accent,
  },
});
