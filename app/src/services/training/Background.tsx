import { useEffect } from 'react';

import { useStudio } from '../../store/account';
import { keepInSync } from '../../store/trainingSync';
import { keepVideosAhead } from '../../store/trainingVideos';

export function Background(): null {
  const { userId, studioId } = useStudio();
  useEffect(() => keepInSync({ userId, studioId }), [userId, studioId]);
  useEffect(() => keepVideosAhead({ userId, studioId }), [userId, studioId]);
  return null;
}
