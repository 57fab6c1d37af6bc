import type { User } from '@inhopp/contract/directory';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { currentToken } from './token';

const key = 'inhopp.cache.user';

/** Ties the record to one sign-in without putting the token outside its vault. */
const tokenEnding = (): string | undefined => currentToken()?.slice(-6);

export function rememberUser(user: User): void {
  AsyncStorage.setItem(key, JSON.stringify({ user, tokenEnding: tokenEnding() })).catch(
    console.warn,
  );
}

/** Who the current token belonged to when the app last ran. */
export async function recallUser(): Promise<User | undefined> {
  try {
    const record = JSON.parse((await AsyncStorage.getItem(key)) ?? '{}');
    if (record.tokenEnding !== tokenEnding()) return undefined;
    // The first release stored no `adminGymIds`: its admins ran all their gyms.
    return { adminGymIds: record.user.role === 'admin' ? record.user.gymIds : [], ...record.user };
  } catch {
    return undefined;
  }
}
