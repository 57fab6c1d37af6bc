import { AppState, type AppStateStatus } from 'react-native';

export const isInBackground = (): boolean => AppState.currentState === 'background';

export function onAppStateChange(listener: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Calls the listener whenever the user comes back to the app or its browser tab. */
export const onForeground = (listener: () => void): (() => void) =>
  onAppStateChange((state) => state === 'active' && listener());

/** The last moment at which the app is sure to be running. */
export const onLeavingForeground = (listener: () => void): (() => void) =>
  onAppStateChange((state) => state !== 'active' && listener());
