import { type ReactElement, useState } from 'react';

import { useT } from '../../i18n/useT';
import { useCueSwitches } from '../../services/cues/switches';
import { IconButton } from '../ui/IconButton';
import { CueSheet } from './CueSheet';

export function CueButton(): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(false);
  const audible = useCueSwitches(({ beeps, voice }) => beeps || voice);
  return (
    <>
      <IconButton
        icon={audible ? 'volume-high-outline' : 'volume-mute-outline'}
        label={t('player.cues.title')}
        onPress={() => setOpen(true)}
      />
      <CueSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}
