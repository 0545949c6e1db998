import { buyableGate, entryStates } from '@gym/core/paths/status';
import { gateOffers } from '@gym/core/shop/offers';
import { type ReactElement, useState } from 'react';

import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import { useTraining } from '../../store/training';
import { GatePayment } from './gate/GatePayment';
import { Requirements } from './gate/Requirements';

interface Props {
  pathId: string;
  stageId: string;
  onClose: () => void;
}

export function GateSheet({ pathId, stageId, onClose }: Props): ReactElement {
  const t = useT();
  const nav = useNav();
  const training = useTraining();
  const [exit, setExit] = useState<'map' | 'shop'>();
  const path = training?.rules.paths.find(({ id }) => id === pathId);
  const states = training && path ? entryStates(path, training.standing) : [];
  const position = states.findIndex(({ stage }) => stage.id === stageId);
  const gate = states[position];
  const hasCost = gate && gateOffers(gate.stage, []).length > 0;

  return (
    <Sheet
      open={!exit && gate?.status === 'locked'}
      title={gate?.stage.title ?? ''}
      onClose={() => setExit('map')}
      onClosed={() => {
        onClose();
        if (exit === 'shop') nav.go('Shop');
      }}
    >
      {training && gate && (
        <>
          <Requirements
            gate={gate}
            entriesBefore={position}
            xp={training.standing.xp}
          />
          {buyableGate(states) === gate.stage || gate.status !== 'locked' ? (
            <GatePayment
              gate={gate.stage}
              training={training}
              onOpened={() => setExit('map')}
            />
          ) : (
            <Notice
              text={t(
                hasCost ? 'shop.gate.earlierFirst' : 'shop.gate.mustEarn'
              )}
            />
          )}
          <Button
            label={t('shop.gate.toShop')}
            variant="ghost"
            onPress={() => setExit('shop')}
          />
        </>
      )}
    </Sheet>
  );
}
