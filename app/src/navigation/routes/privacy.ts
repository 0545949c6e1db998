import type { AdminMenuRow, Screens } from '../types';

export type PrivacyParams = {
  DeleteData: undefined;
  StudioSettings: undefined;
};

export const screens: Screens<PrivacyParams> = {
  DeleteData: {
    path: 'delete-data',
    access: 'user',
    load: async () =>
      (await import('../../screens/privacy/DeleteDataScreen')).DeleteDataScreen,
  },
  StudioSettings: {
    path: 'admin/studio',
    access: 'admin',
    load: async () =>
      (await import('../../screens/privacy/StudioSettingsScreen'))
        .StudioSettingsScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [
  {
    screen: 'StudioSettings',
    icon: 'business',
    title: 'privacy.studio.title',
    hint: 'privacy.studio.hint',
  },
];
