import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { useAnyLayerOpen } from './openLayers';

// Nothing can be laid over an Android dialog, so the topmost sheet draws it within its own.
const useLifted = create<{ lifted?: ReactNode }>(() => ({}));

export function AboveSheets({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    useLifted.setState({ lifted: children });
    return () => useLifted.setState({ lifted: undefined });
  }, [children]);

  return !useAnyLayerOpen() && children;
}

/** Where the topmost layer draws the children of `AboveSheets`. */
export const TopOfLayer = (): ReactNode => useLifted(({ lifted }) => lifted);
