import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { isOnline } from '@/services/connectivity';
import { createSignal } from '@/utils/signal';

type Work = () => () => void;

const userChanged = createSignal();
const accessChanged = createSignal();
const works: Work[] = [];
/** Undefined while nobody is signed in. */
let stops: (() => void)[] | undefined;

/** Runs at sign-in, when the user's storage is readable, and at sign-out, when it is empty. */
export const onUserChange = userChanged.listen;

/** Runs when my gyms, concepts or role change. */
export const onAccessChange = accessChanged.listen;
export const announceAccessChange = accessChanged.emit;

/** Drops what is cached but not on screen, unless it could not be fetched again. */
export function clearUnusedCache(): void {
  if (isOnline()) accessChanged.emit();
}

/** A zustand store that starts afresh for each user. `initial` may read `kept` and `cache`. */
export function createUserStore<State>(initial: () => State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(initial);
  onUserChange(() => store.setState(initial(), true));
  return store;
}

/** Starts the work at each sign-in, or now during one. What it returns stops it at sign-out. */
export function whileSignedIn(work: Work): void {
  works.push(work);
  stops?.push(work());
}

export function startUserWork(): void {
  userChanged.emit();
  stops = works.map((work) => work());
}

export function stopUserWork(): void {
  stops?.forEach((stop) => stop());
  stops = undefined;
  userChanged.emit();
}
