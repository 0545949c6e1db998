import type { AdminMenuRow, Screens } from '../types';

export type PlayerParams = Record<never, undefined>;

export const screens: Screens<PlayerParams> = {};

export const adminMenu: AdminMenuRow[] = [];
