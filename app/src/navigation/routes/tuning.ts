import type { AdminMenuRow, Screens } from '../types';

export type TuningParams = Record<never, undefined>;

export const screens: Screens<TuningParams> = {};

export const adminMenu: AdminMenuRow[] = [];
