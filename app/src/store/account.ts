import type { User } from '@gym/core/accounts/schemas';
import type { Membership, Role, Studio } from '@gym/core/studios/schemas';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export type StudioMembership = Membership & { studio: Studio };

export interface Account {
  user: User | null;
  memberships: StudioMembership[];
  studioId: string | null;
}

export interface OpenStudio {
  userId: string;
  studioId: string;
  membershipId: string;
  role: Role;
  studio: Studio;
  /** As the server last told it: work that waits to sync is not in it. */
  membership: Membership;
}

export const NO_ACCOUNT: Account = {
  user: null,
  memberships: [],
  studioId: null,
};

export const useAccount = create<Account>(() => NO_ACCOUNT);

export function openStudioOf({
  user,
  memberships,
  studioId,
}: Account): OpenStudio | null {
  const membership =
    memberships.find((held) => held.studioId === studioId) ?? memberships[0];
  if (!user || !membership) return null;
  return {
    userId: user.id,
    studioId: membership.studioId,
    membershipId: membership.id,
    role: membership.role,
    studio: membership.studio,
    membership,
  };
}

export function currentStudio(): OpenStudio | null {
  return openStudioOf(useAccount.getState());
}

export function useStudio(): OpenStudio {
  const open = useAccount(useShallow(openStudioOf));
  if (!open) throw new Error('useStudio needs an open studio');
  return open;
}

export function useUser(): User {
  const user = useAccount((account) => account.user);
  if (!user) throw new Error('useUser needs a signed-in person');
  return user;
}

/** Fires on signing in or out, and on opening another studio. */
export function onStudioChange(listener: () => void): () => void {
  return useAccount.subscribe((now, before) => {
    if (openStudioOf(now)?.membershipId !== openStudioOf(before)?.membershipId)
      listener();
  });
}
