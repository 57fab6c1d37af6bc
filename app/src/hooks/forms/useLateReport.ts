import { useLayoutEffect, useRef } from 'react';
import { useStableCallback } from '@/hooks/common/useStableCallback';

interface LateReport<Typed> {
  soon: (typed: Typed) => void;
  /** Call as the field loses its focus, so that a press on Save finds the last letter. */
  now: () => void;
}

/** For a browser's fields: lets a letter be painted before the form hears of it. */
export function useLateReport<Typed>(report: (typed: Typed) => void): LateReport<Typed> {
  const unreported = useRef<Typed>(undefined);

  const now = useStableCallback(() => {
    const typed = unreported.current;
    unreported.current = undefined;
    if (typed !== undefined) report(typed);
  });
  const soon = useStableCallback((typed: Typed) => {
    unreported.current = typed;
    setTimeout(now);
  });

  useLayoutEffect(() => {
    // Captured, to come before the draft is stored for a page that is closing.
    window.addEventListener('visibilitychange', now, true);
    return () => {
      window.removeEventListener('visibilitychange', now, true);
      // The browser's Back can overtake the timer, and takes the field away without a blur.
      now();
    };
  }, [now]);

  return { soon, now };
}
