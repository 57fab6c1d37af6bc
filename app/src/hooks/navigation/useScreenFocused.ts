import { NavigationContext } from '@react-navigation/native';
import { use, useMemo, useSyncExternalStore } from 'react';

interface ScreenFocus {
  /** False while another screen covers the caller's. What belongs to no screen is always in front. */
  isFocused: () => boolean;
  onChange: (listener: () => void) => () => void;
}

/** For following the focus without being drawn again. */
export function useScreenFocus(): ScreenFocus {
  const screen = use(NavigationContext);
  return useMemo(
    () => ({
      isFocused: () => screen?.isFocused() ?? true,
      onChange(listener) {
        const stops = [
          screen?.addListener('focus', listener),
          screen?.addListener('blur', listener),
        ];
        return () => stops.forEach((stop) => stop?.());
      },
    }),
    [screen],
  );
}

export function useScreenFocused(): boolean {
  const { onChange, isFocused } = useScreenFocus();
  return useSyncExternalStore(onChange, isFocused);
}
