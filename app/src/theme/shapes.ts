import type { ViewStyle } from 'react-native';
import { radii } from './metrics';

export const centred = { alignItems: 'center', justifyContent: 'center' } as const;

/** Children side by side, for what cannot be a `Row`, such as something pressable. */
export const row = (gap: number): ViewStyle => ({
  flexDirection: 'row',
  alignItems: 'center',
  gap,
});

/** With its content in the middle. */
export const circle = (size: number): ViewStyle => ({
  ...centred,
  width: size,
  height: size,
  borderRadius: radii.round,
});
