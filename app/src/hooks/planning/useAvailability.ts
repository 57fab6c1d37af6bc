import type { Availability } from '@inhopp/contract/planning';
import { useLastKnown } from '@/hooks/common/useLastKnown';
import { useOnline } from '@/hooks/common/useOnline';
import { useSettled } from '@/hooks/common/useSettled';
import { type Reading, useResource } from '@/store/loader';
import { availability, type Proposal } from '@/store/planning';
import type { CoachFit } from '@/utils/coachFit';

export interface AvailabilityReading extends Reading<Availability> {
  /** As `data`, unless that is left over from an earlier proposal and no new answer is coming. */
  current: Availability | undefined;
  fitOf: (coachId: string | null) => CoachFit | undefined;
}

/**
 * Asks when typing pauses, and keeps the last answer so that the list of coaches stays in place.
 * Null stands for a form that is not yet filled in.
 */
export function useAvailability(proposal: Proposal | null): AvailabilityReading {
  const asked = useSettled(proposal);
  const reading = useResource(availability, asked);
  const onItsWay = useOnline() && asked !== null && !reading.error;
  const last = useLastKnown(reading.data);
  const current = reading.data ?? (onItsWay ? last : undefined);

  return {
    ...reading,
    data: last,
    current,
    fitOf: (coachId) => current?.coaches.find(({ userId }) => userId === coachId),
  };
}
