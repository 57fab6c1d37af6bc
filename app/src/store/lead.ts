import type { Session } from '@inhopp/contract/sessions';
import { kept } from '@/services/userStorage';
import { minuteMs, type Stopwatch } from '@/utils/stopwatch';
import { createKeptList } from './keptList';
import { createUserStore } from './lifecycle';

export type BlockSignal = 'mute' | 'vibrate' | 'sound';

/** A class or rehearsal that nobody has touched for this long starts afresh. */
const forgottenAfter = 6 * 60 * minuteMs;
const signalKey = 'blockSignal';

const stopwatches = createKeptList<Stopwatch & { id: string }>('stopwatch:');

const isForgotten = ({ pressedAt }: Stopwatch, now: number): boolean =>
  now - pressedAt > forgottenAfter;

/** A session that is moved starts afresh. */
export const stopwatchIdOf = ({ id, start }: Session): string => `${id}:${start}`;

/** Undefined until the first press. */
export const useStopwatch = (id: string | undefined, now: number): Stopwatch | undefined =>
  stopwatches.useItems((all) => all.find((each) => each.id === id && !isForgotten(each, now)));

export function setStopwatch(id: string, elapsed: number, running: boolean): void {
  const pressedAt = Date.now();
  for (const old of stopwatches.useItems.getState())
    if (isForgotten(old, pressedAt)) stopwatches.drop(old.id);
  // A class goes on even where the device cannot store it.
  stopwatches.put({ id, elapsed, pressedAt, running }).catch(console.warn);
}

export const resetStopwatch = stopwatches.drop;

export const useBlockSignal = createUserStore(() => ({
  signal: kept.read<BlockSignal>(signalKey) ?? 'mute',
}));

export function chooseBlockSignal(signal: BlockSignal): void {
  useBlockSignal.setState({ signal });
  kept.write(signalKey, signal).catch(console.warn);
}
