import type { AdminMenuRow, Screens } from '../types';

export type AttendanceParams = {
  RollCall: { sessionId: string };
  Attendance: undefined;
  MemberVisits: { membershipId: string };
};

export const screens: Screens<AttendanceParams> = {
  RollCall: {
    path: 'roll-call/:sessionId',
    access: 'trainer',
    load: async () =>
      (await import('../../screens/trainer/RollCallScreen')).RollCallScreen,
  },
  Attendance: {
    path: 'attendance',
    access: 'trainer',
    load: async () =>
      (await import('../../screens/trainer/AttendanceScreen')).AttendanceScreen,
  },
  MemberVisits: {
    path: 'attendance/:membershipId',
    access: 'trainer',
    load: async () =>
      (await import('../../screens/trainer/MemberVisitsScreen'))
        .MemberVisitsScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [
  {
    screen: 'Attendance',
    icon: 'checkmark-done',
    title: 'attendance.title',
    hint: 'attendance.hint',
  },
];
