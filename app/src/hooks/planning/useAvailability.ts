import type { Availability } from '@inhopp/contract/planning';
import { useLastKnown } from '@/hooks/common/useLastKnown';
import { useOnline } from '@/hooks/common/useOnline';
import { useDebounced } from '@/hooks/common/useDebounced';
import { type QueryResult, useResource } from '@/store/loader';
import { availability, type Proposal } from '@/store/planning';
import type { CoachFit } from '@/utils/coachFit';

export interface AvailabilityQuery extends QueryResult<Availability> {
  /** `data`, or nothing if it belongs to an earlier proposal and cannot be refreshed. */
  current: Availability | undefined;
  fitOf: (coachId: string | null) => CoachFit | undefined;
}

/**
 * Asks when typing pauses, and keeps the last answer so that the list of coaches stays in place.
 * Null stands for a form that is not yet filled in.
 */
export function useAvailability(proposal: Proposal | null): AvailabilityQuery {
  const asked = useDebounced(proposal);
  const query = useResource(availability, asked);
  const onItsWay = useOnline() && asked !== null && !query.error;
  const last = useLastKnown(query.data);
  const current = query.data ?? (onItsWay ? last : undefined);

  return {
    ...query,
    data: last,
    current,
    fitOf: (coachId) => current?.coaches.find(({ userId }) => userId === coachId),
  };
}
