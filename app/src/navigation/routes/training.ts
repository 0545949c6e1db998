import type { AdminMenuRow, Screens } from '../types';

export type TrainingParams = {
  Home: undefined;
};

export const screens: Screens<TrainingParams> = {
  Home: {
    path: '',
    load: async () =>
      (await import('../../screens/home/HomeScreen')).HomeScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [];
