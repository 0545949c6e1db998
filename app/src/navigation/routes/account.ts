import type { AdminMenuRow, Screens } from '../types';

export type AccountParams = {
  AddStudio: undefined;
  StudioAdmin: undefined;
};

export const screens: Screens<AccountParams> = {
  AddStudio: {
    path: 'studios/add',
    load: async () =>
      (await import('../../screens/signIn/JoinStudioScreen')).JoinStudioScreen,
  },
  StudioAdmin: {
    path: 'admin',
    access: 'admin',
    load: async () =>
      (await import('../../screens/admin/StudioAdminScreen')).StudioAdminScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [];
