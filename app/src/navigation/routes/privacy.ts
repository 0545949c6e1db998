import type { AdminMenuRow, Screens } from '../types';

export type PrivacyParams = Record<never, undefined>;

export const screens: Screens<PrivacyParams> = {};

export const adminMenu: AdminMenuRow[] = [];
