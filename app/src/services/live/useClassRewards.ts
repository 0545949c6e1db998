import {
  acknowledgeClassRewards,
  listClassRewards,
} from '@gym/core/sessions/rewardsApi';
import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  useSyncExternalStore,
} from 'react';

import { useNav } from '../../navigation/useNav';
import { showRewards } from '../../screens/reward/showRewards';
import { useStudio } from '../../store/account';
import { useTrainingStore } from '../../store/training';
import { call } from '../api/call';
import { useCall } from '../api/useCall';

/** Anywhere else a celebration would interrupt a workout or a form. */
const CALM_SCREENS = [
  'Home',
  'Calendar',
  'Shop',
  'Leaderboard',
  'Profile',
  'LiveSession',
];

function useIsCalm(): boolean {
  const root = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (notify: () => void) =>
      root?.addListener('state', notify) ?? (() => undefined),
    [root]
  );
  return useSyncExternalStore(
    subscribe,
    () =>
      !!root?.isReady() &&
      CALM_SCREENS.includes(root.getCurrentRoute()?.name ?? '')
  );
}

/** Celebrates class credit once: when it is paid, or at the next opening. */
export function useClassRewards(): void {
  const nav = useNav();
  const { studioId, userId } = useStudio();
  const calm = useIsCalm();
  const badges = useTrainingStore(({ training }) => training?.rules.badges);
  const unseen = useCall(listClassRewards, { params: { studioId } }).data
    ?.classRewards;
  const shown = useRef(new Set<string>());

  useEffect(() => {
    if (!calm || !badges || !unseen?.length) return;
    const fresh = unseen.filter(
      ({ sessionId }) => !shown.current.has(sessionId)
    );
    fresh.forEach(({ sessionId }) => shown.current.add(sessionId));
    showRewards(
      nav,
      fresh.map((paid) => ({
        ...paid,
        kind: 'class',
        badges: badges.filter(({ id }) => paid.badgeIds.includes(id)),
      }))
    );
    const sessionIds = unseen.map(({ sessionId }) => sessionId);
    call(
      acknowledgeClassRewards,
      { params: { studioId }, body: { sessionIds } },
      { userId }
    ).catch(console.warn);
  }, [calm, badges, unseen, nav, studioId, userId]);
}
