import { Refusal } from '@gym/core/api/refusals';
import type { Path } from '@gym/core/paths/schemas';
import { newStanding } from '@gym/core/rewards/standing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Alert } from 'react-native';

import { onUnauthenticated } from '../../services/api/call';
import { setOnline } from '../../services/api/connection';
import { saveToken } from '../../services/token/token';
import { readQueue, readSnapshot } from '../../services/training/shelf';
import { useAccount } from '../../store/account';
import { dropRefusedToken } from '../../store/accountActions';
import { currentTraining } from '../../store/training';
import { recordExercise, startRun } from '../../store/trainingActions';
import { confirmSignOut } from '../../store/trainingSignOut';
import { keepInSync, syncNow } from '../../store/trainingSync';
import { newId } from '../../utils/newId';
import firstRelease from '../fixtures/phone-0.1.0.json';
import {
  beSignedIn,
  MEMBERSHIP,
  STUDIO,
  TOKEN,
  USER,
} from '../support/account';
import {
  pathOf,
  play,
  resetPhone,
  stageCalled,
  standInForStudio,
} from '../support/studioStandIn';

const OWNER = { userId: USER.id, studioId: STUDIO.id };
const STATE_KEY = `person/${USER.id}/training/${STUDIO.id}/state`;

let path: Path;
let studio: ReturnType<typeof standInForStudio>;

onUnauthenticated(dropRefusedToken);

beforeEach(async () => {
  await resetPhone();
  path = pathOf([stageCalled('One'), stageCalled('Two')]);
  studio = standInForStudio([path]);
  await beSignedIn();
  await syncNow();
  setOnline(false);
});

afterEach(() => jest.useRealTimers());

const paidXp = () => studio.standings[TOKEN]!.xp;

test('work queued before a 401 is sent once for the same person, and another sees none', async () => {
  await play(path, 0);
  studio.failure = new Refusal('unauthenticated');
  await expect(syncNow()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(useAccount.getState().user).toBeNull();
  expect(currentTraining()).toBeNull();
  studio.failure = undefined;

  studio.standings.other = newStanding(0);
  await saveToken('other');
  useAccount.setState({
    user: { ...USER, id: newId() },
    memberships: [{ ...MEMBERSHIP, id: newId(), studio: STUDIO }],
  });
  await syncNow();
  expect(currentTraining()).toMatchObject({ standing: { xp: 0 }, waiting: 0 });
  expect(studio.batches).toEqual([]);

  await beSignedIn();
  await syncNow();
  await syncNow();
  expect(studio.batches.flat()).toHaveLength(3);
  expect(currentTraining()).toMatchObject({ standing: { xp: 85 }, waiting: 0 });
});

test('a token that cannot be read for a moment signs nobody out, and is tried again', async () => {
  await play(path, 0);
  setOnline(true);
  jest.useFakeTimers();
  jest
    .mocked(SecureStore.getItemAsync)
    .mockRejectedValueOnce(new Error('The keychain is locked'));

  const stop = keepInSync(OWNER);
  await jest.advanceTimersByTimeAsync(500);
  expect(useAccount.getState().user).toEqual(USER);
  expect(await readQueue(OWNER)).toHaveLength(3);

  await jest.advanceTimersByTimeAsync(2000);
  stop();
  expect(paidXp()).toBe(85);
  expect(await readQueue(OWNER)).toEqual([]);
});

test('a failing server is asked ever less often, and at once on reconnecting', async () => {
  await play(path, 0);
  setOnline(true);
  jest.useFakeTimers();
  studio.failure = new Refusal('unavailable');
  jest.mocked(fetch).mockClear();

  const stop = keepInSync(OWNER);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(jest.mocked(fetch).mock.calls.length).toBeGreaterThanOrEqual(5);
  expect(jest.mocked(fetch).mock.calls.length).toBeLessThanOrEqual(7);

  studio.failure = undefined;
  setOnline(false);
  setOnline(true);
  await jest.advanceTimersByTimeAsync(1);
  stop();
  expect(paidXp()).toBe(85);
});

test('a long queue goes in order, in calls that the server accepts', async () => {
  for (let repeat = 0; repeat < 70; repeat += 1) await play(path, 0);
  const queued = (await readQueue(OWNER)).map(({ work }) => work);
  const predicted = currentTraining()!.standing.xp;

  await syncNow();
  expect(studio.batches.map((batch) => batch.length)).toEqual([200, 10]);
  expect(studio.batches.flat()).toEqual(queued);
  expect(paidXp()).toBe(predicted);
});

test('an exercise finished while a sync is under way stays in the queue', async () => {
  const run = await startRun(path.id, path.stages[0]!.id);
  await recordExercise(run, run.exerciseIds[0]!);
  const answerCall = jest.mocked(fetch).getMockImplementation()!;
  jest.mocked(fetch).mockImplementationOnce(async (...request) => {
    await recordExercise(run, run.exerciseIds[1]!);
    return answerCall(...request);
  });

  await syncNow();
  expect(currentTraining()).toMatchObject({ standing: { xp: 20 }, waiting: 1 });
});

test('a write that fails is reported and shows no reward', async () => {
  const run = await startRun(path.id, path.stages[0]!.id);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Full'));
  await expect(recordExercise(run, run.exerciseIds[0]!)).rejects.toThrow();
  expect(currentTraining()!.standing.xp).toBe(0);

  const { after } = await recordExercise(run, run.exerciseIds[0]!);
  expect(after.xp).toBe(10);
});

test('signing out asks first only if work cannot be sent', async () => {
  const alert = jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => buttons![0]!.onPress!());
  await play(path, 0);
  expect(await confirmSignOut()).toBe(false);
  expect(alert.mock.calls[0]![1]).toMatch(/^3 exercises haven’t reached/);

  setOnline(true);
  expect(await confirmSignOut()).toBe(true);
  expect(alert).toHaveBeenCalledTimes(1);
  expect(paidXp()).toBe(85);
});

describe('what release 0.1.0 left on a phone', () => {
  beforeEach(async () => {
    await resetPhone();
    for (const [key, value] of Object.entries(firstRelease)) {
      await AsyncStorage.setItem(key, JSON.stringify(value));
    }
    await beSignedIn();
  });

  async function rewriteState(change: object) {
    const state = JSON.parse((await AsyncStorage.getItem(STATE_KEY))!);
    const json = JSON.stringify({ ...state, ...change });
    await AsyncStorage.setItem(STATE_KEY, json);
    return json;
  }

  test('opens without the server, and is paid', async () => {
    await readSnapshot(OWNER);
    expect(currentTraining()).toMatchObject({
      standing: { xp: 95, stars: 1 },
      waiting: 4,
      openRuns: [{ stageTitle: 'Two' }],
      bests: [{ name: 'Squat', value: 42.5 }],
    });

    studio = standInForStudio(currentTraining()!.rules.paths);
    await syncNow();
    expect(paidXp()).toBe(95);
  });

  test('keeps its queue when the rest can no longer be read', async () => {
    await rewriteState({ server: { standing: 'unknown' }, logs: 7 });
    await syncNow();
    expect(studio.batches.flat()).toHaveLength(5);
  });

  test('is not written over once a later release has changed its format', async () => {
    const json = await rewriteState({ version: 2 });
    await expect(syncNow()).rejects.toThrow();
    expect(await AsyncStorage.getItem(STATE_KEY)).toBe(json);
  });
});
