import { useEffect, useEffectEvent } from 'react';
import { Platform, Vibration } from 'react-native';
import { playChime, prepareChime } from '@/services/chime';
import { type BlockSignal, chooseBlockSignal, useBlockSignal } from '@/store/lead';
import type { PlanClock } from './usePlanClock';

// An iPhone's browser cannot vibrate.
const signals: BlockSignal[] =
  Platform.OS !== 'web' || 'vibrate' in navigator
    ? ['mute', 'sound', 'vibrate']
    : ['mute', 'sound'];

function give(signal: BlockSignal): void {
  if (signal === 'vibrate') Vibration.vibrate();
  if (signal === 'sound') playChime().catch(console.warn);
}

function prepare(signal: BlockSignal): void {
  if (signal === 'sound') prepareChime().catch(console.warn);
}

interface BlockSignals {
  signal: BlockSignal;
  /** Chooses the next kind of signal, and gives a sample of it. */
  change: () => void;
  /** For each press, since only a press lets a browser make sound. */
  allowSound: () => void;
}

/** Vibrates or sounds when the clock changes block. */
export function useBlockSignals({ justChanged, changedByClock }: PlanClock): BlockSignals {
  const { signal } = useBlockSignal();
  const due = justChanged && changedByClock;
  const onDue = useEffectEvent(() => give(signal));
  useEffect(() => {
    if (due) onDue();
  }, [due]);

  return {
    signal,
    allowSound: () => prepare(signal),
    change() {
      const next = signals[signals.indexOf(signal) + 1] ?? 'mute';
      chooseBlockSignal(next);
      give(next);
    },
  };
}
