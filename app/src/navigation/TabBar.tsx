import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, space } from '../theme';
import { TabButton } from './TabButton';
import type { TabName } from './tabs';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, space.sm) }]}>
      <View role="tablist" style={styles.bar}>
        <BlurView tint="dark" intensity={40} style={styles.glass}>
          <View style={styles.tint} />
        </BlurView>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            active={index === state.index}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: layout.column,
    height: layout.tabBar,
    paddingHorizontal: 2,
  },
  glass: {
    ...StyleSheet.absoluteFill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    borderRadius: radius.bar,
    overflow: 'hidden',
  },
  tint: { flex: 1, backgroundColor: colors.glass },
});
