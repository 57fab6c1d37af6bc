import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { timing } from '@/config/timing';

/** The value as it was when typing last paused. */
export function useDebounced<Value>(value: Value): Value {
  const [debounced, setDebounced] = useState(value);
  useEffect(() => {
    if (isEqual(value, debounced)) return;
    const pause = setTimeout(() => setDebounced(value), timing.debounce);
    return () => clearTimeout(pause);
  }, [value, debounced]);
  return debounced;
}
