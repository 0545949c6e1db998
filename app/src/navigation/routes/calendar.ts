import type { AdminMenuRow, Screens } from '../types';

export type CalendarParams = {
  Calendar: undefined;
};

export const screens: Screens<CalendarParams> = {
  Calendar: {
    path: 'calendar',
    load: async () =>
      (await import('../../screens/calendar/CalendarScreen')).CalendarScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [];
