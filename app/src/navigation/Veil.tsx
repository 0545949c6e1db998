import type { ReactElement } from 'react';

/** Phones detach the tabs that are not shown by themselves. */
export function veiled({ children }: { children: ReactElement }): ReactElement {
  return children;
}
