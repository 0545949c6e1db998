import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';

import { useT } from '../../i18n/useT';
import { askForAlerts } from '../../services/cues/askForAlerts';
import { pulse, say, signal } from '../../services/cues/cues';
import { CAN_ALERT } from '../../services/cues/phaseAlerts';
import { setCueSwitch, useCueSwitches } from '../../services/cues/switches';
import { Column } from '../layout/Column';
import { Sheet } from '../layout/Sheet';
import { Notice } from '../ui/Notice';
import { ToggleRow } from '../ui/ToggleRow';

const SWITCHES = ['beeps', 'voice', 'haptics', 'alerts'] as const;

interface Props {
  open: boolean;
  onClose: () => void;
}

export function CueSheet({ open, onClose }: Props): ReactElement {
  const t = useT();
  const switches = useCueSwitches();
  const [refused, setRefused] = useState(false);

  // Switching a cue on gives a taste of it, to set the volume by.
  const tryOut = {
    beeps: () => signal('work'),
    voice: () => say(t('player.call.go')),
    haptics: () => pulse('work'),
    alerts: () => void askForAlerts().then((allowed) => setRefused(!allowed)),
  };

  return (
    <Sheet open={open} onClose={onClose} title={t('player.cues.title')}>
      <Column>
        {SWITCHES.filter((name) => name !== 'alerts' || CAN_ALERT).map(
          (name) => (
            <ToggleRow
              key={name}
              label={t(`player.cues.${name}`)}
              hint={t(`player.cues.${name}Hint`)}
              value={switches[name]}
              onChange={(on) => {
                setCueSwitch(name, on);
                if (on) tryOut[name]();
              }}
            />
          )
        )}
        {refused && (
          <Notice
            tone="warning"
            text={t('player.alerts.refused')}
            action={{
              label: t('player.alerts.openSettings'),
              onPress: () => void Linking.openSettings(),
            }}
          />
        )}
      </Column>
    </Sheet>
  );
}
