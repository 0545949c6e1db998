import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { useT } from '../i18n/useT';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { openStudioOf, useAccount } from '../store/account';
import { colors, motion } from '../theme';
import { mayOpen } from './allowedScreens';
import { ENTRY_STEPS, entryStepOf } from './entrySteps';
import { lazyScreen } from './lazyScreen';
import { linking } from './linking';
import { SCREENS } from './registry';
import { SignedInServices } from './SignedInServices';
import { TabNavigator } from './TabNavigator';
import { isTab } from './tabs';
import type { ScreenName } from './types';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page },
};

const PUSHED = (Object.keys(SCREENS) as ScreenName[]).filter(
  (name) => !isTab(name)
);

export function RootNavigator(): ReactElement {
  const t = useT();
  const still = useReducedMotion();
  const account = useAccount();
  const step = entryStepOf(account);
  const open = step ? null : openStudioOf(account);
  // Opening another studio closes every screen of the one before.
  const scope = open?.membershipId ?? account.user?.id;

  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: still ? 'none' : 'slide_from_right',
          animationDuration: motion.slideMs,
        }}
      >
        {step ? (
          <Stack.Screen
            name={step}
            component={
              step === 'SignIn' ? SignInScreen : lazyScreen(ENTRY_STEPS[step])
            }
          />
        ) : (
          <Stack.Screen
            name="Tabs"
            navigationKey={scope}
            component={TabNavigator}
          />
        )}
        {PUSHED.filter((name) => mayOpen(name, !!account.user, open?.role)).map(
          (name) => (
            <Stack.Screen
              key={name}
              name={name}
              navigationKey={scope}
              component={lazyScreen(SCREENS[name])}
              options={SCREENS[name].options}
            />
          )
        )}
      </Stack.Navigator>
      {open && <SignedInServices key={scope} />}
    </NavigationContainer>
  );
}
