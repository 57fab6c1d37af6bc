import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to a screen that has steps. Without one, it leaves the screen. */
export function useBackButton(stepBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!stepBack || Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        stepBack();
        return true;
      });
      return () => listener.remove();
    }, [stepBack]),
  );
}
