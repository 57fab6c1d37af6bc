import { useCallback, useRef, useState } from 'react';
import { type LayoutChangeEvent, Platform, type ViewStyle } from 'react-native';
import { spacing } from '@/theme';

const sliver = 0.05;

/**
 * A browser tells a row when its size changes but not when it moves, so a drag would start from
 * where the rows used to be. When any part changes height, this changes the width of all the rows
 * invisibly, and they measure themselves again.
 */
export function useRemeasure(): [
  style: ViewStyle,
  onPartLayout: (part: string, event: LayoutChangeEvent) => void,
] {
  const heights = useRef(new Map<string, number>());
  const [narrowed, setNarrowed] = useState(false);
  const frame = useRef(0);

  const onPartLayout = useCallback((part: string, { nativeEvent }: LayoutChangeEvent) => {
    const { height } = nativeEvent.layout;
    if (Platform.OS !== 'web' || heights.current.get(part) === height) return;
    heights.current.set(part, height);
    cancelAnimationFrame(frame.current);
    frame.current = requestAnimationFrame(() => setNarrowed((was) => !was));
  }, []);

  return [{ paddingRight: spacing.md + (narrowed ? sliver : 0) }, onPartLayout];
}
