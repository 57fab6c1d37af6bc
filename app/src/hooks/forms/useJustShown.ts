import { useEffect, useState } from 'react';
import { timing } from '@/config/timing';

/** True for a moment as each step appears, when a press was meant for the step before it. */
export function useJustShown(step = ''): boolean {
  const [settledStep, setSettledStep] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledStep(step), timing.doubleTap);
    return () => clearTimeout(timer);
  }, [step]);
  return settledStep !== step;
}
