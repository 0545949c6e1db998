import { inserted, without } from '@gym/core/builder/draft';
import { useEffect, useRef } from 'react';

import { hideToast, showToast, useToast } from '../components/ui/toast';
import { t } from '../i18n/translate';

/** Removes an item and offers to put it back, keeping what was edited since. */
export function useUndoableRemoval<Item extends { id: string }>(
  items: Item[],
  onChange: (items: Item[]) => void
): (item: Item, name: string) => void {
  const latest = useRef({ items, onChange });
  const offered = useRef<() => void>(null);
  useEffect(() => {
    latest.current = { items, onChange };
  });
  // Once the list has left the screen, `latest` no longer follows it.
  useEffect(
    () => () => {
      if (useToast.getState().toast?.action?.onPress === offered.current)
        hideToast();
    },
    []
  );

  return (item, name) => {
    const index = items.indexOf(item);
    offered.current = () => {
      const now = latest.current;
      now.onChange(inserted(without(now.items, item.id), index, item));
    };
    onChange(without(items, item.id));
    showToast(t('builder.removed', { name }), {
      tone: 'info',
      action: { label: t('common.undo'), onPress: offered.current },
    });
  };
}
