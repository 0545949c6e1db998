import { getMe, revokeToken } from '@gym/core/accounts/api';
import type { SignedIn, User } from '@gym/core/accounts/schemas';
import { replaceEqualDeep } from '@tanstack/react-query';

import { call } from '../services/api/call';
import { forgetReads } from '../services/api/keptReads';
import { queryClient } from '../services/api/queryClient';
import {
  deviceStorage,
  personStorage,
  removeAll,
} from '../services/storage/storage';
import { clearToken, readToken, saveToken } from '../services/token/token';
import { createSignal } from '../utils/signal';
import {
  type Account,
  NO_ACCOUNT,
  type StudioMembership,
  useAccount,
} from './account';

const KEY = 'account';
const REVOKE_TIMEOUT_MS = 2000;

const wiped = createSignal<string>();
/** For what is kept about a person outside `personStorage`. */
export const onWipe = wiped.listen;

async function change(changes: Partial<Account>): Promise<void> {
  const before = useAccount.getState();
  const account = replaceEqualDeep(before, { ...before, ...changes });
  if (account === before) return;
  useAccount.setState(account);
  await deviceStorage.set(KEY, account);
}

/** Needs neither the network nor the token. */
export async function restoreAccount(): Promise<void> {
  useAccount.setState((await deviceStorage.get<Account>(KEY)) ?? NO_ACCOUNT);
}

export async function signIn({ token }: SignedIn): Promise<void> {
  await saveToken(token);
  await change({ ...(await call(getMe, {})), studioId: null });
}

export async function refreshAccount(): Promise<void> {
  const asked = useAccount.getState();
  if (!asked.user) return;
  const me = await call(getMe, {}, { userId: asked.user.id });
  const now = useAccount.getState();
  // What changed in the meantime is newer than this reply may be.
  if (now === asked) await change(me);
  else if (now.user) await refreshAccount();
}

export function saveUser(user: User): Promise<void> {
  return change({ user });
}

export function switchStudio(studioId: string): Promise<void> {
  return change({ studioId });
}

export function enterStudio(joined: StudioMembership): Promise<void> {
  const others = useAccount
    .getState()
    .memberships.filter(({ id }) => id !== joined.id);
  return change({
    memberships: [...others, joined],
    studioId: joined.studioId,
  });
}

/** Unsent work stays in the person's own storage until they return. */
async function forgetAccount(): Promise<void> {
  const { user } = useAccount.getState();
  queryClient.clear();
  await change(NO_ACCOUNT);
  await clearToken();
  if (user) await forgetReads(user.id);
}

/** A late 401 for an earlier token must not end the sign-in that followed. */
export async function dropRefusedToken(token: string | null): Promise<void> {
  const held = await readToken().catch(() => token);
  if (held === token) await forgetAccount();
}

export async function signOut(): Promise<void> {
  // Offline, the token is left to expire: signing out must always work.
  await call(revokeToken, {}, { timeoutMs: REVOKE_TIMEOUT_MS }).catch(
    () => undefined
  );
  await forgetAccount();
}

/** Pass `userId` where a 401 may have signed the person out already. */
export async function signOutAndWipe(
  userId = useAccount.getState().user?.id
): Promise<void> {
  await forgetAccount();
  if (!userId) return;
  await wiped.send(userId);
  await removeAll(personStorage(userId));
}
