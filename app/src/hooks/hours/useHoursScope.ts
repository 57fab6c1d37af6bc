import { addDays } from '@inhopp/contract/days';
import type { HoursQuery } from '@inhopp/contract/hours';
import { useEffect, useRef, useState } from 'react';
import { useNow, useToday } from '@/hooks/time/useNow';
import type { HoursParams } from '@/navigation/types';
import { invalidateHours } from '@/store/hours';
import { useMe } from '@/store/signIn';
import { monthOf } from '@/utils/hours';

/**
 * The period and gym that a screen's address names, or else the month of so many days ago. No event
 * says that a session has ended, so a period that is still running is read again each minute.
 */
export function useHoursScope({ from, to, gymId }: HoursParams = {}, daysAgo = 0): HoursQuery {
  const today = useToday();
  const { adminGymIds } = useMe();
  const [usual] = useState(() => monthOf(addDays(today, -daysAgo)));
  const period = from && to && from <= to ? { from, to } : usual;

  const now = useNow();
  const readAt = useRef(now);
  const running = period.to >= addDays(today, -1);
  useEffect(() => {
    if (running && readAt.current !== now) invalidateHours();
    readAt.current = now;
  }, [running, now]);

  return gymId && adminGymIds.includes(gymId) ? { ...period, gymId } : period;
}
