import * as SecureStore from 'expo-secure-store';

interface Vault {
  read: () => Promise<string | null>;
  write: (secret: string) => Promise<void>;
  clear: () => Promise<void>;
  onChangeInOtherTab?: (listener: (secret: string | null) => void) => void;
}

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const vaultAt = (key: string): Vault => ({
  read: () => SecureStore.getItemAsync(key, options),
  write: (secret) => SecureStore.setItemAsync(key, secret, options),
  clear: () => SecureStore.deleteItemAsync(key, options),
});

export const tokenVault = vaultAt('inhopp.token');

/** For the tokens of sign-outs that the server has yet to hear of. */
export const signOutVault: Vault | undefined = vaultAt('inhopp.signOuts');
