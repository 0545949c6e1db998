import type { AdminMenuRow, Screens } from '../types';

export type BuilderParams = Record<never, undefined>;

export const screens: Screens<BuilderParams> = {};

export const adminMenu: AdminMenuRow[] = [];
