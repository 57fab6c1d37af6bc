import { onStoredInOtherTab } from './otherTabs';

const key = 'inhopp.token';

export const tokenVault = {
  read: async (): Promise<string | null> => localStorage.getItem(key),
  write: async (token: string): Promise<void> => localStorage.setItem(key, token),
  clear: async (): Promise<void> => localStorage.removeItem(key),
  onChangeInOtherTab: (listener: (token: string | null) => void): void =>
    onStoredInOtherTab((changed, token) => changed === key && listener(token)),
};

/** The next person at the browser could read a token that was left in its storage. */
export const signOutVault = undefined;
