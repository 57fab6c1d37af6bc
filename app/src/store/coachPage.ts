import type { DateRange } from '@inhopp/contract/sessions';
import { coachesApi } from '@/api/services/coaches';
import { coachPageApi } from '@/api/services/coachPage';
import { coaches } from './coaches';
import { defineResource } from './loader';

export const coachOverview = defineResource({ name: 'coachOverview', load: coachPageApi.overview });

export const leavePreview = defineResource({
  name: 'leavePreview',
  stored: false,
  load: coachPageApi.previewLeave,
});

/** What would lose its coach if they left these gyms. */
export const workload = defineResource({
  name: 'workload',
  stored: false,
  load: ({ id, gymIds }: { id: string; gymIds: string[] }) => coachesApi.workload(id, gymIds),
});

/** By the next session of the leaver's series. */
export const successorFits = defineResource({
  name: 'successorFits',
  stored: false,
  load: coachPageApi.successors,
});

export function invalidateTeam(): void {
  for (const resource of [coaches, coachOverview, leavePreview, workload, successorFits])
    resource.invalidate();
}

export const enterLeave = (coachId: string, days: DateRange, key: string): Promise<void> =>
  coachPageApi.enterLeave(coachId, days, key).then(invalidateTeam);

export const changeLeave = (id: string, days: DateRange, key: string): Promise<void> =>
  coachPageApi.changeLeave(id, days, key).then(invalidateTeam);

export const endLeave = (id: string, key: string): Promise<void> =>
  coachPageApi.endLeave(id, key).then(invalidateTeam);

export const withdrawNeedless = (coachId: string, key: string): Promise<void> =>
  coachPageApi.withdrawNeedless(coachId, key).then(invalidateTeam);
