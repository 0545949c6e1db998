import type { AdminMenuRow, Screens } from '../types';

export type ShopParams = {
  Shop: undefined;
};

export const screens: Screens<ShopParams> = {
  Shop: {
    path: 'shop',
    load: async () =>
      (await import('../../screens/shop/ShopScreen')).ShopScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [];
