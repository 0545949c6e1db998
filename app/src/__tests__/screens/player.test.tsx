import { getVideo } from '@gym/core/media/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import * as Speech from 'expo-speech';
import { AccessibilityInfo, Alert, BackHandler } from 'react-native';

import { useCueSwitches } from '../../services/cues/switches';
import { currentTraining } from '../../store/training';
import { newId } from '../../utils/newId';
import { answer } from '../support/fakeServer';
import {
  becomes,
  openStage,
  openStageWith,
  pass,
  suspendFor,
  tap,
} from '../support/playing';
import { resetPhone } from '../support/studioStandIn';

const INTERVALS = { mode: 'timed', sets: 3, workSec: 30, restSec: 10 } as const;
const SHORT = { mode: 'timed', sets: 1, workSec: 5, restSec: 5 } as const;
const READY_MS = 5000;

const timer = () => screen.getByRole('timer');
const xp = () => currentTraining()!.standing.xp;
const spoken = () => jest.mocked(Speech.speak).mock.calls.map(([text]) => text);
const beeps = () =>
  jest
    .mocked(createAudioPlayer)
    .mock.results.flatMap(({ value }) => value.play.mock.calls).length;

beforeEach(async () => {
  jest.useFakeTimers();
  await resetPhone();
  useCueSwitches.setState(useCueSwitches.getInitialState());
  for (const mock of [
    Speech.speak,
    Haptics.impactAsync,
    activateKeepAwakeAsync,
    deactivateKeepAwake,
    Notifications.scheduleNotificationAsync,
  ]) {
    jest.mocked(mock).mockClear();
  }
});

test('a suspended app wakes in the right set at the right second, without a burst of cues', async () => {
  await openStageWith(INTERVALS);
  await tap('Start');
  await pass(READY_MS + 5000);
  const startedAt = Date.now() - 5000;
  const heard = [beeps(), spoken()];

  await becomes('background');
  const alerts = jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mock.calls.map(([{ content, trigger }]) => [
      ((trigger as { date: number }).date - startedAt) / 1000,
      content.title,
    ]);
  expect(alerts).toEqual([
    [30, 'Rest.'],
    [40, 'Set 2 of 3. Go!'],
    [70, 'Rest.'],
    [80, 'Last set. Go!'],
    [110, 'Rest. Next up: Push-up'],
    [120, 'Finished: Squat'],
  ]);

  jest.mocked(Notifications.cancelScheduledNotificationAsync).mockClear();
  suspendFor(90_000);
  await becomes('active');
  expect(timer()).toHaveTextContent('Work15Set 3 of 3');
  expect([beeps(), spoken()]).toEqual(heard);
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    'workout-5'
  );
});

test('after a kill the timer has run on, but only to the end of its exercise', async () => {
  const { path } = await openStageWith(INTERVALS, SHORT, SHORT);
  await tap('Start');
  await pass(READY_MS);

  async function killFor(ms: number) {
    // A killed app cleans nothing up, so what unmounting writes is undone.
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await act(async () => screen.unmount());
    await AsyncStorage.multiSet(stored as [string, string][]);
    suspendFor(ms);
    await openStage(path);
    await tap('Continue');
  }

  await killFor(52_000);
  expect(timer()).toHaveTextContent('Work18Set 2 of 3');
  await killFor(3_600_000);
  expect(timer()).toHaveTextContent(/^Get ready5/);
  expect(screen.getByRole('heading', { name: 'Push-up' })).toBeOnTheScreen();
  expect(xp()).toBe(10);
});

test('nothing begins unseen where timers run on in the background', async () => {
  await openStageWith(SHORT, SHORT, SHORT);
  await tap('Start');
  await becomes('background');
  await pass(40_000);
  expect(xp()).toBe(10);
  await becomes('active');
  expect(timer()).toHaveTextContent(/^Get ready5/);
});

