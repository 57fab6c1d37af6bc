import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The room that the home bar needs, which is none while the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const [covered, setCovered] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${moment}Show`, () => setCovered(true)),
      Keyboard.addListener(`keyboard${moment}Hide`, () => setCovered(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  return covered ? 0 : bottom;
}
