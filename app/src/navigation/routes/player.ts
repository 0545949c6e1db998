import type { AdminMenuRow, Screens } from '../types';

export type PlayerParams = {
  Stage: { pathId: string; stageId: string };
  /** Opened by `previewStage`. */
  StagePreview: undefined;
  /** Opened by `showRewards`. */
  Reward: undefined;
};

export const screens: Screens<PlayerParams> = {
  Stage: {
    path: 'stage/:pathId/:stageId',
    load: async () =>
      (await import('../../screens/player/StageScreen')).StageScreen,
  },
  StagePreview: {
    path: 'stage-preview',
    access: 'trainer',
    load: async () =>
      (await import('../../screens/player/StagePreviewScreen'))
        .StagePreviewScreen,
  },
  Reward: {
    path: 'reward',
    load: async () =>
      (await import('../../screens/reward/RewardScreen')).RewardScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [];
