import {
  CommonActions,
  NavigationContext,
  type NavigationProp,
  NavigationRouteContext,
  type ParamListBase,
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useContext, useMemo } from 'react';

import { isTab } from './tabs';
import type { AppParams, ScreenName } from './types';

type Move = <Name extends ScreenName>(
  name: Name,
  ...params: undefined extends AppParams[Name]
    ? [AppParams[Name]?]
    : object extends AppParams[Name]
      ? [AppParams[Name]?]
      : [AppParams[Name]]
) => void;

export interface Nav {
  go: Move;
  replace: Move;
  /** Back to that screen if it is open below, else in place of this one. */
  backTo: Move;
  back: () => void;
  setParams: (params: Record<string, string | undefined>) => void;
}

export function useNav(): Nav {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return useMemo(() => {
    const move =
      (
        action: (
          name: string,
          params?: object
        ) => Parameters<typeof navigation.dispatch>[0]
      ) =>
      (name: string, params?: object): void =>
        navigation.dispatch(
          isTab(name)
            ? StackActions.popTo('Tabs', { screen: name, params })
            : action(name, params)
        );
    const go = move((name, params) => CommonActions.navigate(name, params));
    return {
      go: go as Move,
      replace: move(StackActions.replace) as Move,
      backTo: move(StackActions.popTo) as Move,
      back: () => (navigation.canGoBack() ? navigation.goBack() : go('Home')),
      setParams: (params) => navigation.setParams(params),
    };
  }, [navigation]);
}

export function useParams<Name extends ScreenName>(
  _screen: Name
): NonNullable<AppParams[Name]> {
  return (useRoute().params ?? {}) as NonNullable<AppParams[Name]>;
}

/** Whether this screen lies on top of another. */
export function useIsPushed(): boolean {
  const state = useContext(NavigationContext)?.getState();
  const route = useContext(NavigationRouteContext);
  return state?.type === 'stack' && state.routes[0]?.key !== route?.key;
}
