import type { ReactElement } from 'react';

import { useT } from '../../i18n/useT';
import { IconButton } from './IconButton';

interface Props {
  name: string;
  index: number;
  count: number;
  onMove: (to: number) => void;
}

export function MoveButtons({
  name,
  index,
  count,
  onMove,
}: Props): ReactElement {
  const t = useT();
  return (
    <>
      <IconButton
        icon="arrow-up"
        color="accentText"
        label={t('builder.moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        color="accentText"
        label={t('builder.moveDown', { name })}
        disabled={index === count - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
