import type { AdminMenuRow, Screens } from '../types';

export type LiveParams = {
  TrainerConsole: undefined;
  LiveSession: { sessionId: string };
  LivePanel: { sessionId: string };
  Wall: undefined;
  WallLink: undefined;
};

export const screens: Screens<LiveParams> = {
  TrainerConsole: {
    path: 'trainer',
    access: 'trainer',
    load: async () =>
      (await import('../../screens/trainer/TrainerConsoleScreen'))
        .TrainerConsoleScreen,
  },
  LiveSession: {
    path: 'live/:sessionId',
    load: async () =>
      (await import('../../screens/live/LiveSessionScreen')).LiveSessionScreen,
  },
  LivePanel: {
    path: 'trainer/live/:sessionId',
    access: 'trainer',
    load: async () =>
      (await import('../../screens/live/LivePanelScreen')).LivePanelScreen,
  },
  Wall: {
    path: 'wall',
    access: 'public',
    load: async () =>
      (await import('../../screens/live/WallScreen')).WallScreen,
  },
  WallLink: {
    path: 'admin/wall',
    access: 'admin',
    load: async () =>
      (await import('../../screens/live/WallLinkScreen')).WallLinkScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [
  {
    screen: 'WallLink',
    icon: 'tv',
    title: 'live.wall.title',
    hint: 'live.wall.hint',
  },
];
