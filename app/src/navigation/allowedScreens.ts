import { hasRole, type Role } from '@gym/core/studios/schemas';

import { SCREENS } from './registry';
import type { ScreenName } from './types';

export function mayOpen(
  name: ScreenName,
  signedIn: boolean,
  role?: Role
): boolean {
  const { access = 'member' } = SCREENS[name];
  if (access === 'public') return true;
  if (access === 'user') return signedIn;
  return role !== undefined && hasRole(role, access);
}
