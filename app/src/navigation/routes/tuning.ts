import type { AdminMenuRow, Screens } from '../types';

export type TuningParams = {
  RewardSettings: undefined;
  SettingChanges: undefined;
};

export const screens: Screens<TuningParams> = {
  RewardSettings: {
    path: 'admin/rewards',
    access: 'admin',
    load: async () =>
      (await import('../../screens/tuning/RewardSettingsScreen'))
        .RewardSettingsScreen,
  },
  SettingChanges: {
    path: 'admin/rewards/changes',
    access: 'admin',
    load: async () =>
      (await import('../../screens/tuning/SettingChangesScreen'))
        .SettingChangesScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [
  {
    screen: 'RewardSettings',
    icon: 'options',
    title: 'tuning.title',
    hint: 'tuning.hint',
  },
];
