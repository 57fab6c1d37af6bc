import { useSyncExternalStore } from 'react';
import { timing } from '@/config/timing';
import { useDirectory } from '@/hooks/common/useDirectory';
import { onForeground } from '@/services/foreground';
import { dayIn } from '@/utils/days';

function onTick(listener: () => void, every: number = timing.clockTick): () => void {
  const timer = setInterval(listener, every);
  const stop = onForeground(listener);
  return () => {
    clearInterval(timer);
    stop();
  };
}

const thisMinute = (): number => Math.floor(Date.now() / 60_000) * 60_000;

/** The current minute, in milliseconds. The component is drawn again when it changes. */
export const useNow = (): number => useSyncExternalStore(onTick, thisMinute);

const onCountdownTick = (listener: () => void): (() => void) =>
  onTick(listener, timing.countdownTick);
const thisTick = (): number => Math.floor(Date.now() / timing.countdownTick) * timing.countdownTick;

/** As `useNow`, to a fraction of a second. */
export const useExactNow = (): number => useSyncExternalStore(onCountdownTick, thisTick);

/** Today at a gym, by default my first. The component is drawn again at midnight there. */
export function useToday(gymId?: string): string {
  const { gym, homeZone } = useDirectory();
  const zone = gymId ? gym(gymId).timezone : homeZone;
  return useSyncExternalStore(onTick, () => dayIn(thisMinute(), zone));
}
