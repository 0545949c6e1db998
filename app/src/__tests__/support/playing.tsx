import type { Exercise, Path } from '@gym/core/paths/schemas';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Text } from 'react-native';

import { StageScreen } from '../../screens/player/StageScreen';
import { syncNow } from '../../store/trainingSync';
import { beSignedIn } from './account';
import { renderInApp } from './render';
import { pathOf, stageCalled, standInForStudio } from './studioStandIn';

const Stack = createNativeStackNavigator();
const STEP_MS = 200;

const watchers = new Set<(state: AppStateStatus) => void>();

/** Lets time pass in small steps, so that the screen keeps up. Needs fake timers. */
export async function pass(ms: number) {
  for (let left = ms; left > 0; left -= STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, STEP_MS)));
  }
}

export async function tap(name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

export async function becomes(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => watchers.forEach((watcher) => watcher(state)));
}

/** The clock runs on while no timer fires, as in a suspended app. */
export function suspendFor(ms: number) {
  jest.setSystemTime(Date.now() + ms);
}

export async function openStage(path: Path) {
  const params = { pathId: path.id, stageId: path.stages[0]!.id };
  const routes = [{ name: 'Tabs' }, { name: 'Stage', params }];
  await renderInApp(
    <NavigationContainer initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => <Text>The map</Text>}</Stack.Screen>
        <Stack.Screen name="Stage" component={StageScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Opens the overview of a stage of Squat, Push-up and Lunge, changed as given. */
export async function openStageWith(...changes: Partial<Exercise>[]) {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, watcher) => {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  });

  const stage = stageCalled('Basics');
  const exercises = stage.exercises.map((each, index) => ({
    ...each,
    ...changes[index],
  }));
  const path = pathOf([{ ...stage, exercises }, stageCalled('Strength')]);
  const studio = standInForStudio([path]);
  await beSignedIn();
  await syncNow();
  await openStage(path);
  return { path, studio };
}
