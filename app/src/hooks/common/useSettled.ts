import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { timing } from '@/config/timing';

/** The value as it was when typing last paused. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    if (isEqual(value, settled)) return;
    const pause = setTimeout(() => setSettled(value), timing.searchPause);
    return () => clearTimeout(pause);
  }, [value, settled]);
  return settled;
}
