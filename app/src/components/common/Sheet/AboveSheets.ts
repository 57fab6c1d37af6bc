import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';

// Nothing can be laid over an Android dialog, so the topmost sheet draws it within its own.
const useLayers = create<{ open: string[]; lifted?: ReactNode }>(() => ({ open: [] }));

export function AboveSheets({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    useLayers.setState({ lifted: children });
    return () => useLayers.setState({ lifted: undefined });
  }, [children]);

  return useLayers(({ open }) => open.length === 0) && children;
}

/** Where a layer draws the children of `AboveSheets` while it is the topmost. */
export function TopOfLayer(): ReactNode {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ open }) => ({ open: [...open, id] }));
    return () => useLayers.setState(({ open }) => ({ open: open.filter((each) => each !== id) }));
  }, [id]);

  return useLayers(({ open, lifted }) => open.at(-1) === id && lifted);
}
