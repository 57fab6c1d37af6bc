import { useCallback, useDeferredValue, useEffect, useState } from 'react';
import type { RouteProps } from '@/navigation/types';

/** The route's date. A new one is shown first, since a change of route draws every navigator again. */
export function useShownDate({
  route,
  navigation,
}: RouteProps<'Planning'>): [string | undefined, (date: string | undefined) => void] {
  const [chosen, setChosen] = useState<{ date: string | undefined }>();
  if (chosen && chosen.date === route.params?.date) setChosen(undefined);

  const shown = useDeferredValue(chosen);
  useEffect(() => {
    if (shown) navigation.setParams(shown);
  }, [shown, navigation]);

  return [(chosen ?? route.params)?.date, useCallback((date) => setChosen({ date }), [])];
}
