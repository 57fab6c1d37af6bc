import type { Slip } from '@inhopp/contract/invites';
import { limits } from '@inhopp/contract/limits';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAction } from '@/hooks/forms/useAction';
import { fetchSlips } from '@/store/invites';

interface Slips {
  slips: Slip[];
  /** How many of the coaches the server has answered for. */
  answered: number;
  error: string | undefined;
  retry: () => void;
}

/** Fetches the slips a few at a time. After a failure it goes on from where it was. */
export function useSlips(coachIds: string[]): Slips {
  const [made, setMade] = useState({ slips: [] as Slip[], answered: 0 });
  // After a lost answer, it is the first render's action that runs again.
  const latest = useRef(made);
  const isShown = useRef(false);
  const action = useAction(
    async () => {
      let { slips, answered } = latest.current;
      while (isShown.current && answered < coachIds.length) {
        const some = coachIds.slice(answered, answered + limits.slipsPerCall);
        slips = [...slips, ...(await fetchSlips(some))];
        answered += some.length;
        latest.current = { slips, answered };
        setMade(latest.current);
      }
    },
    { inline: true },
  );
  const start = useEffectEvent(() => void action.run());
  useEffect(() => {
    isShown.current = true;
    start();
    return () => void (isShown.current = false);
  }, []);

  return { ...made, error: action.error, retry: () => action.run() };
}
