import { limits } from '@inhopp/contract/limits';
import { AppState } from 'react-native';
import { swapsApi } from '@/api/services/swaps';
import { isOnline } from '@/services/connectivity';
import { createUserStore } from './lifecycle';

/** A session, and a number that rises when it may have become another question. */
interface Shown {
  id: string;
  revision: number;
}

const useReported = createUserStore(() => ({ keys: new Set<string>() }));
const keyOf = ({ id, revision }: Shown): string => `${id} ${revision}`;

/** Lets those who asked know that these have been on my screen. A report that fails can wait. */
export function reportSeen(shown: Shown[]): void {
  const { keys } = useReported.getState();
  const fresh = shown.filter((each) => !keys.has(keyOf(each))).slice(0, limits.sessionsPerAnswer);
  if (fresh.length === 0 || !isOnline() || AppState.currentState === 'background') return;
  fresh.forEach((each) => keys.add(keyOf(each)));
  swapsApi
    .seen(fresh.map(({ id }) => id))
    .catch(() => fresh.forEach((each) => keys.delete(keyOf(each))));
}
