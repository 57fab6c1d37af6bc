import type { GymEvent } from '@inhopp/contract/events';
import type { DateRange } from '@inhopp/contract/sessions';
import { dayIn } from './days';

/** The gym-local days that an event touches. One that ends at midnight leaves the new day alone. */
export const daysOfEvent = ({ start, end }: GymEvent, zone: string): DateRange => ({
  from: dayIn(start, zone),
  to: dayIn(Date.parse(end) - 1, zone),
});
