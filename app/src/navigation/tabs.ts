export const TAB_NAMES = [
  'Home',
  'Calendar',
  'Shop',
  'Leaderboard',
  'Profile',
  'TrainerConsole',
] as const;

export type TabName = (typeof TAB_NAMES)[number];

export function isTab(name: string): name is TabName {
  return TAB_NAMES.includes(name as TabName);
}
