import { act, screen } from '@testing-library/react-native';

import { previewStage } from '../../screens/player/previewStage';
import { StagePreviewScreen } from '../../screens/player/StagePreviewScreen';
import type { Celebration } from '../../screens/reward/celebration';
import { RewardScreen } from '../../screens/reward/RewardScreen';
import { showRewards } from '../../screens/reward/showRewards';
import { setOnline } from '../../services/api/connection';
import { currentTraining } from '../../store/training';
import { syncNow } from '../../store/trainingSync';
import { beSignedIn } from '../support/account';
import { openStageWith, pass, tap } from '../support/playing';
import { renderScreen } from '../support/render';
import {
  resetPhone,
  stageCalled,
  standInForStudio,
} from '../support/studioStandIn';

const nav = { go: jest.fn() } as never;

async function doThreeSets() {
  await tap('Start');
  for (let set = 0; set < 3; set++) {
    await pass(400);
    await tap('Done');
  }
  await pass(1000);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await resetPhone();
});

test('a stage done without signal pays at once, and no number moves when it syncs', async () => {
  await openStageWith();
  act(() => setOnline(false));
  await doThreeSets();
  expect(screen.getByText(/waiting to sync/)).toBeOnTheScreen();
  const figures =
    /\+85 XP3 exercises\+30Stage bonus\+50Streak bonus\+5Level 1 · Rookie15 XP to level 2\+1Star1Day streak/;
  expect(screen.root).toHaveTextContent(figures);

  await act(async () => {
    setOnline(true);
    await syncNow();
  });
  expect(screen.queryByText(/waiting to sync/)).toBeNull();
  expect(screen.root).toHaveTextContent(figures);
});

test('class credit is itemised, and a badge, level and rank each get a page', async () => {
  const celebration: Celebration = {
    kind: 'class',
    title: 'Lunch HIIT',
    rewards: [
      { reason: 'session', xp: 40, stars: 0, hearts: 1 },
      { reason: 'streak', xp: 15, stars: 0, hearts: 0 },
    ],
    xpBefore: 1480,
    streakDays: 3,
    badges: [
      {
        id: 'b',
        name: 'Regular',
        icon: 'medal',
        ruleType: 'sessions',
        threshold: 5,
      },
    ],
  };
  await beSignedIn();
  showRewards(nav, [celebration, { ...celebration, title: 'Evening flow' }]);
  await renderScreen(<RewardScreen />);
  await pass(1000);
  expect(screen.root).toHaveTextContent(
    /\+55 XPClass\+40Streak bonus\+15.*\+1Heart3Day streak/
  );

  for (const page of [
    /New badgeRegular/,
    /Level upLevel 6/,
    /New rankMover/,
    /Evening flow/,
  ]) {
    await tap('Continue');
    expect(screen.root).toHaveTextContent(page);
  }
});

test('a preview plays a draft and records nothing', async () => {
  const studio = standInForStudio([]);
  await beSignedIn('admin');
  await syncNow();
  previewStage(nav, stageCalled('Draft'));
  await renderScreen(<StagePreviewScreen />, { role: 'admin' });
  await doThreeSets();

  expect(screen.getByText('End of the preview')).toBeOnTheScreen();
  expect(currentTraining()).toMatchObject({
    logs: [],
    openRuns: [],
    waiting: 0,
  });
  expect(studio.batches).toEqual([]);
});
