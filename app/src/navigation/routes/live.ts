import type { AdminMenuRow, Screens } from '../types';

export type LiveParams = {
  TrainerConsole: undefined;
};

export const screens: Screens<LiveParams> = {
  TrainerConsole: {
    path: 'trainer',
    access: 'trainer',
    load: async () =>
      (await import('../../screens/trainer/TrainerConsoleScreen'))
        .TrainerConsoleScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [];
