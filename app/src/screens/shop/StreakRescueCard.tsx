import type { ReactElement } from 'react';

import { useTraining } from '../../store/training';
import { freezesToRescue } from './rescue/buyRescue';
import { RescueOffer } from './rescue/RescueOffer';

export function StreakRescueCard(): ReactElement | null {
  const training = useTraining();
  const freezes = training ? freezesToRescue(training) : 0;
  if (!training || freezes === 0) return null;
  return <RescueOffer training={training} freezes={freezes} />;
}
