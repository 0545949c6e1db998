import type { AdminMenuRow, Screens } from '../types';

export type TimetableParams = {
  Timetable: undefined;
  SessionEditor: { sessionId?: string; seriesId?: string; repeat?: 'weekly' };
};

export const screens: Screens<TimetableParams> = {
  Timetable: {
    path: 'timetable',
    access: 'trainer',
    load: async () =>
      (await import('../../screens/timetable/TimetableScreen')).TimetableScreen,
  },
  SessionEditor: {
    path: 'timetable/session/:sessionId?',
    access: 'trainer',
    load: async () =>
      (await import('../../screens/timetable/SessionEditorScreen'))
        .SessionEditorScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [
  {
    screen: 'Timetable',
    icon: 'calendar',
    title: 'timetable.title',
    hint: 'timetable.hint',
  },
];
