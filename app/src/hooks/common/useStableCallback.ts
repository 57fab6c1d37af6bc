import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that never changes and runs the latest `callback`, for a child in `memo`. */
export function useStableCallback<Inputs extends unknown[], Result>(
  callback: (...inputs: Inputs) => Result,
): (...inputs: Inputs) => Result {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...inputs) => latest.current(...inputs), []);
}
