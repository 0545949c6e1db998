import { create } from 'zustand';

import type { Nav } from '../../navigation/useNav';
import { onStudioChange } from '../../store/account';
import type { Celebration } from './celebration';

/** They do not fit in an address, so they travel beside the route. */
export const useCelebrations = create<Celebration[]>(() => []);

export function clearCelebrations(): void {
  useCelebrations.setState([], true);
}

onStudioChange(clearCelebrations);

/** Celebrates these in turn, after any that are showing, and then goes back. */
export function showRewards(nav: Nav, celebrations: Celebration[]): void {
  if (celebrations.length === 0) return;
  useCelebrations.setState((showing) => [...showing, ...celebrations], true);
  nav.go('Reward');
}
