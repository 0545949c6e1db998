import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import { ErrorBoundary } from '../components/layout/ErrorBoundary';
import { Loadable } from '../components/layout/Loadable';
import { Screen } from '../components/layout/Screen';
import { Unreachable } from '../services/api/errors';
import { loadSharedCode } from '../services/launch/sharedCode';
import type { ScreenEntry } from './types';

const made = new Map<ScreenEntry, ComponentType>();

/** Unlike `React.lazy`, it can try again when the code did not arrive. */
function loadOnFirstUse({ load }: ScreenEntry): ComponentType {
  let Loaded: ComponentType | undefined;

  return function LazyScreen(): ReactElement {
    const [error, setError] = useState<Error | null>(null);
    const [Shown, setShown] = useState(() => Loaded);

    useEffect(() => {
      if (Shown || error) return;
      loadSharedCode()
        .then(load)
        .then(
          (screen) => setShown(() => (Loaded = screen)),
          (cause: unknown) => {
            console.error(cause);
            setError(new Unreachable('The screen did not load', { cause }));
          }
        );
    }, [Shown, error]);

    if (Shown) {
      return (
        <ErrorBoundary>
          <Shown />
        </ErrorBoundary>
      );
    }
    return (
      <Screen>
        <Loadable
          query={{ data: undefined, error, refetch: () => setError(null) }}
        >
          {() => null}
        </Loadable>
      </Screen>
    );
  };
}

export function lazyScreen(entry: ScreenEntry): ComponentType {
  const screen = made.get(entry) ?? loadOnFirstUse(entry);
  made.set(entry, screen);
  return screen;
}
