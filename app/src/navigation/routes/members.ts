import type { AdminMenuRow, Screens } from '../types';

export type MembersParams = {
  Members: undefined;
  Member: { membershipId: string };
  Adjustment: { membershipId: string };
};

export const screens: Screens<MembersParams> = {
  Members: {
    path: 'admin/members',
    access: 'admin',
    load: async () =>
      (await import('../../screens/members/MembersScreen')).MembersScreen,
  },
  Member: {
    path: 'admin/members/:membershipId',
    access: 'admin',
    load: async () =>
      (await import('../../screens/members/MemberScreen')).MemberScreen,
  },
  Adjustment: {
    path: 'admin/members/:membershipId/adjust',
    access: 'admin',
    load: async () =>
      (await import('../../screens/members/AdjustmentScreen')).AdjustmentScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [
  {
    screen: 'Members',
    icon: 'people',
    title: 'members.title',
    hint: 'members.hint',
  },
];
