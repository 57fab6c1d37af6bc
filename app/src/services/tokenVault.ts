import * as SecureStore from 'expo-secure-store';

const key = 'inhopp.token';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(key, options),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(key, token, options),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(key, options),
};
