import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useT } from '../i18n/useT';
import { colors, layout, radius, space } from '../theme';
import type { TabName } from './tabs';

const ICONS = {
  Home: 'home',
  Calendar: 'calendar',
  Shop: 'bag-handle',
  Leaderboard: 'podium',
  Profile: 'person',
} as const;

interface Props {
  name: TabName;
  active: boolean;
  onPress: () => void;
}

export function TabButton({ name, active, onPress }: Props): ReactElement {
  const t = useT();
  const narrow = useWindowDimensions().width < layout.narrowBelow;
  const label = t(`common.tabs.${name}`);
  const color = active ? 'accentSoft' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      label={label}
      selected={active}
      onPress={onPress}
      style={styles.tab}
    >
      {name === 'TrainerConsole' ? (
        <View style={[styles.disc, active && styles.activeDisc]}>
          <Icon name="stopwatch" size={24} />
        </View>
      ) : (
        <>
          <Icon
            name={active ? ICONS[name] : `${ICONS[name]}-outline`}
            size={22}
            color={color}
          />
          <Text
            variant="caption"
            color={color}
            allowFontScaling={false}
            style={narrow ? styles.narrowLabel : styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Tabs share the spare width, so a long label gets the room that it needs.
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11 },
  narrowLabel: { fontSize: 10 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    marginTop: -space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
  activeDisc: { borderWidth: 2, borderColor: colors.accentSoft },
});
