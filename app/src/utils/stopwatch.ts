import { sum } from 'es-toolkit/math/sum';

/** Changes only at a press. In between, the time follows from the clock. */
export interface Stopwatch {
  /** Milliseconds into the plan at the last press. */
  elapsed: number;
  pressedAt: number;
  running: boolean;
}

/** Times are in milliseconds. */
export interface PlanPosition {
  /** The last block, once the plan is finished. */
  index: number;
  finished: boolean;
  intoBlock: number;
  leftOfBlock: number;
  leftOfPlan: number;
}

export const minuteMs = 60_000;
/** Later in a block than this, Previous goes to its start, as on a music player. */
const restartsAfter = 5_000;

export const elapsedAt = ({ elapsed, pressedAt, running }: Stopwatch, now: number): number =>
  elapsed + (running ? Math.max(0, now - pressedAt) : 0);

export const startOfBlock = (minutes: number[], index: number): number =>
  sum(minutes.slice(0, index)) * minuteMs;

export function positionIn(minutes: number[], elapsed: number): PlanPosition {
  const total = sum(minutes) * minuteMs;
  const finished = elapsed >= total;
  const at = Math.min(elapsed, total);
  const index = finished
    ? minutes.length - 1
    : minutes.findIndex((_, block) => at < startOfBlock(minutes, block + 1));
  return {
    index,
    finished,
    intoBlock: at - startOfBlock(minutes, index),
    leftOfBlock: startOfBlock(minutes, index + 1) - at,
    leftOfPlan: total - at,
  };
}

export const previousBlock = ({ index, intoBlock }: PlanPosition): number =>
  intoBlock > restartsAfter ? index : Math.max(0, index - 1);

/** `12:40`. It reads 0:00 only when no time is left. */
export function countdownText(left: number): string {
  const seconds = Math.ceil(left / 1_000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
