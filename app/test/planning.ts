import type { Availability } from '@inhopp/contract/planning';
import type { CoachFit } from '@/utils/coachFit';

export const aFit = ({ id }: { id: string }, fields: Partial<CoachFit> = {}): CoachFit => ({
  userId: id,
  qualified: true,
  clashes: [],
  awayDates: [],
  usuallyBusyDates: [],
  takenOffDates: [],
  tightDates: [],
  ...fields,
});

export const anAvailability = (...coaches: CoachFit[]): Availability => ({
  count: 1,
  roomInUseDates: [],
  closedDates: [],
  skippedDates: [],
  restoredDates: [],
  exceptions: [],
  regular: null,
  coaches,
});
