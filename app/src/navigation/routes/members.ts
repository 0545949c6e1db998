import type { AdminMenuRow, Screens } from '../types';

export type MembersParams = {
  BadgeAdmin: undefined;
  BadgeEditor: { badgeId?: string };
  Members: undefined;
  Member: { membershipId: string };
  Adjustment: { membershipId: string };
};

export const screens: Screens<MembersParams> = {
  BadgeAdmin: {
    path: 'admin/badges',
    access: 'admin',
    load: async () =>
      (await import('../../screens/badges/BadgesScreen')).BadgesScreen,
  },
  BadgeEditor: {
    path: 'admin/badges/badge/:badgeId?',
    access: 'admin',
    load: async () =>
      (await import('../../screens/badges/BadgeEditorScreen'))
        .BadgeEditorScreen,
  },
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
    screen: 'BadgeAdmin',
    icon: 'ribbon',
    title: 'members.badges.title',
    hint: 'members.badges.hint',
  },
  {
    screen: 'Members',
    icon: 'people',
    title: 'members.title',
    hint: 'members.hint',
  },
];
