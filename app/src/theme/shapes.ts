import type { ViewStyle } from 'react-native';
import { colors, hues } from './colors';
import { radii, spacing } from './metrics';
import { stylesFor } from './stylesFor';

export const centred = { alignItems: 'center', justifyContent: 'center' } as const;

export const gaps = stylesFor(spacing, (gap) => ({ gap }));

export const grounds = {
  tint: stylesFor(hues, ({ tint }) => ({ backgroundColor: tint })),
  white: stylesFor(hues, () => ({ backgroundColor: colors.surface })),
  solid: stylesFor(hues, ({ fill }) => ({ backgroundColor: fill })),
};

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
