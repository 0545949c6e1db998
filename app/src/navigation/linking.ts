import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';

import { ENTRY_STEPS } from './entrySteps';
import { SCREENS } from './registry';
import { isTab } from './tabs';

const paths = Object.entries({
  SignIn: { path: 'sign-in' },
  ...ENTRY_STEPS,
  ...SCREENS,
}).map(([name, { path }]) => [name, path] as const);

export const linking: LinkingOptions<{
  Tabs: NavigatorScreenParams<ParamListBase>;
}> = {
  prefixes: ['gymgamification://'],
  config: {
    path: 'app',
    // So that Back leads somewhere after a reload.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: Object.fromEntries(paths.filter(([name]) => isTab(name))),
      },
      ...Object.fromEntries(paths.filter(([name]) => !isTab(name))),
    },
  },
};
