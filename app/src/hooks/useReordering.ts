import { useState } from 'react';

import type { Action } from '../components/ui/Button';
import { useT } from '../i18n/useT';

/** The mode in which a list's rows show arrows, and the button that switches it. */
export function useReordering(count: number): {
  reordering: boolean;
  toggle?: Action;
} {
  const t = useT();
  const [reordering, setReordering] = useState(false);
  if (count < 2) return { reordering: false };
  const label = t(reordering ? 'common.done' : 'builder.reorder');
  return {
    reordering,
    toggle: { label, onPress: () => setReordering(!reordering) },
  };
}
