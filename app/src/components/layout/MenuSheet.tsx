import { type ReactElement, useState } from 'react';

import type { Action } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { LinkRow } from '../ui/LinkRow';
import { Column } from './Column';
import { Sheet } from './Sheet';

export interface MenuItem extends Action {
  icon: IconName;
  danger?: boolean;
}

export interface Menu {
  title: string;
  items: (MenuItem | false)[];
}

/** Opens when mounted. The chosen item runs once the sheet has left. */
export function MenuSheet({
  title,
  items,
  onClosed,
}: Menu & { onClosed: () => void }): ReactElement {
  const [closing, setClosing] = useState<{ chosen?: MenuItem }>();
  return (
    <Sheet
      open={!closing}
      title={title}
      onClose={() => setClosing((now) => now ?? {})}
      onClosed={() => {
        onClosed();
        closing?.chosen?.onPress();
      }}
    >
      <Column>
        {items.map(
          (item) =>
            item && (
              <LinkRow
                key={item.label}
                title={item.label}
                icon={item.icon}
                danger={item.danger}
                onPress={() => setClosing({ chosen: item })}
              />
            )
        )}
      </Column>
    </Sheet>
  );
}
