import { hoursApi } from '@/api/services/hours';
import { defineResource } from './loader';
import { putSessions } from './sessions/sync';

export const teamHours = defineResource({ name: 'teamHours', load: hoursApi.team });
export const myHours = defineResource({ name: 'myHours', load: hoursApi.mine });
export const coachHours = defineResource({
  name: 'coachHours',
  stored: false,
  load: hoursApi.ofCoach,
});
export const unsettled = defineResource({
  name: 'unsettled',
  stored: false,
  load: hoursApi.unsettled,
});

export function invalidateHours(): void {
  for (const resource of [teamHours, myHours, coachHours, unsettled]) resource.invalidate();
}

export async function settleSession(
  id: string,
  coachId: string | null,
  key: string,
): Promise<void> {
  putSessions([await hoursApi.settle(id, coachId, key)]);
}

export const shareHours = hoursApi.share;
