import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { roomForToast, useSetToastFloor } from '@/hooks/layout/useToastFloor';

type Part = 'stage' | 'panel' | 'footer';

interface Position {
  top: number;
  bottom: number;
  centred: boolean;
}

/**
 * Puts toasts above a sheet or, where it leaves no room, over the end of its content. Returns the
 * `onLayout` of each part. A browser reports only changes of size, so heights are all that it uses.
 */
export function useToastPlace({
  top,
  bottom,
  centred,
}: Position): (part: Part) => (event: LayoutChangeEvent) => void {
  const setToastFloor = useSetToastFloor('sheet');
  const heights = useRef({ stage: 0, panel: 0, footer: 0 });

  return (part) =>
    ({ nativeEvent }) => {
      heights.current[part] = nativeEvent.layout.height;
      const { stage, panel, footer } = heights.current;
      const above = (stage - panel) / (centred ? 2 : 1);
      setToastFloor(top + above + (above < roomForToast ? panel - footer - bottom : 0));
    };
}
