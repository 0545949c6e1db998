import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useStudio } from '../store/account';
import { mayOpen } from './allowedScreens';
import { lazyScreen } from './lazyScreen';
import { SCREENS } from './registry';
import { TabBar } from './TabBar';
import { TAB_NAMES } from './tabs';
import { veiled } from './Veil';

const Tab = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  const { role } = useStudio();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={veiled}
    >
      {TAB_NAMES.filter((name) => mayOpen(name, true, role)).map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={lazyScreen(SCREENS[name])}
        />
      ))}
    </Tab.Navigator>
  );
}
