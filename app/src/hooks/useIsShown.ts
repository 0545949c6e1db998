import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Whether the enclosing screen is in front; always true outside screens. */
export function useIsShown(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stopFocus = navigation?.addListener('focus', notify);
      const stopBlur = navigation?.addListener('blur', notify);
      return () => {
        stopFocus?.();
        stopBlur?.();
      };
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
