import type { AdminMenuRow, Screens } from '../types';

export type BuilderParams = {
  Paths: undefined;
  StarterPaths: undefined;
  PathEditor: { pathId: string };
  PathEntry: { pathId: string; entryId: string };
  PathPreview: { pathId: string };
  PathReach: { pathId: string };
  Library: undefined;
  /** Without a name, it makes a new library entry. */
  Movement: { name?: string };
};

export const screens: Screens<BuilderParams> = {
  Paths: {
    path: 'admin/paths',
    access: 'admin',
    load: async () =>
      (await import('../../screens/builder/PathsScreen')).PathsScreen,
  },
  StarterPaths: {
    path: 'admin/starter-paths',
    access: 'admin',
    load: async () =>
      (await import('../../screens/builder/StarterPathsScreen'))
        .StarterPathsScreen,
  },
  PathEditor: {
    path: 'admin/paths/:pathId',
    access: 'admin',
    load: async () =>
      (await import('../../screens/builder/PathEditorScreen')).PathEditorScreen,
  },
  PathEntry: {
    path: 'admin/paths/:pathId/entries/:entryId',
    access: 'admin',
    load: async () =>
      (await import('../../screens/builder/PathEntryScreen')).PathEntryScreen,
  },
  PathPreview: {
    path: 'admin/paths/:pathId/preview',
    access: 'admin',
    load: async () =>
      (await import('../../screens/builder/PathPreviewScreen'))
        .PathPreviewScreen,
  },
  PathReach: {
    path: 'admin/paths/:pathId/progress',
    access: 'admin',
    load: async () =>
      (await import('../../screens/builder/PathReachScreen')).PathReachScreen,
  },
  Library: {
    path: 'admin/library',
    access: 'admin',
    load: async () =>
      (await import('../../screens/builder/LibraryScreen')).LibraryScreen,
  },
  Movement: {
    path: 'admin/library/exercise',
    access: 'admin',
    load: async () =>
      (await import('../../screens/builder/MovementScreen')).MovementScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [
  {
    screen: 'Paths',
    icon: 'map',
    title: 'builder.paths.title',
    hint: 'builder.paths.hint',
  },
  {
    screen: 'Library',
    icon: 'barbell',
    title: 'builder.library.title',
    hint: 'builder.library.hint',
  },
];
