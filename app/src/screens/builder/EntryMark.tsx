import type { StageInput } from '@gym/core/paths/schemas';
import type { ReactElement } from 'react';

import { IconDisc } from '../../components/ui/IconDisc';
import { NumberDisc } from '../../components/ui/NumberDisc';

export function EntryMark({
  kind,
  number,
}: {
  kind: StageInput['kind'];
  number: number;
}): ReactElement {
  return kind === 'gate' ? (
    <IconDisc name="lock-closed" color="star" size={36} />
  ) : (
    <NumberDisc number={number} />
  );
}
