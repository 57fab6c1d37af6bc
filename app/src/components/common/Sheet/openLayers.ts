import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useLayers = create<{ open: string[] }>(() => ({ open: [] }));

export const useAnyLayerOpen = (): boolean => useLayers(({ open }) => open.length > 0);

/** Counts the caller as an open layer, and says whether a later one lies over it. */
export function useCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ open }) => ({ open: [...open, id] }));
    return () => useLayers.setState(({ open }) => ({ open: open.filter((each) => each !== id) }));
  }, [id]);

  return useLayers(({ open }) => open.slice(0, -1).includes(id));
}
