import type { Opening } from '@inhopp/contract/swaps';
import { useState } from 'react';
import { byStart } from '@/utils/sessionRules';

export interface ListedOpening extends Opening {
  /** It could be taken when it was first listed, but not any more. */
  closed?: boolean;
}

/**
 * Keeps every opening that has been shown in its place. If one vanished as it was taken, the Take
 * button of the next would slide in under the thumb.
 */
export function useSteadyOpenings(open: Opening[] | undefined): ListedOpening[] | undefined {
  const [shown, setShown] = useState<{ open?: Opening[]; rows?: ListedOpening[] }>({
    open,
    rows: open,
  });
  if (open === shown.open) return shown.rows;

  const stillOpen = new Set(open?.map(({ session }) => session.id));
  const closed = (shown.rows ?? [])
    .filter(({ session }) => !stillOpen.has(session.id))
    .map((row) => ({ ...row, closed: true }));
  const rows = open && [...open, ...closed].sort((a, b) => byStart(a.session, b.session));
  setShown({ open, rows });
  return rows;
}
