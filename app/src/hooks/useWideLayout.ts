import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme';

export function useWideLayout(): boolean {
  return useWindowDimensions().width >= layout.wideFrom;
}

/** A narrow phone, or large text. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < layout.narrowBelow;
}
