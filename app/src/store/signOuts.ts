import { type IssuedToken, signInApi } from '@/api/services/signIn';
import { checkServer, onBackOnline } from '@/services/connectivity';
import { onForeground } from '@/services/foreground';
import { signOutVault } from '@/services/tokenVault';

// Until the server hears of a sign-out, it goes on sending that user's pushes to this phone.
let unheard: IssuedToken[] = [];

async function keep(next: IssuedToken[]): Promise<void> {
  unheard = next;
  const stored = next.length ? signOutVault?.write(JSON.stringify(next)) : signOutVault?.clear();
  await stored?.catch(console.warn);
}

async function tell(ended: IssuedToken): Promise<void> {
  if (await signInApi.logout(ended))
    await keep(unheard.filter(({ token }) => token !== ended.token));
  else checkServer();
}

const tellAll = (): void => unheard.forEach((ended) => void tell(ended));

/** Ends the sign-in on its server now, or else when that next answers. It waits for no answer. */
export function reportSignOut(ended: IssuedToken): Promise<void> {
  void tell(ended);
  return keep([...unheard, ended]);
}

export async function resumeSignOuts(): Promise<void> {
  unheard = JSON.parse((await signOutVault?.read().catch(() => null)) ?? '[]');
  tellAll();
}

onBackOnline(tellAll);
onForeground(tellAll);
