import { signInApi } from '@/api/services/signIn';
import { reportServer } from '@/services/connectivity';
import { originOf, saveServerAddress } from '@/services/serverAddress';

export { asksForServer, serverAddress } from '@/services/serverAddress';

/** Saves the address if an Inhopp server answers there, and says whether one did. */
export async function chooseServer(typed: string): Promise<boolean> {
  const origin = originOf(typed);
  if (!origin || !(await signInApi.isInhoppServer(origin))) return false;
  await saveServerAddress(origin);
  reportServer(true);
  return true;
}
