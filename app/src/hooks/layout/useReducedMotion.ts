import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** The system's reduce-motion setting. Every control asks, so they share one listener. */
export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => set(reduced));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => set(reduced));
  return false;
});
