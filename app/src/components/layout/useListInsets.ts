import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, space } from '../../theme';

export function useIsTabRoot(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

export function useGutter(): number {
  return useWindowDimensions().width < layout.narrowBelow
    ? layout.narrowGutter
    : layout.gutter;
}

/** Padding that keeps content clear of the edges, tab bar and home bar. */
export function useListInsets(): {
  paddingHorizontal: number;
  paddingBottom: number;
} {
  const tabBar = useIsTabRoot() ? layout.tabBar + space.md : 0;
  return {
    paddingHorizontal: useGutter(),
    paddingBottom: useSafeAreaInsets().bottom + tabBar + space.md,
  };
}
