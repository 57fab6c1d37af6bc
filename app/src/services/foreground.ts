import { AppState } from 'react-native';

export const isInBackground = (): boolean => AppState.currentState === 'background';

/** Calls the listener whenever the user comes back to the app or its browser tab. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** The last moment at which the app is sure to be running. */
export function onLeavingForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') listener();
  });
  return () => subscription.remove();
}
