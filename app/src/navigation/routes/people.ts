import type { AdminMenuRow, Screens } from '../types';

export type PeopleParams = {
  Leaderboard: undefined;
  Profile: undefined;
};

export const screens: Screens<PeopleParams> = {
  Leaderboard: {
    path: 'leaderboard',
    load: async () =>
      (await import('../../screens/leaderboard/LeaderboardScreen'))
        .LeaderboardScreen,
  },
  Profile: {
    path: 'profile',
    load: async () =>
      (await import('../../screens/profile/ProfileScreen')).ProfileScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [];
