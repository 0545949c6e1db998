import type { Account } from '../store/account';
import type { ScreenEntry } from './types';

/** What stands between signing in and a studio's Home. */
export const ENTRY_STEPS = {
  DisplayName: {
    path: 'name',
    load: async () =>
      (await import('../screens/signIn/DisplayNameScreen')).DisplayNameScreen,
  },
  JoinStudio: {
    path: 'join',
    load: async () =>
      (await import('../screens/signIn/JoinStudioScreen')).JoinStudioScreen,
  },
} satisfies Record<string, ScreenEntry>;

export function entryStepOf({
  user,
  memberships,
}: Account): 'SignIn' | keyof typeof ENTRY_STEPS | null {
  if (!user) return 'SignIn';
  if (!user.displayName) return 'DisplayName';
  return memberships.length === 0 ? 'JoinStudio' : null;
}
