import type { SignedIn } from '@inhopp/contract/auth';
import type { BodyOf } from '@inhopp/contract/calls';
import type { Language } from '@inhopp/contract/choices';
import type { User } from '@inhopp/contract/directory';
import { runsGym } from '@inhopp/contract/rights';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { create } from 'zustand';
import { signInApi } from '@/api/services/signIn';
import { showLanguage } from '@/i18n';
import { keptImages } from '@/services/keptImages';
import { recallUser, rememberUser } from '@/services/rememberedUser';
import { restoreServerAddress, serverAddress } from '@/services/serverAddress';
import { currentToken, replaceToken, restoreToken } from '@/services/token';
import {
  closeUserStorage,
  eraseKeptOf,
  openUserStorage,
  releaseUserStorage,
} from '@/services/userStorage';
import { stopAll } from '@/utils/signal';
import { announceAccessChange, startUserWork, stopUserWork } from './lifecycle';
import { defineResource } from './loader';
import { reportSignOut, resumeSignOuts } from './signOuts';

interface SignInState {
  me?: User;
  /** There is a token, and the server has yet to say whose. */
  identifying?: boolean;
  /** The password was right and a two-step code is next. It is a secret, so no URL holds it. */
  challenge?: string;
  /** What the user switched to before signing in. */
  chosenLanguage?: Language;
  /** Why the server ended the last sign-in. */
  endedBecause?: 'deactivated' | 'signed_out';
}

export const useSignIn = create<SignInState>(() => ({}));
export const currentUser = (): User | undefined => useSignIn.getState().me;

/** Lets a sign-out erase the user's data even if the server has just ended the sign-in. */
let lastUserId: string | undefined;

/** For signed-in screens. One that is on its way out after a sign-out keeps its user. */
export function useMe(): User {
  const me = useSignIn((state) => state.me);
  const [atMount] = useState(me);
  const user = me ?? atMount;
  if (!user) throw new Error('useMe needs a signed-in user');
  return user;
}

/** Whether I run any gym. */
export const useIsAdmin = (): boolean => useSignIn(({ me }) => me?.role === 'admin');

export const useRunsGym = (gymId: string): boolean =>
  useSignIn(({ me }) => !!me && runsGym(me, gymId));

const accessOf = ({ gymIds, adminGymIds, conceptIds }: User): string =>
  [...gymIds, ...adminGymIds, ...conceptIds].sort().join();

function showUser(user: User): void {
  rememberUser(user);
  showLanguage(user.language);
  useSignIn.setState({ me: user }, true);
}

function updateUser(user: User): void {
  const before = currentUser();
  if (before?.id !== user.id || isEqual(before, user)) return;
  showUser(user);
  if (accessOf(before) !== accessOf(user)) announceAccessChange();
}

async function enter(user: User): Promise<void> {
  const token = currentToken();
  await openUserStorage(user.id);
  if (!token || token !== currentToken()) return;
  lastUserId = user.id;
  showUser(user);
  startUserWork();
}

export async function leave(endedBecause?: SignInState['endedBecause']): Promise<void> {
  const erased = [replaceToken(null), closeUserStorage()];
  useSignIn.setState({ endedBecause }, true);
  stopUserWork();
  await Promise.all(erased);
}

const profile = defineResource({ name: 'me', load: signInApi.me, stored: false });

/** Watched while `identifying`: it lets the user in once the server answers. */
export const identification = defineResource({
  name: 'identification',
  async load(): Promise<void> {
    if (useSignIn.getState().identifying) await enter(await signInApi.me());
  },
  stored: false,
});

/** Shows my record as an action's answer gave it. */
export function putMe(user: User): void {
  if (user.id === currentUser()?.id) profile.set(user);
}

/** Reads the device only, so the app starts as fast with no server as with one. */
export async function restoreSignIn(): Promise<void> {
  await Promise.all([restoreServerAddress(), restoreToken(), resumeSignOuts()]);
  if (!currentToken()) return;
  // The iOS keychain outlives an uninstall, and its token must not go to another server.
  if (!serverAddress()) return replaceToken(null);
  const user = await recallUser();
  if (user) await enter(user);
  else useSignIn.setState({ identifying: true });
}

export async function completeSignIn({ token, user }: SignedIn): Promise<void> {
  if (currentUser()) await leave();
  await replaceToken(token);
  await enter(user);
}

export function chooseLanguage(language: Language): void {
  showLanguage(language);
  useSignIn.setState({ chosenLanguage: language });
}

export async function signIn(
  credentials: BodyOf<'POST /auth/login'>,
): Promise<'signedIn' | 'codeRequired'> {
  useSignIn.setState({ endedBecause: undefined });
  const answer = await signInApi.login({
    ...credentials,
    language: useSignIn.getState().chosenLanguage,
  });
  if ('challenge' in answer) {
    useSignIn.setState({ challenge: answer.challenge });
    return 'codeRequired';
  }
  await completeSignIn(answer);
  return 'signedIn';
}

/** Wipes all that the device holds of this user, unsynced work included. */
export async function signOut(): Promise<void> {
  const token = currentToken();
  const origin = serverAddress();
  await Promise.all([
    token && origin && reportSignOut({ token, origin }),
    leave(),
    lastUserId && eraseKeptOf(lastUserId),
    lastUserId && keptImages.erase(lastUserId).catch(console.warn),
  ]);
}

/** The tab that signed in or out has already updated the storage. */
export function followOtherTab(): void {
  releaseUserStorage();
  useSignIn.setState({}, true);
  stopUserWork();
  void restoreSignIn();
}

export function watchProfile(): () => void {
  const me = currentUser();
  if (me) profile.set(me);
  const unsubscribe = profile.entry().subscribe(() => {
    const user = profile.peek();
    if (user) updateUser(user);
  });
  return stopAll(unsubscribe, profile.watch());
}
