import { act, fireEvent, screen } from '@testing-library/react-native';

import { Confetti } from '../../components/map/Confetti';
import { PathMap } from '../../components/map/PathMap';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { setOnline } from '../../services/api/connection';
import { syncNow } from '../../store/trainingSync';
import { renderInApp, renderScreen } from '../support/render';
import {
  pathOf,
  play,
  resetPhone,
  stageCalled,
  standInForStudio,
} from '../support/studioStandIn';

const gate = () =>
  stageCalled('Summit', {
    kind: 'gate',
    minLevel: 3,
    unlockCostStars: 3,
    exercises: [],
  });

function layOut(within: Parameters<typeof fireEvent>[0]) {
  const layout = { x: 0, y: 0, width: 342, height: 400 };
  fireEvent(within, 'layout', { nativeEvent: { layout } });
}

async function openHome() {
  await renderScreen(<HomeScreen />);
  layOut(await screen.findByText('Level 1'));
}

beforeEach(resetPhone);

test('the map works from props alone, and says what a locked entry waits for', async () => {
  const path = pathOf([
    stageCalled('One'),
    stageCalled('Two'),
    gate(),
    stageCalled('Three'),
  ]);
  const progress = {
    [path.id]: { [path.stages[0]!.id]: 'completed' as const },
  };
  await renderInApp(<PathMap path={path} climber={{ xp: 150, progress }} />);
  layOut(screen.root);

  expect(screen.getByLabelText(/^One, Completed/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Two, Available/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      'Summit, Locked, Gate 1, 1 stage to go, 150 XP to level 3, Open now for 3 stars'
    )
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Three, Locked, Stage 3, After the gate')
  ).toBeOnTheScreen();
});

test('a first load that fails can be tried again', async () => {
  await renderScreen(<HomeScreen />);
  const retry = await screen.findByRole('button', { name: 'Try again' });
  standInForStudio([]);
  fireEvent.press(retry);
  expect(
    await screen.findByText('Your studio has no challenges yet.')
  ).toBeOnTheScreen();
});

test('a path finished without signal is celebrated once, and not again by the sync', async () => {
  const path = pathOf([stageCalled('One'), { ...gate(), minLevel: 1 }]);
  standInForStudio([path]);
  await openHome();
  await act(async () => {
    setOnline(false);
    await play(path, 0);
  });
  expect(screen.getByText('3 exercises waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: /^Summit, Available/ }));
  await screen.findByText('Path completed!', {}, { timeout: 10_000 });
  const burst = screen.UNSAFE_getByType(Confetti);

  await act(syncNow);
  expect(screen.UNSAFE_getByType(Confetti)).toBe(burst);
  expect(screen.queryByText(/waiting to sync/i)).toBeNull();

  screen.unmount();
  await openHome();
  expect(screen.getByText('Path completed!')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Confetti)).toBeNull();
});
