import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** False while another screen covers the caller's. What belongs to no screen is always in front. */
export function useScreenFocused(): boolean {
  const screen = use(NavigationContext);
  const onChange = useCallback(
    (listener: () => void) => {
      const stops = [screen?.addListener('focus', listener), screen?.addListener('blur', listener)];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen],
  );
  return useSyncExternalStore(onChange, () => screen?.isFocused() ?? true);
}
