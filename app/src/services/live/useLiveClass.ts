import type { Exercise } from '@gym/core/paths/schemas';
import type { ServerEvent } from '@gym/core/sessions/events';
import type { Participant } from '@gym/core/sessions/schemas';
import {
  type ClassTimer,
  RESET_TIMER,
  timerFromReading,
} from '@gym/core/sessions/timer';
import { useEffect, useReducer } from 'react';

import { onLiveEvent, sendLive, useLinkUp } from './studioLink';

export interface LiveClass {
  participants: Participant[];
  exercise: Exercise | null;
  timer: ClassTimer;
}

const UNKNOWN: LiveClass = {
  participants: [],
  exercise: null,
  timer: RESET_TIMER,
};

function withEvent(state: LiveClass, event: ServerEvent): LiveClass {
  switch (event.type) {
    case 'participants':
      return { ...state, participants: event.participants };
    case 'exercise':
      // The old timer must not sound cues for the new exercise before its own arrives.
      return {
        ...state,
        exercise: event.exercise,
        timer:
          event.exercise?.id === state.exercise?.id ? state.timer : RESET_TIMER,
      };
    case 'timer':
      return { ...state, timer: timerFromReading(event) };
    default:
      return state;
  }
}

/** Follows one session, and asks for its state again after every reconnect. */
export function useLiveClass(sessionId: string): LiveClass {
  const up = useLinkUp();
  const [state, receive] = useReducer(withEvent, UNKNOWN);

  useEffect(() => {
    if (!up) return undefined;
    const stop = onLiveEvent((event) => {
      if ('sessionId' in event && event.sessionId === sessionId) receive(event);
    });
    sendLive({ type: 'session.state', sessionId });
    return () => {
      stop();
      sendLive({ type: 'session.unwatch', sessionId });
    };
  }, [up, sessionId]);

  return state;
}
