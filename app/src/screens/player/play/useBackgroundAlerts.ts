import { phasesAhead, type Position } from '@gym/core/workout/position';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import {
  type NamedExercise,
  phaseSentence,
} from '../../../components/workout/phaseSentence';
import { t } from '../../../i18n/translate';
import {
  type PhaseAlert,
  setPhaseAlerts,
} from '../../../services/cues/phaseAlerts';
import { useCueSwitches } from '../../../services/cues/switches';

/** While the app is in the background, notifications stand in for the beeps. */
export function useBackgroundAlerts(
  position: Position,
  exercise: NamedExercise,
  next?: NamedExercise
): void {
  const alertsAhead = useEffectEvent((): PhaseAlert[] => {
    const atTheEnd = next
      ? t('player.alerts.comeBack', { name: next.name })
      : t('player.alerts.collect');
    return phasesAhead(position, Date.now()).map((span) => ({
      at: span.at,
      title: phaseSentence(span, exercise, next),
      body: span.phase === 'done' ? atTheEnd : exercise.name,
    }));
  });

  useEffect(() => {
    // Some may be left from before the app was killed.
    setPhaseAlerts([]);
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'inactive') return;
      const wanted = state === 'background' && useCueSwitches.getState().alerts;
      setPhaseAlerts(wanted ? alertsAhead() : []);
    });
    return () => {
      watch.remove();
      setPhaseAlerts([]);
    };
  }, []);
}
