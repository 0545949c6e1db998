import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

/** A browser would let the keyboard walk into the tabs behind. */
function Veil({ children }: { children: ReactElement }): ReactElement {
  const visibility = useIsFocused() ? 'inherit' : 'hidden';
  return <div style={{ display: 'contents', visibility }}>{children}</div>;
}

export function veiled({ children }: { children: ReactElement }): ReactElement {
  return <Veil>{children}</Veil>;
}
