import { tokenVault } from './tokenVault';

// Where the vault fails, the sign-in still works until the app is closed.
let token: string | null = null;

export const currentToken = (): string | null => token;

export async function restoreToken(): Promise<void> {
  token = await tokenVault.read().catch(() => null);
}

export async function replaceToken(next: string | null): Promise<void> {
  token = next;
  await (next ? tokenVault.write(next) : tokenVault.clear()).catch(console.warn);
}

export function onTokenChangeInOtherTab(listener: () => void): void {
  tokenVault.onChangeInOtherTab?.((stored) => stored !== token && listener());
}
