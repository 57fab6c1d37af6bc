import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme';

export function useWideLayout(): boolean {
  return useWindowDimensions().width >= layout.wideFrom;
}

/** The window's width divided by the user's text scale. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** A narrow phone, or large text. */
export function useNarrowLayout(): boolean {
  return useTextWidth() < layout.narrowBelow;
}
