import { useEffect } from 'react';

import { useStudio } from '../../store/account';
import { watchStudio } from './studioLink';
import { useClassRewards } from './useClassRewards';

export function useLiveStudio(): void {
  const { studioId } = useStudio();
  useEffect(() => watchStudio(studioId), [studioId]);
  useClassRewards();
}
