import { streakToday } from '@gym/core/rewards/streak';
import type { ReactElement } from 'react';

import { useStudio } from '../../store/account';
import { useTraining } from '../../store/training';
import { useToday } from '../home/parts/useToday';
import { RescueOffer } from './rescue/RescueOffer';

export function StreakRescueCard(): ReactElement | null {
  const training = useTraining();
  const today = useToday(useStudio().studio.timeZone);
  if (!training) return null;
  const { freezesToRescue } = streakToday(training.standing.streak, today);
  return freezesToRescue > 0 ? (
    <RescueOffer training={training} freezes={freezesToRescue} />
  ) : null;
}
