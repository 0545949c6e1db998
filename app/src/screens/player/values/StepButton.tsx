import type { ReactElement } from 'react';

import { useT } from '../../../i18n/useT';
import { RoundButton } from '../play/RoundButton';
import type { ValueEntry } from './useValues';

interface Props {
  entry: ValueEntry;
  direction: 1 | -1;
}

export function StepButton({ entry, direction }: Props): ReactElement {
  const t = useT();
  return (
    <RoundButton
      icon={direction > 0 ? 'add' : 'remove'}
      label={t(`player.value.${direction > 0 ? 'increase' : 'decrease'}`)}
      onPress={() => entry.step(direction)}
    />
  );
}
