import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { timing } from '@/config/timing';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { styles } from './styles';

const HeightChanged = createContext<(() => void) | undefined>(undefined);
const noBox = { display: 'contents' };

/**
 * A browser tells a row when its size changes but not when it moves, so a drag would start from
 * where the rows used to be. When any part changes height, this changes the width of them all
 * invisibly, and they measure themselves again. That is slow, so it waits for a pause in typing.
 */
export function ListParts({ children }: PropsWithChildren): ReactElement {
  const [narrowed, setNarrowed] = useState(false);
  const typedAt = useRef(-Infinity);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function nudge(): void {
    const untilPause = typedAt.current + timing.debounce - performance.now();
    clearTimeout(timer.current);
    timer.current = setTimeout(
      untilPause > 0 ? nudge : () => setNarrowed((was) => !was),
      untilPause,
    );
  }

  return (
    <View style={[styles.fill, narrowed && styles.narrowed]}>
      <div style={noBox} onInput={() => (typedAt.current = performance.now())}>
        <HeightChanged value={useStableCallback(nudge)}>{children}</HeightChanged>
      </div>
    </View>
  );
}

export function ListPart({ children }: PropsWithChildren): ReactElement {
  const onHeightChange = use(HeightChanged);
  const height = useRef(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height !== height.current) onHeightChange?.();
    height.current = layout.height;
  }

  // At each letter, Chrome's autofill reads every field of the form, or else of the whole page.
  // With this method, Enter submits nothing.
  return (
    <View style={styles.part} onLayout={onLayout}>
      <form method="dialog" style={noBox}>
        {children}
      </form>
    </View>
  );
}
