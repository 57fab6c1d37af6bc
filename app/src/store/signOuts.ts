import { type IssuedToken, signInApi } from '@/api/services/signIn';
import { checkServer } from '@/services/connectivity';
import { signOutVault } from '@/services/tokenVault';

// Until the server hears of a sign-out, it goes on sending that user's pushes to this phone.
let pending: IssuedToken[] = [];

async function setPending(next: IssuedToken[]): Promise<void> {
  pending = next;
  const stored = next.length ? signOutVault?.write(JSON.stringify(next)) : signOutVault?.clear();
  await stored?.catch(console.warn);
}

async function send(ended: IssuedToken): Promise<void> {
  if (await signInApi.logout(ended))
    await setPending(pending.filter(({ token }) => token !== ended.token));
  else checkServer();
}

export const retrySignOuts = (): void => pending.forEach((ended) => void send(ended));

/** Ends the sign-in on its server now, or else when that next answers. It waits for no answer. */
export function reportSignOut(ended: IssuedToken): Promise<void> {
  void send(ended);
  return setPending([...pending, ended]);
}

export async function resumeSignOuts(): Promise<void> {
  pending = JSON.parse((await signOutVault?.read().catch(() => null)) ?? '[]');
  retrySignOuts();
}
