import { endEverySignIn } from '../features/auth/signIns';
import type { Settings } from '../settings';
import { withDatabase } from './withDatabase';

export async function signOutAll(settings: Settings): Promise<void> {
  await withDatabase(settings, (db) => db.transaction(endEverySignIn));
  console.log('Everyone is signed out, and signs in again with their password.');
}