test("the screen stays on until Android's back button is confirmed, and the place is kept", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const ask = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  async function pressBackAndAnswer(text: string) {
    await act(async () => void listen.mock.lastCall![1]({} as never));
    const [title, , answers] = ask.mock.lastCall!;
    expect(title).toBe('Leave the workout?');
    await act(async () =>
      answers!.find((each) => each.text === text)!.onPress!()
    );
  }

  const { path } = await openStageWith(SHORT, INTERVALS);
  await tap('Start');
  await pass(READY_MS + 10_000 + 8000);
  await pressBackAndAnswer('Keep going');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await pressBackAndAnswer('Leave');
  expect(screen.queryByRole('timer')).toBeNull();
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual(
    jest.mocked(activateKeepAwakeAsync).mock.calls
  );

  suspendFor(600_000);
  await openStage(path);
  await tap('Continue');
  expect(timer()).toHaveTextContent('Work22Set 1 of 3');
});

test('cues and the muted video mix with music, and a failed video leaves name and timer', async () => {
  const expiresAt = new Date().toISOString();
  answer(getVideo, {
    url: 'https://gym.example/squat.mp4',
    expiresAt,
    bytes: 1,
  });
  await openStageWith({ ...SHORT, videoKey: newId() });
  const before = beeps();
  await tap('Start');
  await pass(READY_MS);

  expect(beeps() - before).toBe(4);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(4);
  expect(Speech.speak).toHaveBeenCalledWith('Get ready: Squat', {
    language: 'en',
  });
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'mixWithOthers' })
  );
  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
    keepAudioSessionActive: true,
  });
  const { player } = screen.UNSAFE_getByType('VideoView' as never).props;
  expect(player).toMatchObject({
    muted: true,
    loop: true,
    audioMixingMode: 'mixWithOthers',
  });
  expect(player.play).toHaveBeenCalled();
  expect(player.pause).not.toHaveBeenCalled();

  act(() => player.addListener.mock.lastCall[1]({ status: 'error' }));
  expect(screen.UNSAFE_queryByType('VideoView' as never)).toBeNull();
  expect(screen.getByRole('heading', { name: 'Squat' })).toBeOnTheScreen();
  expect(timer()).toHaveTextContent(/^Work5/);
});

test('with every cue switched off, only a screen reader hears the phases', async () => {
  await openStageWith(SHORT);
  await tap('Sound and vibration');
  for (const cue of screen.getAllByRole('switch')) fireEvent.press(cue);
  await tap('Close');
  const before = beeps();
  await tap('Start');
  await pass(READY_MS + 5000);
  await becomes('background');

  expect([beeps(), spoken()]).toEqual([before, []]);
  expect(Haptics.impactAsync).not.toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Rest. Next up: Push-up'
  );
});

test('pause, 15 s more or less and skip, and a double tap on Done counts once', async () => {
  await openStageWith({ sets: 3, restSec: 60 });
  await tap('Start');
  await pass(1000);
  await tap('Done');
  await tap('Pause');
  await pass(10_000);
  expect(timer()).toHaveTextContent('Rest50Next: set 2 of 3');

  await tap('15 seconds more');
  expect(timer()).toHaveTextContent(/^Rest1:05/);
  await tap('15 seconds less');
  await tap('Pause');
  await pass(3000);
  expect(timer()).toHaveTextContent(/^Paused50/);

  await tap('Skip');
  await tap('Done');
  expect(timer()).toHaveTextContent(/^Work×10Set 2 of 3/);
});

test('a last exercise that the phone cannot store is shown, and pays after a retry', async () => {
  await openStageWith();
  await tap('Start');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const write = jest.mocked(AsyncStorage.setItem);
  const working = write.getMockImplementation();
  for (const fails of [false, false, true]) {
    await pass(1000);
    if (fails) write.mockRejectedValue(new Error('disk full'));
    await tap('Done');
  }
  expect(screen.getByText(/couldn’t save your exercise/)).toBeOnTheScreen();

  write.mockImplementation(working);
  await tap('Try again');
  expect(screen.getByText('Stage complete!')).toBeOnTheScreen();
  expect(xp()).toBe(85);
});
