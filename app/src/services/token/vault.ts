import * as SecureStore from 'expo-secure-store';

const KEY = 'token';

// Work is synced while the phone lies locked on the gym floor.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const vault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string): Promise<void> =>
    SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
