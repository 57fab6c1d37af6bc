import { Platform } from 'react-native';

/** Hears what the app stores or removes in the browser's other tabs. A phone has none. */
export function onStoredInOtherTab(listener: (key: string, value: string | null) => void): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('storage', ({ key, newValue }) => key && listener(key, newValue));
}
