import { getMe, revokeToken } from '@gym/core/accounts/api';
import { Refusal } from '@gym/core/api/refusals';
import * as SecureStore from 'expo-secure-store';

import { call, onUnauthenticated } from '../../services/api/call';
import { Unreachable } from '../../services/api/errors';
import { personStorage } from '../../services/storage/storage';
import { readToken, saveToken } from '../../services/token/token';
import { NO_ACCOUNT, useAccount } from '../../store/account';
import {
  dropRefusedToken,
  restoreAccount,
  signIn,
  signOut,
  signOutAndWipe,
} from '../../store/accountActions';
import { TOKEN, USER } from '../support/account';
import { answer } from '../support/fakeServer';
import { standInForSignIn } from '../support/signInStandIn';

const mine = personStorage(USER.id);
const signedIn = () => useAccount.getState().user;

onUnauthenticated(dropRefusedToken);

beforeEach(async () => {
  standInForSignIn();
  await signIn({ token: TOKEN, user: USER });
  await mine.set('queue', ['squat']);
});

test('a token that cannot be read once signs nobody out', async () => {
  useAccount.setState(NO_ACCOUNT);
  jest
    .mocked(SecureStore.getItemAsync)
    .mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await restoreAccount();

  await expect(call(getMe, {})).rejects.toBeInstanceOf(Unreachable);
  expect(signedIn()).toEqual(USER);
  expect(await mine.get('queue')).toEqual(['squat']);
  expect((await call(getMe, {})).user).toEqual(USER);
});

test('only a 401 signs out, and queued work waits for the same person', async () => {
  for (const code of ['forbidden', 'internal', 'unauthenticated'] as const) {
    expect(signedIn()).toEqual(USER);
    answer(getMe, () => Promise.reject(new Refusal(code)));
    await expect(call(getMe, {})).rejects.toMatchObject({ code });
  }
  await restoreAccount();
  expect(signedIn()).toBeNull();
  expect(await readToken()).toBeNull();
  expect(await mine.get('queue')).toEqual(['squat']);
  expect(await personStorage('another').keys()).toEqual([]);
});

test('a late 401 for an earlier token leaves the new sign-in alone', async () => {
  answer(getMe, async () => {
    await saveToken('newer');
    throw new Refusal('unauthenticated');
  });
  await expect(call(getMe, {})).rejects.toBeInstanceOf(Refusal);
  expect(signedIn()).toEqual(USER);
});

test("one person's call is never sent with another's token", async () => {
  const received = jest.fn();
  answer(revokeToken, received);
  await expect(
    call(revokeToken, {}, { userId: 'another' })
  ).rejects.toBeInstanceOf(Unreachable);
  expect(received).not.toHaveBeenCalled();
});

test('signing out works offline and keeps the queue, which a wipe removes', async () => {
  await signOut();
  expect(signedIn()).toBeNull();
  expect(await mine.keys()).toEqual(['queue']);
  await signOutAndWipe(USER.id);
  expect(await mine.keys()).toEqual([]);
});

test('overlapping updates of one key all count', async () => {
  await Promise.all(
    [1, 2, 3].map(() => mine.update<number>('count', (count = 0) => count + 1))
  );
  expect(await mine.get('count')).toBe(3);
});
