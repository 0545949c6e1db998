import type { AdminMenuRow, Screens } from '../types';

export type ShopParams = {
  Shop: undefined;
  Wallet: { tab?: 'vouchers' | 'history' };
  Desk: undefined;
  ShopItems: undefined;
  ShopItemForm: { itemId?: string };
  Economy: undefined;
};

export const screens: Screens<ShopParams> = {
  Shop: {
    path: 'shop',
    load: async () =>
      (await import('../../screens/shop/ShopScreen')).ShopScreen,
  },
  Wallet: {
    path: 'wallet',
    load: async () =>
      (await import('../../screens/shop/WalletScreen')).WalletScreen,
  },
  Desk: {
    path: 'desk',
    access: 'trainer',
    load: async () =>
      (await import('../../screens/shopAdmin/DeskScreen')).DeskScreen,
  },
  ShopItems: {
    path: 'admin/shop',
    access: 'admin',
    load: async () =>
      (await import('../../screens/shopAdmin/ShopItemsScreen')).ShopItemsScreen,
  },
  ShopItemForm: {
    path: 'admin/shop/item/:itemId?',
    access: 'admin',
    load: async () =>
      (await import('../../screens/shopAdmin/ShopItemScreen')).ShopItemScreen,
  },
  Economy: {
    path: 'admin/shop/overview',
    access: 'admin',
    load: async () =>
      (await import('../../screens/shopAdmin/EconomyScreen')).EconomyScreen,
  },
};

export const adminMenu: AdminMenuRow[] = [
  {
    screen: 'ShopItems',
    icon: 'pricetags',
    title: 'shopAdmin.items.title',
    hint: 'shopAdmin.items.hint',
  },
  {
    screen: 'Desk',
    icon: 'ticket',
    title: 'shopAdmin.desk.title',
    hint: 'shopAdmin.desk.hint',
  },
  {
    screen: 'Economy',
    icon: 'stats-chart',
    title: 'shopAdmin.economy.title',
    hint: 'shopAdmin.economy.hint',
  },
];
