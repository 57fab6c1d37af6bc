import { timing } from '@/config/timing';
import { useExactNow } from '@/hooks/time/useNow';
import { resetStopwatch, setStopwatch, useStopwatch } from '@/store/lead';
import {
  elapsedAt,
  type PlanPosition,
  positionIn,
  previousBlock,
  startOfBlock,
} from '@/utils/stopwatch';

export interface PlanClock extends PlanPosition {
  state: 'ready' | 'running' | 'paused' | 'finished';
  /** A block has just begun, or the plan has just ended. */
  justChanged: boolean;
  /** The last change of block came by the clock, and not by a press. */
  changedByClock: boolean;
  endsAt: number;
  startOrPause: () => void;
  previous: () => void;
  next: () => void;
  reset: () => void;
}

/** Where a class or a rehearsal stands. Until it is started, it is taken to start on time. */
export function usePlanClock(id: string, minutes: number[], scheduledStart = 0): PlanClock {
  const tick = useExactNow();
  const stopwatch = useStopwatch(id, tick);
  const now = Math.max(tick, stopwatch?.pressedAt ?? scheduledStart);
  const elapsed = stopwatch ? elapsedAt(stopwatch, now) : 0;
  const position = positionIn(minutes, elapsed);
  const running = stopwatch?.running ?? false;
  const lastChange = startOfBlock(minutes, position.index + Number(position.finished));
  const goTo = (block: number): void => setStopwatch(id, startOfBlock(minutes, block), running);

  function stateOf(): PlanClock['state'] {
    if (position.finished) return 'finished';
    if (running) return 'running';
    return elapsed > 0 ? 'paused' : 'ready';
  }

  return {
    ...position,
    state: stateOf(),
    justChanged: running && elapsed - lastChange < timing.blockChange,
    changedByClock: !!stopwatch && stopwatch.elapsed < lastChange,
    endsAt: now + position.leftOfPlan,
    startOrPause: () =>
      setStopwatch(id, stopwatch ? elapsedAt(stopwatch, Date.now()) : 0, !running),
    previous: () => goTo(previousBlock(position)),
    next: () => goTo(position.index + 1),
    reset: () => resetStopwatch(id),
  };
}
