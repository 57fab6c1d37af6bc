import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, Platform, View } from 'react-native';
import { FieldGroup } from './FieldGroup';
import { styles } from './styles';

const HeightChanged = createContext<(() => void) | undefined>(undefined);

/**
 * A browser tells a row when its size changes but not when it moves, so a drag would start from
 * where the rows used to be. When any part changes height, this changes the width of them all
 * invisibly, and they measure themselves again.
 */
export function Remeasured({ children }: { children: ReactNode }): ReactElement {
  const [narrowed, setNarrowed] = useState(false);
  const frame = useRef(0);

  const nudge = useCallback(() => {
    cancelAnimationFrame(frame.current);
    frame.current = requestAnimationFrame(() => setNarrowed((was) => !was));
  }, []);

  return (
    <View style={[styles.fill, narrowed && styles.narrowed]}>
      <HeightChanged value={Platform.OS === 'web' ? nudge : undefined}>{children}</HeightChanged>
    </View>
  );
}

/** A row or the header. */
export function ListPart({ children }: { children: ReactNode }): ReactElement {
  const onHeightChange = use(HeightChanged);
  const height = useRef(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height !== height.current) onHeightChange?.();
    height.current = layout.height;
  }

  return (
    <View style={styles.part} onLayout={onLayout}>
      <FieldGroup>{children}</FieldGroup>
    </View>
  );
}
