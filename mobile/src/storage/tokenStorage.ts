import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
// Tracking reads the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const loadToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS);
export const saveToken = (token: string): Promise<void> =>
  SecureStore.setItemAsync(KEY, token, OPTIONS);
export const forgetToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS);
